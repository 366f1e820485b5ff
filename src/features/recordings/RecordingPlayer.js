import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { getResumePositionSec } from '../../../functions/domain/recordings.js';
import { Button } from '../../components/index.js';
import { VideoFrame, VideoMessage, VideoPlayer, VideoSkeleton } from '../../components/video/VideoPlayer.js';
import { getErrorMessage, getErrorReason } from '../../services/errors.js';
import { useMediaUri, useSavedFiles } from '../media/index.js';
import { usePlaybackPositions } from './playbackPositions.js';
import { usePositionSaver } from './usePositionSaver.js';

// On a weak network, a downloaded recording starts from this phone's position instead of waiting for the server's.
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
        <VideoMessage icon="cloud-off-outline" message={t('recordings.notDownloaded')} />
      ) : (
        <VideoMessage icon="alert-circle-outline" message={getErrorMessage(error)}>
          <Button isCompact icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
        </VideoMessage>
      )}
    </VideoFrame>
  );
}

/** Plays the downloaded file or the stream from the user's last position, and saves the position as it changes. */
export function RecordingPlayer({ recordingId, path, onPositionChange }) {
  const uriQuery = useMediaUri(path);
  const { getPosition, isSettled } = usePlaybackPositions([recordingId]);
  const isDownloaded = useSavedFiles().getSavedFile(path) !== null;
  const hasTimedOut = useHasElapsed(POSITION_TIMEOUT_MS);
  const savePosition = usePositionSaver(recordingId);

  // The last uri is retained while a new one loads, so that the player stays mounted.
  const [uri, setUri] = useState(null);
  if (uriQuery.data && uriQuery.data !== uri && (isSettled || (hasTimedOut && isDownloaded))) {
    setUri(uriQuery.data);
  }

  function handlePositionChange(position) {
    savePosition(position);
    onPositionChange?.(position);
  }

  if (!uri) {
    return uriQuery.error ? <UriError error={uriQuery.error} onRetry={uriQuery.retry} /> : <VideoSkeleton />;
  }
  return (
    <VideoPlayer
      uri={uri}
      initialPositionSec={getResumePositionSec(getPosition(recordingId))}
      onPositionChange={handlePositionChange}
      onRetry={uriQuery.retry}
    />
  );
}
