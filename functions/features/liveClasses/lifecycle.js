import { HttpsError } from 'firebase-functions/v2/https';
import { canEnterSession, getChatIntervalSec } from '../../domain/liveClasses.js';
import { deleteSubcollections, getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { logError } from '../../runtime/logger.js';
import { getRequiredService } from '../../runtime/settings.js';
import { markRecordingProcessing } from '../recordings/processing.js';
import { recordAttendance } from './attendance.js';
import {
  assertSessionStatus,
  assertSessionTeacher,
  getSession,
  getSessionReference,
  sessionIdSchema,
} from './sessions.js';

export async function startClass(context, input) {
  const { db, caller, now } = context;
  const { sessionId } = parseInput(sessionIdSchema, input);
  const { batch } = await assertSessionTeacher(context, sessionId);
  getRequiredService(context, 'mediaServer');

  await db.runTransaction(async (transaction) => {
    const session = await getSession(db, sessionId, transaction);
    if (session.status === 'live') {
      return;
    }
    assertSessionStatus(session, 'scheduled');
    if (!canEnterSession(session, 'teacher', now)) {
      throw new HttpsError('failed-precondition', `now (${now.toISOString()}) is outside the start window`, {
        reason: 'class-not-open',
      });
    }
    transaction.update(getSessionReference(db, sessionId), {
      status: 'live',
      startedAt: now,
      teacherId: caller.id,
      teacherName: caller.name,
      chatIntervalSec: getChatIntervalSec(batch.studentCount),
    });
  });
}

async function closeMedia(context, session) {
  await getRequiredService(context, 'mediaServer').closeRoom({ roomId: session.roomId });
  await markRecordingProcessing(context, session);
}

async function closeRoomDocuments({ db }, session) {
  await recordAttendance(db, session);
  await deleteSubcollections(db, getSessionReference(db, session.id));
}

/** Completes an ended session. After a failure `needsFinalization` stays set, and `endExpiredLiveSessions` retries. */
export async function finalizeSession(context, session) {
  const results = await Promise.allSettled([closeMedia(context, session), closeRoomDocuments(context, session)]);
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    logError(`Finalizing session ${session.id} failed`, errors);
    return;
  }
  await getSessionReference(context.db, session.id).update({ needsFinalization: false });
}

/** The work of an ending grows with the batch, so it runs in this trigger and the teacher does not wait for it. */
export async function finalizeEndedClass(context, { before, after }) {
  if (before.needsFinalization || !after.needsFinalization) {
    return;
  }
  // A repeated event must not record a student who has enrolled since the first one.
  const session = await getDocument(context.db, 'liveSessions', after.id);
  if (session?.needsFinalization) {
    await finalizeSession(context, session);
  }
}

/** Ends a live session, which triggers `finalizeEndedClass`. Attendance counts up to `taughtUntil`. */
export function endSession({ db, now }, sessionId, taughtUntil) {
  return db.runTransaction(async (transaction) => {
    const session = await getSession(db, sessionId, transaction);
    if (session.status === 'ended') {
      return;
    }
    assertSessionStatus(session, 'live');
    transaction.update(getSessionReference(db, sessionId), {
      status: 'ended',
      endedAt: now,
      taughtUntil,
      speaker: null,
      poll: null,
      pinnedMessage: null,
      removedStudentIds: [],
      needsFinalization: true,
    });
  });
}

export async function endClass(context, input) {
  const { sessionId } = parseInput(sessionIdSchema, input);
  await assertSessionTeacher(context, sessionId);
  await endSession(context, sessionId, context.now);
}
