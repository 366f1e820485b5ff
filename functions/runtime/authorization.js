import { HttpsError } from 'firebase-functions/v2/https';
import { joinIds } from '../domain/ids.js';
import { isSessionRevoked } from '../domain/sessions.js';
import { getDocument, getRequiredDocument } from './documents.js';

export function createPermissionError(message, reason = 'permission-denied') {
  return new HttpsError('permission-denied', message, { reason });
}

export function assertSignedIn(token) {
  if (!token) {
    throw new HttpsError('unauthenticated', 'The request has no ID token', { reason: 'unauthenticated' });
  }
}

/** The fields of the user document that `assertCurrentUser` reads. A field mask must include all of them. */
export const CALLER_FIELD_NAMES = ['role', 'deletionRequestedAt', 'sessionsRevokedAt'];

/** A role claim can be an hour stale, so the user document must agree with `token`. */
export function assertCurrentUser(token, user) {
  if (!user || user.deletionRequestedAt) {
    throw createPermissionError(`User ${token.uid} has no visible profile`);
  }
  if (isSessionRevoked(token, user)) {
    throw createPermissionError(`The session of user ${user.id} started before sessionsRevokedAt`);
  }
  if (user.role !== token.role) {
    throw createPermissionError(`Role claim (${token.role}) differs from the role of user ${user.id} (${user.role})`);
  }
}

/** Returns the user document for `token`. */
export async function loadCaller(db, token) {
  assertSignedIn(token);
  const user = await getDocument(db, 'users', token.uid);
  assertCurrentUser(token, user);
  return user;
}

export function assertRole(caller, ...allowedRoles) {
  if (!allowedRoles.includes(caller.role)) {
    throw createPermissionError(`Caller role (${caller.role}) is not one of: ${allowedRoles.join(', ')}`);
  }
}

/** Allows a teacher in the batch's `teacherIds`. Returns the batch. */
export async function assertBatchTeacher(db, caller, batchId) {
  assertRole(caller, 'teacher');
  const batch = await getRequiredDocument(db, 'batches', batchId);
  if (!batch.teacherIds.includes(caller.id)) {
    throw createPermissionError(`User ${caller.id} is not in teacherIds of batch ${batchId}`);
  }
  return batch;
}

export async function assertActiveStudent(db, caller, batchId) {
  assertRole(caller, 'student');
  const enrolment = await getDocument(db, 'enrolments', joinIds(batchId, caller.id));
  if (enrolment?.status !== 'active') {
    throw createPermissionError(`User ${caller.id} has no active enrolment in batch ${batchId}`, 'not-enrolled');
  }
}

/** Allows a student with an active enrolment, a teacher of the batch, and an admin. */
export async function assertBatchReader(db, caller, batchId) {
  if (caller.role === 'teacher') {
    await assertBatchTeacher(db, caller, batchId);
  } else if (caller.role !== 'admin') {
    await assertActiveStudent(db, caller, batchId);
  }
}

export async function assertLinkedParent(db, caller, studentId) {
  assertRole(caller, 'parent');
  const parentLink = await getDocument(db, 'parentLinks', joinIds(caller.id, studentId));
  if (parentLink?.status !== 'approved') {
    throw createPermissionError(`User ${caller.id} has no approved link to student ${studentId}`);
  }
}
