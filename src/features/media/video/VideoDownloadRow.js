import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListRow, ProgressBar } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/useAction.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { getErrorReason } from '../../../services/errors.js';
import { showToast } from '../../../services/toast.js';
import { formatFileSize } from '../../../utils/fileSize.js';
import { useDownloadProgress, useSavedFiles } from '../savedFiles.js';

/** A video streams, and is saved only on request, because of its size. `saveOptions` are those of `saveFile`. */
export function VideoDownloadRow({ saveOptions, size }) {
  const { t } = useTranslation();
  const { path } = saveOptions;
  const isOffline = useIsOffline();
  const { saveFile, removeFile, getSavedFile } = useSavedFiles();
  const progress = useDownloadProgress(path);
  const removeAction = useAction(() => removeFile(path));
  const downloadAction = useAction(async () => {
    try {
      await saveFile(saveOptions);
      showToast(t('media.video.wasSaved'));
    } catch (error) {
      if (getErrorReason(error) !== 'download-cancelled') {
        throw error;
      }
    }
  });
  const totalSize = formatFileSize(size);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('media.video.removeTitle'),
      message: t('media.video.removeMessage', { totalSize }),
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
        title={t('media.video.downloaded')}
        subtitle={t('media.video.downloadHint', { totalSize })}
        action={<IconButton icon="trash-can-outline" label={t('media.video.remove')} onPress={confirmRemoval} />}
      />
    );
  }
  if (progress !== null) {
    return (
      <>
        <ListRow
          icon="download"
          tone="info"
          title={t('media.video.downloading')}
          subtitle={t('media.video.progress', { savedSize: formatFileSize(size * progress), totalSize })}
          action={<IconButton icon="close" label={t('media.video.cancel')} onPress={removeAction.run} />}
        />
        <ProgressBar progress={progress} label={t('media.video.downloading')} height={6} style={styles.bar} />
      </>
    );
  }
  return (
    <ListRow
      icon="download"
      tone={isOffline ? 'neutral' : 'info'}
      title={t('media.video.download')}
      subtitle={isOffline ? t('media.video.downloadOffline') : t('media.video.downloadHint', { totalSize })}
      trailing={null}
      onPress={isOffline ? undefined : downloadAction.run}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.md },
});
