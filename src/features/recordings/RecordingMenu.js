import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { useRecordingActions } from './queries.js';

export function canManageRecording(user, recording) {
  return user.role === 'admin' || user.id === recording.teacherId;
}

export function useRetryAction() {
  const { t } = useTranslation();
  return useAction(useRecordingActions().retryRecording, { successMessage: t('recordings.retryStarted') });
}

/** The actions of a teacher or admin. The sheet is closed while `recording` is null. */
export function RecordingMenu({ recording, onClose }) {
  const { t } = useTranslation();
  const retryAction = useRetryAction();
  const deleteAction = useAction(useRecordingActions().deleteRecording, { successMessage: t('recordings.deleted') });
  const isTeacher = useUser().role === 'teacher';

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('recordings.deleteTitle'),
      message: t('recordings.deleteMessage', { title: recording.title }),
      confirmLabel: t('recordings.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAction.run(recording.id);
    }
  }

  const items = [
    recording?.status === 'failed' && {
      icon: 'refresh',
      title: t('recordings.retry'),
      requiresNetwork: true,
      onPress: () => retryAction.run(recording.id),
    },
    isTeacher && {
      icon: 'pencil-outline',
      title: t('common.edit'),
      requiresNetwork: true,
      onPress: () => router.push(`/recording-form?recordingId=${recording.id}`),
    },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onPress: confirmDeletion,
    },
  ];
  return <MenuSheet isOpen={recording !== null} onClose={onClose} title={recording?.title} items={items} />;
}
