import { getRequiredDocument, readSnapshot } from '../../runtime/documents.js';
import { logError } from '../../runtime/logger.js';
import { updatePerformance } from '../performance/summaries.js';
import { isWriteConflict } from './attemptFields.js';
import { gradeAttempts, submitAbandonedAttempts } from './gradeAttempts.js';
import { buildQuestionStatistics, buildTestResult } from './testStatistics.js';

/** Returns the update time of the test once it is in the job's queue, where it stays if this run crashes. */
async function markRankingDue(testSnapshot, now) {
  const { rankDueAt } = readSnapshot(testSnapshot);
  if (rankDueAt && rankDueAt <= now) {
    return testSnapshot.updateTime;
  }
  return (await testSnapshot.ref.update({ rankDueAt: now })).writeTime;
}

async function publishRanking(context, testSnapshot) {
  const { db, now } = context;
  const test = readSnapshot(testSnapshot);
  const lastUpdateTime = await markRankingDue(testSnapshot, now);
  const answerKey = await getRequiredDocument(db, 'answerKeys', test.id);
  const areSolutionsReleased = now >= answerKey.solutionsReleaseAt;

  if (areSolutionsReleased) {
    await submitAbandonedAttempts(db, answerKey);
  }
  const attempts = await gradeAttempts(db, answerKey, { areSolutionsReleased });
  const rankedAttempts = attempts.filter(({ isRanked }) => isRanked);
  const testResult = await buildTestResult(context, { test, answerKey, rankedAttempts });
  const [{ writeTime }] = await db
    .batch()
    .update(testSnapshot.ref, { rankedAt: now }, { lastUpdateTime })
    .set(db.doc(`testResults/${test.id}`), testResult)
    .commit();

  await updatePerformance(context, { test, answerKey, testResult, attempts, areSolutionsReleased });
  const statistics = await buildQuestionStatistics(db, answerKey, rankedAttempts);
  const rankDueAt = areSolutionsReleased ? null : answerKey.solutionsReleaseAt;
  await db
    .batch()
    .update(testSnapshot.ref, { rankDueAt }, { lastUpdateTime: writeTime })
    .set(db.doc(`answerKeys/${test.id}/statistics/questions`), statistics)
    .commit();
}

/**
 * Regrades and ranks a test that has ended. Each write has a precondition, so a run that overlaps a submission,
 * a key correction or another run stops and leaves the test in the queue of `rankDueTests`.
 */
export async function rankTest(context, testId) {
  const testSnapshot = await context.db.doc(`tests/${testId}`).get();
  if (!testSnapshot.exists || context.now < readSnapshot(testSnapshot).endAt) {
    return;
  }
  try {
    await publishRanking(context, testSnapshot);
  } catch (error) {
    await testSnapshot.ref.update({ rankDueAt: context.now });
    if (!isWriteConflict(error)) {
      throw error;
    }
  }
}

/**
 * A submission flags its own attempt, because the test document could not take a write from every student at once.
 * This scan reads one flagged attempt per test.
 */
async function listTestIdsWithNewSubmissions(db) {
  const query = db.collection('attempts').where('needsRanking', '==', true).orderBy('testId').select('testId').limit(1);
  const testIds = [];
  let page = await query.get();
  while (!page.empty) {
    testIds.push(page.docs[0].get('testId'));
    page = await query.startAfter(testIds.at(-1)).get();
  }
  return testIds;
}

export async function rankDueTests(context) {
  const { db, now } = context;
  const dueTests = await db.collection('tests').where('rankDueAt', '<=', now).select().get();
  const testIds = new Set([...dueTests.docs.map(({ id }) => id), ...(await listTestIdsWithNewSubmissions(db))]);

  for (const testId of testIds) {
    await rankTest(context, testId).catch((error) => logError(`Ranking test ${testId} failed`, error));
  }
}
