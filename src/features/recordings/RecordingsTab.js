import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterPills, FloatingActionArea, IconButton, QueryList } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useInstitute } from '../../services/institute.js';
import { formatPattern } from '../../utils/formatDate.js';
import { usePlaybackPositions } from './playbackPositions.js';
import { getRecordingHref, useBatchRecordings } from './queries.js';
import { canManageRecording, RecordingMenu } from './RecordingMenu.js';
import { RecordingRow } from './RecordingRow.js';

function RecordingsEmptyState({ subject, uploadAction, onClearSubject }) {
  const { t } = useTranslation();
  const showAllAction = { label: t('recordings.showAll'), variant: 'secondary', onPress: onClearSubject };
  return (
    <EmptyState
      icon="play-circle-outline"
      title={subject ? t('recordings.emptySubjectTitle', { subject }) : t('recordings.emptyTitle')}
      message={t(uploadAction ? 'recordings.emptyTeacherMessage' : 'recordings.emptyMessage')}
      action={subject ? showAllAction : uploadAction}
    />
  );
}

export function RecordingsTab({ batch }) {
  const { t } = useTranslation();
  const user = useUser();
  const subjects = useInstitute((institute) => institute.subjects);
  const [subject, setSubject] = useState(null);
  const [menuRecording, setMenuRecording] = useState(null);
  const recordingsQuery = useBatchRecordings(batch.id, subject);
  const recordings = recordingsQuery.data ?? [];
  const { getPosition } = usePlaybackPositions(recordings.map(({ id }) => id));

  const subjectOptions = [
    { value: null, label: t('common.all') },
    ...subjects.map((value) => ({ value, label: value })),
  ];
  const hasFilter = subject !== null || recordings.length > 0;
  const uploadAction = user.role === 'teacher' && {
    icon: 'upload',
    label: t('recordings.upload'),
    onPress: () => router.push(`/recording-form?batchId=${batch.id}`),
  };

  function renderRecording(recording) {
    const menuButton = (
      <IconButton
        icon="dots-vertical"
        variant="plain"
        label={t('recordings.manage', { title: recording.title })}
        onPress={() => setMenuRecording(recording)}
      />
    );
    return (
      <RecordingRow
        recording={recording}
        position={getPosition(recording.id)}
        action={canManageRecording(user, recording) ? menuButton : null}
        onPress={() => router.push(getRecordingHref(recording.id))}
      />
    );
  }

  return (
    <FloatingActionArea action={recordings.length > 0 ? uploadAction : null}>
      <QueryList
        query={recordingsQuery}
        renderItem={renderRecording}
        getSectionTitle={({ recordedAt }) => formatPattern(recordedAt, 'MMMM yyyy')}
        header={hasFilter ? <FilterPills options={subjectOptions} value={subject} onChange={setSubject} /> : null}
        emptyState={
          <RecordingsEmptyState subject={subject} uploadAction={uploadAction} onClearSubject={() => setSubject(null)} />
        }
      />
      <RecordingMenu recording={menuRecording} onClose={() => setMenuRecording(null)} />
    </FloatingActionArea>
  );
}
