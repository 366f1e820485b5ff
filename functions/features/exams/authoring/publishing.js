import { testIdSchema } from '../../../domain/attempts.js';
import { MINUTE_MS } from '../../../domain/durations.js';
import { testContentSchema, testScheduleSchema } from '../../../domain/testAuthoring.js';
import { assertBatchTeacher, assertRole, createPermissionError } from '../../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../../runtime/documents.js';
import { parseInput } from '../../../runtime/input.js';
import { createPreconditionError } from '../../../runtime/preconditionError.js';
import { assertTestFiles } from './testFiles.js';
import { buildPaperDocuments, replacePaperDocuments } from './testPaper.js';

function parseSchedule(input, now) {
  const { solutionsDelayMin, ...schedule } = parseInput(testScheduleSchema, input);
  if (schedule.endAt <= now) {
    throw createPreconditionError(`endAt (${schedule.endAt.toISOString()}) is in the past`, 'closing-time-passed');
  }
  return { ...schedule, solutionsReleaseAt: new Date(schedule.endAt.getTime() + solutionsDelayMin * MINUTE_MS) };
}

function assertNotAttempted(test) {
  if (test.hasAttempts) {
    throw createPreconditionError(`Test ${test.id} has attempts`, 'test-has-attempts');
  }
}

function assertNotEnded(test, now) {
  if (test.endAt <= now) {
    throw createPreconditionError(`Test ${test.id} ended at ${test.endAt.toISOString()}`, 'test-already-ended');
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
      throw createPreconditionError(`endAt (${endAt.toISOString()}) precedes the stored endAt`, 'closing-time-earlier');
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
  const { testId } = parseInput(testIdSchema, input);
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
