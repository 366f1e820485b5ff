import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEACHER_STREAM } from '../../../../../functions/domain/liveClasses.js';
import { Button, Notice } from '../../../../components/index.js';
import { useBackend } from '../../../../contexts/ServicesContext.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard.js';
import { requestConfirmation } from '../../../../services/confirmation.js';
import { getErrorMessage, getErrorReason, isNetworkError } from '../../../../services/errors.js';
import { MediaErrorNotice } from '../../streams/MediaErrorNotice.js';
import { reportPublisherState } from '../../streams/queries.js';
import { useLocalMedia } from '../../streams/useLocalMedia.js';
import { usePublication } from '../../streams/usePublication.js';
import { ClassroomLayout } from '../ClassroomLayout.js';
import { useTeacherActions } from '../queries.js';
import { DeviceCheck } from './DeviceCheck.js';
import { MediaControls } from './MediaControls.js';
import { buildSelfPreview } from './selfPreview.js';
import { TeacherPanel } from './TeacherPanel.js';

const STOPPED_STATE = { streamName: TEACHER_STREAM, connectionId: null, isCameraOn: false, isMicrophoneOn: false };

function EndClassButton({ sessionId }) {
  const { t } = useTranslation();
  const endAction = useAction(useTeacherActions(sessionId).endClass);

  async function confirmEnd() {
    const isConfirmed = await requestConfirmation({
      scheme: 'dark',
      title: t('liveClasses.end.title'),
      message: t('liveClasses.end.message'),
      confirmLabel: t('liveClasses.end.confirm'),
      cancelLabel: t('liveClasses.end.keepTeaching'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endAction.run();
    }
  }

  return (
    <Button
      variant="danger"
      label={t('liveClasses.end.action')}
      isLoading={endAction.isPending}
      onPress={confirmEnd}
      style={styles.endButton}
    />
  );
}

function TeacherClassroom({ session, localMedia }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { id: sessionId, teacherId } = session;
  const publication = usePublication({ sessionId, streamName: TEACHER_STREAM, localMedia });

  useEffect(() => {
    return () => reportPublisherState(backend, sessionId, teacherId, STOPPED_STATE);
  }, [backend, sessionId, teacherId]);
  useLeaveGuard(true, {
    scheme: 'dark',
    title: t('liveClasses.end.leaveTitle'),
    message: t('liveClasses.end.leaveMessage'),
    confirmLabel: t('liveClasses.controls.leave'),
    cancelLabel: t('liveClasses.end.keepTeaching'),
    isDestructive: true,
  });

  function renderBanner() {
    if (publication.error) {
      const isUnreachable =
        isNetworkError(publication.error) || getErrorReason(publication.error) === 'room-unreachable';
      return (
        <Notice
          isCompact
          tone="danger"
          icon="video-off-outline"
          title={t('liveClasses.room.unreachableTitle')}
          message={isUnreachable ? t('liveClasses.room.notPublishing') : getErrorMessage(publication.error)}
          action={{ label: t('common.retry'), onPress: publication.retry }}
        />
      );
    }
    return localMedia.error ? <MediaErrorNotice error={localMedia.error} onRetry={localMedia.retry} /> : null;
  }

  const selfPreview = buildSelfPreview(localMedia);
  return (
    <ClassroomLayout
      session={session}
      stage={publication.isConnected ? selfPreview : { ...selfPreview, status: 'connecting' }}
      banner={renderBanner()}
      controls={
        <>
          <MediaControls localMedia={localMedia} />
          <EndClassButton sessionId={sessionId} />
        </>
      }
    >
      <TeacherPanel session={session} />
    </ClassroomLayout>
  );
}

/** Holds the camera and microphone from the device check to the end of the class. */
export function TeacherRoom({ session }) {
  const localMedia = useLocalMedia({ hasVideo: true });
  const Room = session.status === 'live' ? TeacherClassroom : DeviceCheck;
  return <Room session={session} localMedia={localMedia} />;
}

const styles = StyleSheet.create({
  endButton: { flex: 1 },
});
