import { HOUR_MS } from '../../domain/durations.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';

const PROCESSING_TIMEOUT_MS = 12 * HOUR_MS;
const MAX_RECORDINGS_PER_RUN = 200;

/** The fields that put a recording in the recording hook's queue. */
export function buildQueuedFields(now) {
  return { status: 'processing', queuedAt: now, failureCount: 0 };
}

export function buildQueuedRecordingsQuery(db) {
  return db.collection('recordings').where('status', '==', 'processing').orderBy('queuedAt');
}

export function buildClassRecording(session, now) {
  return {
    batchId: session.batchId,
    sessionId: session.id,
    roomId: session.roomId,
    teacherId: session.teacherId,
    teacherName: session.teacherName,
    title: session.title,
    subject: session.subject,
    mediaUrl: null,
    durationSec: null,
    size: null,
    recordedAt: session.startedAt ?? session.startAt,
    ...buildQueuedFields(now),
  };
}

/** Lists the recording of an ended class as Processing. It has the session's id. Does nothing without a recorder. */
export async function markRecordingProcessing(context, session) {
  const { db, now, recorder } = context;
  if (!recorder) {
    return;
  }

  const recording = buildClassRecording(session, now);
  const isCreated = await db.runTransaction(async (transaction) => {
    const storedRecording = await getDocument(db, 'recordings', session.id, transaction);
    if (storedRecording || session.recordingDeletedAt) {
      return false;
    }
    transaction.create(db.doc(`recordings/${session.id}`), recording);
    return true;
  });

  if (isCreated) {
    await recorder.handleQueuedRecording(context, { ...recording, id: session.id });
  }
}

/** Makes the recording of a class playable and attaches it to the class. */
export function markRecordingReady(db, recording, { mediaUrl, size, durationSec }) {
  return db
    .batch()
    .update(db.doc(`recordings/${recording.id}`), { status: 'ready', mediaUrl, size, durationSec })
    .update(db.doc(`liveSessions/${recording.sessionId}`), { recordingId: recording.id })
    .commit();
}

/** Fails the recordings that the hook has not delivered in 12 hours, so that their teachers are offered a retry. */
export async function failStaleRecordings({ db, now }) {
  const staleQuery = buildQueuedRecordingsQuery(db)
    .where('queuedAt', '<', new Date(now - PROCESSING_TIMEOUT_MS))
    .limit(MAX_RECORDINGS_PER_RUN);

  await db.runTransaction(async (transaction) => {
    const recordings = await listDocuments(staleQuery, transaction);
    recordings.forEach(({ id }) => transaction.update(db.doc(`recordings/${id}`), { status: 'failed' }));
  });
}
