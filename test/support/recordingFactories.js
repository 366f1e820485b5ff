import { createDocument, generateTestId, makeUnique } from './factories.js';

export const HOOK_SECRET = 'recording-hook-secret-for-tests-only';

/** A ready, uploaded recording. Its file is not stored. */
export function createRecording(db, { batch, teacher, ...fields }) {
  return createDocument(db, 'recordings', {
    batchId: batch.id,
    sessionId: null,
    teacherId: teacher.id,
    teacherName: teacher.name,
    title: makeUnique('Torque'),
    subject: 'Physics',
    status: 'ready',
    mediaUrl: `users/${teacher.id}/recording/${batch.id}/${generateTestId()}.mp4`,
    durationSec: 120,
    size: 140_000,
    recordedAt: new Date(),
    ...fields,
  });
}

/** The queued recording of an ended class. The recording, the session and the room have the same id. */
export async function createClassRecording(db, { batch, teacher, ...fields }) {
  const id = generateTestId();
  await createDocument(db, 'liveSessions', { id, batchId: batch.id, roomId: id, status: 'ended', recordingId: null });
  return createRecording(db, {
    id,
    batch,
    teacher,
    sessionId: id,
    roomId: id,
    status: 'processing',
    queuedAt: new Date(),
    failureCount: 0,
    mediaUrl: null,
    durationSec: null,
    size: null,
    ...fields,
  });
}

export function createPlaybackPosition(db, { user, recording, ...fields }) {
  return createDocument(db, `users/${user.id}/playbackPositions`, {
    id: recording.id,
    recordingId: recording.id,
    positionSec: 45,
    durationSec: recording.durationSec,
    watchedAtMs: Date.now(),
    updatedAt: new Date(),
    ...fields,
  });
}
