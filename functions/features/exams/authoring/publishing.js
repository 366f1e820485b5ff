import { HttpsError } from 'firebase-functions/v2/https';
import * as v from 'valibot';
import { MINUTE_MS } from '../../../domain/durations.js';
import { idSchema } from '../../../domain/schemas.js';
import { testContentSchema, testScheduleSchema } from '../../../domain/testAuthoring.js';
import { assertBatchTeacher, assertRole, createPermissionError } from '../../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../../runtime/documents.js';
import { parseInput } from '../../../runtime/input.js';
import { assertTestFiles } from './testFiles.js';
import { buildPaperDocuments, replacePaperDocuments } from './testPaper.js';

function createPreconditionError(reason, message) {
  return new HttpsError('failed-precondition', message, { reason });
}

function parseSchedule(input, now) {
  const { solutionsDelayMin, ...schedule } = parseInput(testScheduleSchema, input);
  if (schedule.endAt <= now) {
    throw createPreconditionError('closing-time-passed', `endAt (${schedule.endAt.toISOString()}) is in the past`);
  }
  return { ...schedule, solutionsReleaseAt: new Date(schedule.endAt.getTime() + solutionsDelayMin * MINUTE_MS) };
}

function assertNotAttempted(test) {
  if (test.hasAttempts) {
    throw createPreconditionError('test-has-attempts', `Test ${test.id} has attempts`);
  }
}

function assertNotEnded(test, now) {
  if (test.endAt <= now) {
    throw createPreconditionError('test-already-ended', `Test ${test.id} ended at ${test.endAt.toISOString()}`);
  }
}

/** Publishes a test, or replaces a published one that nobody has started. Removes the caller's draft of it. */
export async function publishTest(context, input) {
  const { db, caller, now } = context;
  const { testId, ...schedule } = parseSchedule(input, now);
  const { batchId, paperPath, questions } = parseInput(testContentSchema, input);
  await assertBatchTeacher(db, caller, batchId);
  await assertTestFiles(context, testId, { paperPath, questions });

  const test = { id: testId, batchId, authorId: caller.id, paperPath, ...schedule };
  const documents = await buildPaperDocuments({ test, questions }, now);

  await db.runTransaction(async (transaction) => {
    const storedTest = await getDocument(db, 'tests', testId, transaction);
    if (storedTest) {
      if (storedTest.batchId !== batchId) {
        throw createPermissionError(`Test ${testId} does not belong to batchId (${batchId})`);
      }
      assertNotAttempted(storedTest);
      assertNotEnded(storedTest, now);
      const { authorId, createdAt, publishedAt } = storedTest;
      Object.assign(documents.get(`tests/${testId}`), { authorId, createdAt, publishedAt });
    }
    await replacePaperDocuments(db, transaction, testId, documents);
    transaction.delete(db.doc(`users/${caller.id}/testDrafts/${testId}`));
  });
}

/** The only edit after the first attempt: a new title, a later `endAt`, or another solutions time. */
export async function extendTest({ db, caller, now }, input) {
  const { testId, title, endAt, solutionsReleaseAt } = parseSchedule(input, now);
  assertRole(caller, 'teacher');

  await db.runTransaction(async (transaction) => {
    const test = await getRequiredDocument(db, 'tests', testId, transaction);
    await assertBatchTeacher(db, caller, test.batchId);
    assertNotEnded(test, now);
    if (endAt < test.endAt) {
      throw createPreconditionError('closing-time-earlier', `endAt (${endAt.toISOString()}) precedes the stored endAt`);
    }

    transaction.update(db.doc(`tests/${testId}`), {
      title,
      endAt,
      solutionsReleaseAt,
      rankDueAt: endAt,
      updatedAt: now,
    });
    transaction.update(db.doc(`answerKeys/${testId}`), { solutionsReleaseAt });
  });
}

/** Removes a published test that nobody has started. Its files stay, because the app keeps the test as a draft. */
export async function unpublishTest({ db, caller }, input) {
  const { testId } = parseInput(v.object({ testId: idSchema }), input);
  assertRole(caller, 'teacher');

  await db.runTransaction(async (transaction) => {
    const test = await getDocument(db, 'tests', testId, transaction);
    if (!test) {
      return;
    }
    await assertBatchTeacher(db, caller, test.batchId);
    assertNotAttempted(test);

    await replacePaperDocuments(db, transaction, testId, new Map());
    transaction.delete(db.doc(`testResults/${testId}`));
  });
}
