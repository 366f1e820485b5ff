import { HttpsError } from 'firebase-functions/v2/https';
import * as v from 'valibot';
import { canManageSession } from '../../domain/classSchedule.js';
import { idSchema } from '../../domain/schemas.js';
import { assertBatchTeacher, createPermissionError } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';

export const sessionIdSchema = v.object({ sessionId: idSchema });
export const sessionStudentSchema = v.object({ sessionId: idSchema, studentId: idSchema });

export function getSessionReference(db, sessionId) {
  return db.doc(`liveSessions/${sessionId}`);
}

export function getSession(db, sessionId, transaction) {
  return getRequiredDocument(db, 'liveSessions', sessionId, transaction);
}

/** `expectedStatus` is 'scheduled' or 'live'. */
export function assertSessionStatus({ id, status }, expectedStatus) {
  if (status !== expectedStatus) {
    throw new HttpsError('failed-precondition', `status of session ${id} is ${status}, expected ${expectedStatus}`, {
      reason: expectedStatus === 'live' ? 'class-not-live' : 'class-not-scheduled',
    });
  }
}

/** Allows a teacher who can manage the session. Returns `{ session, batch }`. */
export async function assertSessionTeacher({ db, caller }, sessionId) {
  const session = await getSession(db, sessionId);
  const batch = await assertBatchTeacher(db, caller, session.batchId);
  if (!canManageSession(session, batch, caller.id)) {
    throw createPermissionError(`User ${caller.id} is not the teacher of session ${sessionId}`);
  }
  return { session, batch };
}

/** Authorizes the teacher, then runs `update(transaction, session)` in a transaction that requires a live session. */
export async function runTeacherTransaction(context, sessionId, update) {
  await assertSessionTeacher(context, sessionId);
  return context.db.runTransaction(async (transaction) => {
    const session = await getSession(context.db, sessionId, transaction);
    assertSessionStatus(session, 'live');
    return update(transaction, session);
  });
}
