import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import {
  ListRow,
  NetworkButton,
  QueryView,
  RowGroup,
  RowsSkeleton,
  Screen,
  ScrollBody,
} from '../../components/index.js';
import { VideoFrame, VideoMessage, VideoSkeleton } from '../../components/video/VideoPlayer.js';
import { useUser } from '../../contexts/UserContext.js';
import { isNetworkError } from '../../services/errors.js';
import { formatDay, formatTimer } from '../../utils/formatDate.js';
import { formatAuthorName } from '../../utils/names.js';
import { useSavedFiles } from '../media/index.js';
import { VideoDownloadRow } from '../media/video/VideoDownloadRow.js';
import { getRecordingHref, useRecording } from './queries.js';
import { canManageRecording, useRetryAction } from './RecordingMenu.js';
import { RecordingPlayer } from './RecordingPlayer.js';
import { RelatedRecordings } from './RelatedRecordings.js';

function FailureMessage({ recording }) {
  const { t } = useTranslation();
  const user = useUser();
  const retryAction = useRetryAction();

  if (!canManageRecording(user, recording)) {
    return <VideoMessage icon="video-off-outline" message={t('recordings.failedStudentMessage')} />;
  }
  return (
    <VideoMessage icon="video-off-outline" message={t('recordings.failedStaffMessage')}>
      <NetworkButton
        isCompact
        icon="refresh"
        label={t('recordings.retry')}
        isLoading={retryAction.isPending}
        onPress={() => retryAction.run(recording.id)}
      />
    </VideoMessage>
  );
}

function UnavailableRecording({ recording }) {
  const { t } = useTranslation();
  return (
    <VideoFrame>
      {recording.status === 'processing' ? (
        <VideoMessage icon="timer-sand" message={t('recordings.processingMessage')} />
      ) : (
        <FailureMessage recording={recording} />
      )}
    </VideoFrame>
  );
}

function PlayableRecording({ recording }) {
  const { t } = useTranslation();
  const { id, batchId, subject, title, mediaUrl, size } = recording;
  const saveOptions = { path: mediaUrl, title, href: getRecordingHref(id), isListed: true };
  const canAskDoubt = useUser().role === 'student' && Boolean(batchId);
  const positionSecRef = useRef(0);

  function handlePositionChange({ positionSec }) {
    positionSecRef.current = positionSec;
  }

  function openNewDoubt() {
    const text = t('recordings.doubtText', { title, time: formatTimer(positionSecRef.current * SECOND_MS) });
    router.push({ pathname: '/new-doubt', params: { batchId, subject, text: `${text} ` } });
  }

  return (
    <>
      <RecordingPlayer recordingId={id} path={mediaUrl} onPositionChange={handlePositionChange} />
      <RowGroup>
        <VideoDownloadRow saveOptions={saveOptions} size={size} />
        {canAskDoubt ? (
          <ListRow
            icon="chat-question-outline"
            title={t('recordings.askDoubt')}
            subtitle={t('recordings.askDoubtHint')}
            onPress={openNewDoubt}
          />
        ) : null}
      </RowGroup>
    </>
  );
}

/** The document cache can evict a recording that is downloaded. Its file's index entry then suffices to play it. */
function useRecordingOrDownload(recordingId) {
  const query = useRecording(recordingId);
  const savedFile = useSavedFiles().listedFiles.find(({ href }) => href === getRecordingHref(recordingId));
  if (!savedFile || !isNetworkError(query.error)) {
    return query;
  }
  const { title, size, path } = savedFile;
  return { ...query, error: null, data: { id: recordingId, status: 'ready', title, size, mediaUrl: path } };
}

export function RecordingScreen() {
  const { t } = useTranslation();
  const { recordingId } = useLocalSearchParams();
  const recordingQuery = useRecordingOrDownload(recordingId);
  const { title = t('recordings.recording'), subject, recordedAt, teacherName } = recordingQuery.data ?? {};
  const skeleton = (
    <>
      <VideoSkeleton />
      <RowsSkeleton count={2} />
    </>
  );

  return (
    <Screen
      isPlain
      hasOfflineBanner={false}
      title={title}
      subtitle={recordedAt && `${subject} · ${formatDay(recordedAt)} · ${formatAuthorName(teacherName)}`}
    >
      <QueryView query={recordingQuery} skeleton={skeleton}>
        {(recording) => (
          <ScrollBody key={recording.id}>
            {recording.status === 'ready' ? (
              <PlayableRecording recording={recording} />
            ) : (
              <UnavailableRecording recording={recording} />
            )}
            {recording.batchId ? <RelatedRecordings recording={recording} /> : null}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
