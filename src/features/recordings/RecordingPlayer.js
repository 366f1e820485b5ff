import { useCallback } from 'react';
import { MINUTE_MS } from '../../../functions/domain/durations.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useDelayedWrite } from '../../hooks/useDelayedWrite.js';
import { ResumableVideo } from '../media/video/ResumableVideo.js';
import { savePositionLocally, uploadPosition, usePlaybackPositions } from './playbackPositions.js';

const UPLOAD_DELAY_MS = MINUTE_MS;

/** A `ResumableVideo` whose position is also uploaded, so that it resumes on the user's other phones. */
export function RecordingPlayer({ recordingId, path, onPositionChange }) {
  const { db } = useBackend();
  const userId = useUser().id;
  const { getPosition, isSettled } = usePlaybackPositions([recordingId]);
  const savePosition = useCallback(
    (position) => savePositionLocally(userId, { ...position, recordingId }),
    [userId, recordingId],
  );
  const scheduleUpload = useDelayedWrite(
    useCallback((position) => uploadPosition(db, userId, { ...position, recordingId }), [db, userId, recordingId]),
    UPLOAD_DELAY_MS,
  );

  function handlePositionChange(position) {
    scheduleUpload(position);
    onPositionChange(position);
  }

  return (
    <ResumableVideo
      path={path}
      savedPosition={getPosition(recordingId)}
      isPositionLoaded={isSettled}
      savePosition={savePosition}
      onPositionChange={handlePositionChange}
    />
  );
}
