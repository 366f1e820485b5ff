import { PRESENCE_TIMEOUT_MS } from '../../domain/attendance.js';
import { MINUTE_MS } from '../../domain/durations.js';
import { hasSessionExpired, wasSessionMissed } from '../../domain/liveClasses.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';
import { logError } from '../../runtime/logger.js';
import { getRequiredService } from '../../runtime/settings.js';
import { endSession, finalizeSession } from './lifecycle.js';
import { getSession, getSessionReference } from './sessions.js';

const FINALIZATION_RETRY_DELAY_MS = MINUTE_MS;

/** Calls `processSession(context, session)` for each result of `query`. A failure does not stop the others. */
async function processSessions(context, query, processSession) {
  for (const session of await listDocuments(query)) {
    await processSession(context, session).catch((error) =>
      logError(`${processSession.name} failed for session ${session.id}`, error),
    );
  }
}

/** The transaction reads the participant again, because a heartbeat can arrive after the job's query. */
function expireStudent(db, sessionReference, studentId, staleBefore) {
  const participants = sessionReference.collection('participants');

  return db.runTransaction(async (transaction) => {
    const participant = await getDocument(db, participants.path, studentId, transaction);
    const handRaise = await transaction.get(sessionReference.collection('handRaises').doc(studentId));
    if (participant?.isConnected && participant.lastSeenAt >= staleBefore) {
      return;
    }
    if (participant) {
      transaction.update(participants.doc(studentId), { isConnected: false });
    }
    if (handRaise.exists) {
      transaction.update(handRaise.ref, { state: 'lowered' });
    }
  });
}

async function expireSessionParticipants(context, session) {
  const { db, now } = context;
  const sessionReference = getSessionReference(db, session.id);
  const staleBefore = new Date(now - PRESENCE_TIMEOUT_MS);
  const [staleParticipants, handRaises] = await Promise.all([
    listDocuments(
      sessionReference
        .collection('participants')
        .where('isConnected', '==', true)
        .where('lastSeenAt', '<', staleBefore),
    ),
    listDocuments(sessionReference.collection('handRaises').where('state', 'in', ['raised', 'speaking'])),
  ]);
  const studentIds = new Set([...staleParticipants, ...handRaises].map(({ id }) => id));
  await Promise.all([...studentIds].map((studentId) => expireStudent(db, sessionReference, studentId, staleBefore)));

  // A token that was issued before the removal can open a connection until it expires.
  for (const userId of session.removedStudentIds) {
    await getRequiredService(context, 'mediaServer').disconnectUser({ roomId: session.roomId, userId });
  }
}

/** Marks students without a recent heartbeat as disconnected and lowers their hands. */
export function expireStaleParticipants(context) {
  const liveQuery = context.db.collection('liveSessions').where('status', '==', 'live');
  return processSessions(context, liveQuery, expireSessionParticipants);
}

async function endSessionIfExpired(context, session) {
  const publisher = await getDocument(context.db, `liveSessions/${session.id}/publishers`, session.teacherId);
  const teacherSeenAt = publisher?.lastSeenAt ?? session.startedAt;
  if (hasSessionExpired(session, teacherSeenAt, context.now)) {
    await endSession(context, session.id, teacherSeenAt);
  }
}

/** The delay avoids contending for locks with a `finalizeEndedClass` that is still running. */
async function retryFinalization(context, session) {
  if (context.now - session.endedAt >= FINALIZATION_RETRY_DELAY_MS) {
    await finalizeSession(context, session);
  }
}

function markSessionMissed({ db, now }, { id }) {
  return db.runTransaction(async (transaction) => {
    if (wasSessionMissed(await getSession(db, id, transaction), now)) {
      transaction.update(getSessionReference(db, id), { status: 'cancelled', wasMissed: true });
    }
  });
}

/** Retries incomplete endings, ends abandoned classes, and cancels classes that nobody started. */
export async function endExpiredLiveSessions(context) {
  const sessions = context.db.collection('liveSessions');
  const missedQuery = sessions.where('status', '==', 'scheduled').where('endAt', '<=', context.now);

  await processSessions(context, sessions.where('needsFinalization', '==', true), retryFinalization);
  await processSessions(context, sessions.where('status', '==', 'live'), endSessionIfExpired);
  await processSessions(context, missedQuery, markSessionMissed);
}
