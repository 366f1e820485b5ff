import { GrpcStatus } from 'firebase-admin/firestore';
import { createPermissionError } from '../../runtime/authorization.js';

/**
 * The part of a `scoreAttempt` result that a student can read before the solutions. It omits the outcomes
 * and the section totals, because a short section's total reveals which of its answers are correct.
 */
export const SCORE_FIELD_NAMES = ['score', 'maxScore', 'correctCount', 'partialCount', 'wrongCount', 'skippedCount'];

export function selectScoreFields(result) {
  return Object.fromEntries(SCORE_FIELD_NAMES.map((name) => [name, result[name]]));
}

/** Siblings share phones, so a request that one of them queued must not run under the other's token. */
export function assertRequestOwner(caller, studentId) {
  if (caller.id !== studentId) {
    throw createPermissionError(`studentId (${studentId}) differs from the caller (${caller.id})`);
  }
}

/** True if a write failed because its document changed or was deleted after the read. */
export function isWriteConflict(error) {
  return [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED].includes(error.code);
}
