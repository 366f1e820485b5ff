import { HttpsError } from 'firebase-functions/v2/https';
import { attemptIdSchema, buildAttemptDocument, getTestPhase } from '../../domain/attempts.js';
import { joinIds } from '../../domain/ids.js';
import { assertActiveStudent } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { assertRequestOwner } from './attemptFields.js';

function assertTestOpen(test, now) {
  const phase = test.published ? getTestPhase(test, now) : 'unpublished';
  if (phase !== 'open') {
    throw new HttpsError('failed-precondition', `Test ${test.id} is ${phase} at ${now.toISOString()}`, {
      reason: phase === 'closed' ? 'test-closed' : 'test-not-open',
    });
  }
}

function createAttempt({ db, caller, now }, testId) {
  const attemptId = joinIds(testId, caller.id);

  return db.runTransaction(async (transaction) => {
    const concurrentAttempt = await getDocument(db, 'attempts', attemptId, transaction);
    if (concurrentAttempt) {
      return concurrentAttempt;
    }
    const test = await getRequiredDocument(db, 'tests', testId, transaction);
    assertTestOpen(test, now);

    const attempt = buildAttemptDocument({ test, student: caller, startedAt: now });
    transaction.create(db.doc(`attempts/${attemptId}`), attempt);
    if (!test.hasAttempts) {
      transaction.update(db.doc(`tests/${testId}`), { hasAttempts: true });
    }
    return attempt;
  });
}

/** Starts the caller's attempt or returns the existing one. The app also calls it to resynchronize clock and draft. */
export async function startAttempt(context, input) {
  const { db, caller, now } = context;
  const { testId, studentId } = parseInput(attemptIdSchema, input);
  assertRequestOwner(caller, studentId);

  const [test, storedAttempt, draft] = await Promise.all([
    getRequiredDocument(db, 'tests', testId),
    getDocument(db, 'attempts', joinIds(testId, studentId)),
    getDocument(db, 'attemptDrafts', joinIds(testId, studentId)),
  ]);
  await assertActiveStudent(db, caller, test.batchId);
  const attempt = storedAttempt ?? (await createAttempt(context, testId));
  const { answers = {}, changedAtMs = {}, phoneId = null, storedChangedAtMs = {} } = draft ?? {};

  return {
    batchId: attempt.batchId,
    testTitle: attempt.testTitle,
    serverTimeMs: now.getTime(),
    startedAtMs: attempt.startedAt.getTime(),
    deadlineMs: attempt.deadline.getTime(),
    isSubmitted: attempt.submittedAt !== null,
    draft: { answers, changedAtMs, phoneId, storedChangedAtMs },
  };
}
