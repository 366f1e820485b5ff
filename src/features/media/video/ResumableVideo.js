import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { getResumePositionSec } from '../../../../functions/domain/recordings.js';
import { Button } from '../../../components/index.js';
import { VideoFrame, VideoMessage, VideoPlayer, VideoSkeleton } from '../../../components/video/VideoPlayer.js';
import { useDelayedWrite } from '../../../hooks/useDelayedWrite.js';
import { getErrorMessage, getErrorReason } from '../../../services/errors.js';
import { getServerNow } from '../../../services/serverClock.js';
import { useMediaUri, useSavedFiles } from '../savedFiles.js';

const SAVE_DELAY_MS = 2 * SECOND_MS;
// On a weak network, a downloaded video starts from this phone's position instead of waiting for the server's.
const POSITION_TIMEOUT_MS = 4 * SECOND_MS;

function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}

function UriError({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <VideoFrame>
      {getErrorReason(error) === 'offline' ? (
        <VideoMessage icon="cloud-off-outline" message={t('media.video.notDownloaded')} />
      ) : (
        <VideoMessage icon="alert-circle-outline" message={getErrorMessage(error)}>
          <Button isCompact icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
        </VideoMessage>
      )}
    </VideoFrame>
  );
}

/**
 * Plays the downloaded file or the stream of `path` from `savedPosition`, once `isPositionLoaded`.
 * A position is `{ positionSec, durationSec, watchedAtMs }`. `onPositionChange` receives each one, and the memoized
 * async function `savePosition` receives the latest one every 2 s and on leaving.
 */
export function ResumableVideo({ path, savedPosition, isPositionLoaded, savePosition, onPositionChange }) {
  const uriQuery = useMediaUri(path);
  const isDownloaded = useSavedFiles().getSavedFile(path) !== null;
  const hasTimedOut = useHasElapsed(POSITION_TIMEOUT_MS);
  const scheduleSave = useDelayedWrite(savePosition, SAVE_DELAY_MS);

  // The last uri is retained while a new one loads, so that the player stays mounted.
  const [uri, setUri] = useState(null);
  if (uriQuery.data && uriQuery.data !== uri && (isPositionLoaded || (hasTimedOut && isDownloaded))) {
    setUri(uriQuery.data);
  }

  function handlePositionChange({ positionSec, durationSec }) {
    const position = { positionSec, durationSec, watchedAtMs: getServerNow().getTime() };
    scheduleSave(position);
    onPositionChange?.(position);
  }

  if (!uri) {
    return uriQuery.error ? <UriError error={uriQuery.error} onRetry={uriQuery.retry} /> : <VideoSkeleton />;
  }
  return (
    <VideoPlayer
      uri={uri}
      initialPositionSec={getResumePositionSec(savedPosition)}
      onPositionChange={handlePositionChange}
      onRetry={uriQuery.retry}
    />
  );
}
