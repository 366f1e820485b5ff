import { useTranslation } from 'react-i18next';
import { Button, ListRow, ProgressBar, RowGroup, ScrollBody, TextLink } from '../../components/index.js';
import { VideoFrame, VideoMessage, VideoPlayer } from '../../components/video/VideoPlayer.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../services/connectivity.js';
import { getErrorMessage } from '../../services/errors.js';
import { formatFileSize } from '../../utils/fileSize.js';
import { formatPercent } from '../../utils/formatNumber.js';
import { useDownloadProgress, useMediaUri, useSavedFiles } from '../media/index.js';
import { useVideoPosition } from './useVideoPosition.js';

function VideoArea({ path }) {
  const { t } = useTranslation();
  const { data: uri, error, retry } = useMediaUri(path);
  const { initialPositionSec, savePosition } = useVideoPosition(path);

  if (uri && initialPositionSec !== null) {
    return (
      <VideoPlayer uri={uri} initialPositionSec={initialPositionSec} onPositionChange={savePosition} onRetry={retry} />
    );
  }
  return (
    <VideoFrame>
      {error ? (
        <VideoMessage icon="alert-circle-outline" message={getErrorMessage(error)}>
          <Button isCompact icon="refresh" label={t('common.tryAgain')} onPress={retry} />
        </VideoMessage>
      ) : (
        <VideoMessage icon="play-circle-outline" message={t('media.opening')} />
      )}
    </VideoFrame>
  );
}

function DownloadControl({ saveOptions, size }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { saveFile, removeFile, getSavedFile } = useSavedFiles();
  const progress = useDownloadProgress(saveOptions.path);
  const saveAction = useAction(() => saveFile(saveOptions), { successMessage: t('materials.savedOnPhone') });

  if (getSavedFile(saveOptions.path)) {
    return (
      <RowGroup>
        <ListRow
          icon="check-circle"
          tone="success"
          title={t('materials.savedOnPhone')}
          subtitle={formatFileSize(size)}
        />
      </RowGroup>
    );
  }
  if (progress !== null) {
    const label = t('media.downloading', { percent: formatPercent(progress) });
    const cancelLink = <TextLink label={t('common.cancel')} onPress={() => removeFile(saveOptions.path)} />;
    return (
      <>
        <RowGroup>
          <ListRow icon="download" title={label} subtitle={formatFileSize(size)} action={cancelLink} />
        </RowGroup>
        <ProgressBar progress={progress} label={label} />
      </>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="download"
      label={t('materials.downloadVideo', { size: formatFileSize(size) })}
      disabledReason={isOffline ? t('materials.connectToDownload') : undefined}
      onPress={saveAction.run}
    />
  );
}

/** A video streams, and is saved only on request, because it can be far larger than a document. */
export function VideoMaterial({ saveOptions, size, children }) {
  return (
    <ScrollBody>
      <VideoArea key={saveOptions.path} path={saveOptions.path} />
      {children}
      <DownloadControl saveOptions={saveOptions} size={size} />
    </ScrollBody>
  );
}
