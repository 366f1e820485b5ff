import * as v from 'valibot';
import { MAX_SUBJECT_LENGTH } from './institute.js';
import { createTextSchema, idSchema } from './schemas.js';

const WATCHED_RATIO = 0.97;
const MAX_UNWATCHED_SEC = 30;

export const recordingIdSchema = v.object({ recordingId: idSchema });

export const recordingDetailsSchema = v.object({
  recordingId: idSchema,
  title: createTextSchema(120, 2),
  subject: createTextSchema(MAX_SUBJECT_LENGTH),
});

export const recordingFormSchema = v.object({ ...recordingDetailsSchema.entries, batchId: idSchema });

export const uploadedRecordingSchema = v.object({ ...recordingFormSchema.entries, mediaUrl: createTextSchema(1000) });

/** True in the last 3% of a recording, but never more than 30 s before its end. */
export function isWatched({ positionSec, durationSec }) {
  return positionSec >= Math.max(durationSec * WATCHED_RATIO, durationSec - MAX_UNWATCHED_SEC);
}

/** Returns where playback starts for a saved `position`, which can be absent. A watched recording starts again. */
export function getResumePositionSec(position) {
  return !position || isWatched(position) ? 0 : position.positionSec;
}

/** Returns the most recently watched of two positions, either of which can be absent. */
export function selectLatestPosition(firstPosition, secondPosition) {
  if (!firstPosition || !secondPosition) {
    return firstPosition ?? secondPosition ?? null;
  }
  return secondPosition.watchedAtMs > firstPosition.watchedAtMs ? secondPosition : firstPosition;
}
