import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/v2/https';
import { getSpeakerStream } from '../../domain/liveClasses.js';
import { getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { logWarning } from '../../runtime/logger.js';
import { getRequiredService } from '../../runtime/settings.js';
import { getSessionReference, runTeacherTransaction, sessionIdSchema, sessionStudentSchema } from './sessions.js';

function getHandRaisesPath(sessionId) {
  return `liveSessions/${sessionId}/handRaises`;
}

function closeSpeakerStream(context, roomId, grantId) {
  return getRequiredService(context, 'mediaServer').closeStream({ roomId, stream: getSpeakerStream(grantId) });
}

/** Disconnects `session.speaker` without waiting for the trigger `revokeSpeakerGrant`, which retries a failure. */
async function disconnectSpeaker(context, { id, roomId, speaker }) {
  try {
    await closeSpeakerStream(context, roomId, speaker.grantId);
  } catch (error) {
    logWarning(`Closing the speaker stream of session ${id} failed`, error);
  }
}

/** Makes a student with a raised hand the only speaker. Each grant has its own stream, so an old token is useless. */
export async function allowSpeaker(context, input) {
  const { db, now } = context;
  const { sessionId, studentId } = parseInput(sessionStudentSchema, input);
  const handRaises = db.collection(getHandRaisesPath(sessionId));

  const previousSession = await runTeacherTransaction(context, sessionId, async (transaction, session) => {
    const handRaise = await getDocument(db, handRaises.path, studentId, transaction);
    if (handRaise?.state === 'speaking') {
      return null;
    }
    if (handRaise?.state !== 'raised') {
      throw new HttpsError('failed-precondition', `Student ${studentId} has no raised hand in session ${sessionId}`, {
        reason: 'hand-not-raised',
      });
    }
    if (session.speaker && session.speaker.studentId !== studentId) {
      transaction.update(handRaises.doc(session.speaker.studentId), { state: 'lowered' });
    }
    const speaker = { studentId, studentName: handRaise.studentName, grantId: randomUUID(), since: now };
    transaction.update(handRaises.doc(studentId), { state: 'speaking', grantId: speaker.grantId });
    transaction.update(getSessionReference(db, sessionId), { speaker });
    return session;
  });
  if (previousSession?.speaker) {
    await disconnectSpeaker(context, previousSession);
  }
}

/** Does nothing unless `studentId` is the speaker, so a delayed request cannot mute the next one. */
export async function muteSpeaker(context, input) {
  const { db } = context;
  const { sessionId, studentId } = parseInput(sessionStudentSchema, input);

  const previousSession = await runTeacherTransaction(context, sessionId, (transaction, session) => {
    if (session.speaker?.studentId !== studentId) {
      return null;
    }
    transaction.update(db.collection(getHandRaisesPath(sessionId)).doc(studentId), { state: 'lowered' });
    transaction.update(getSessionReference(db, sessionId), { speaker: null });
    return session;
  });
  if (previousSession) {
    await disconnectSpeaker(context, previousSession);
  }
}

/** Empties the queue. The current speaker continues. */
export async function lowerAllHands(context, input) {
  const { sessionId } = parseInput(sessionIdSchema, input);
  const raisedQuery = context.db.collection(getHandRaisesPath(sessionId)).where('state', '==', 'raised');

  await runTeacherTransaction(context, sessionId, async (transaction) => {
    const handRaises = await transaction.get(raisedQuery);
    handRaises.forEach(({ ref }) => transaction.update(ref, { state: 'lowered' }));
  });
}

/** Closes the stream and clears `speaker` whenever a hand leaves the `speaking` state, whoever lowered it. */
export async function revokeSpeakerGrant(context, { before, after, params: { sessionId } }) {
  const { db } = context;
  if (before?.state !== 'speaking' || after?.state === 'speaking') {
    return;
  }

  const session = await db.runTransaction(async (transaction) => {
    const storedSession = await getDocument(db, 'liveSessions', sessionId, transaction);
    if (storedSession?.speaker && storedSession.speaker.grantId === before.grantId) {
      transaction.update(getSessionReference(db, sessionId), { speaker: null });
    }
    return storedSession;
  });
  if (session?.status === 'live') {
    await closeSpeakerStream(context, session.roomId, before.grantId);
  }
}
