import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListRow, ProgressBar } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { useIsOffline } from '../../services/connectivity.js';
import { getErrorReason } from '../../services/errors.js';
import { showToast } from '../../services/toast.js';
import { formatFileSize } from '../../utils/fileSize.js';
import { useDownloadProgress, useSavedFiles } from '../media/index.js';
import { getRecordingHref } from './queries.js';

export function DownloadRow({ recording: { id, title, size, mediaUrl: path } }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { saveFile, removeFile, getSavedFile } = useSavedFiles();
  const progress = useDownloadProgress(path);
  const removeAction = useAction(() => removeFile(path));
  const downloadAction = useAction(async () => {
    try {
      await saveFile({ path, title, href: getRecordingHref(id), isListed: true });
      showToast(t('recordings.download.finished'));
    } catch (error) {
      if (getErrorReason(error) !== 'download-cancelled') {
        throw error;
      }
    }
  });
  const totalSize = formatFileSize(size);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('recordings.download.removeTitle'),
      message: t('recordings.download.removeMessage', { totalSize }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeAction.run();
    }
  }

  if (getSavedFile(path)) {
    return (
      <ListRow
        icon="check"
        tone="success"
        title={t('recordings.download.saved')}
        subtitle={t('recordings.download.hint', { totalSize })}
        action={
          <IconButton icon="trash-can-outline" label={t('recordings.download.remove')} onPress={confirmRemoval} />
        }
      />
    );
  }
  if (progress !== null) {
    return (
      <>
        <ListRow
          icon="download"
          tone="info"
          title={t('recordings.download.running')}
          subtitle={t('recordings.download.progress', { savedSize: formatFileSize(size * progress), totalSize })}
          action={<IconButton icon="close" label={t('recordings.download.cancel')} onPress={removeAction.run} />}
        />
        <ProgressBar progress={progress} label={t('recordings.download.running')} height={6} style={styles.bar} />
      </>
    );
  }
  return (
    <ListRow
      icon="download"
      tone={isOffline ? 'neutral' : 'info'}
      title={t('recordings.download.start')}
      subtitle={isOffline ? t('recordings.download.offline') : t('recordings.download.hint', { totalSize })}
      onPress={isOffline ? undefined : downloadAction.run}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.md },
});
