import { FieldValue } from 'firebase-admin/firestore';
import { joinIds } from '../../domain/ids.js';
import { getTopicName, listResults, mergeTopicCounts } from '../../domain/performance.js';
import { listDocuments, writeInBatches } from '../../runtime/documents.js';
import { updateLeaderboard } from './leaderboards.js';

// A summary is downloaded whole, so it keeps a bounded history.
const MAX_RESULT_COUNT = 50;
const MAX_RESULTS_WITH_TOPICS = 10;

/** Returns `[{ id, topic, outcome }]`. A bonus question says nothing about the student, so it is omitted. */
function listQuestionOutcomes(answerKey, { outcomes }) {
  return answerKey.questions
    .filter(({ isBonus }) => !isBonus)
    .map((question) => ({ id: question.id, topic: getTopicName(question), outcome: outcomes[question.id] }));
}

function buildResult({ test, testResult }, { attempt, questionOutcomes }) {
  const topicCounts = questionOutcomes
    .filter(({ topic }) => topic)
    .map(({ topic, outcome }) => ({ name: topic, correctCount: Number(outcome === 'correct'), questionCount: 1 }));
  return {
    title: test.title,
    endAt: test.endAt,
    score: attempt.score,
    maxScore: testResult.maxScore,
    averageScore: testResult.averageScore,
    rank: attempt.rank,
    participantCount: testResult.participantCount,
    topics: mergeTopicCounts(topicCounts),
  };
}

/** Returns the changes to `summary.results` that enforce the history limits. */
function buildHistoryPruning(summary) {
  const changes = {};
  for (const [resultIndex, { testId, topics }] of listResults(summary).reverse().entries()) {
    if (resultIndex >= MAX_RESULT_COUNT) {
      changes[testId] = FieldValue.delete();
    } else if (resultIndex >= MAX_RESULTS_WITH_TOPICS && topics?.length > 0) {
      changes[testId] = { topics: [] };
    }
  }
  return changes;
}

function pruneSummaries(db, summaries) {
  const prunings = summaries
    .map((summary) => ({ id: summary.id, results: buildHistoryPruning(summary) }))
    .filter(({ results }) => Object.keys(results).length > 0);
  return writeInBatches(db, prunings, (writeBatch, { id, results }) =>
    writeBatch.set(db.doc(`studentSummaries/${id}`), { results }, { merge: true }),
  );
}

/** One document holds a student's cards for a test. The merge preserves `schedules`, which the student writes. */
function writeReviewCards(db, { test, answerKey }, gradedAttempts) {
  return writeInBatches(db, gradedAttempts, (writeBatch, { attempt, questionOutcomes }) => {
    const fields = {
      batchId: test.batchId,
      testTitle: test.title,
      releasedAt: test.solutionsReleaseAt,
      keyVersion: answerKey.version,
      questions: questionOutcomes.filter(({ outcome }) => outcome !== 'correct'),
    };
    writeBatch.set(db.doc(`users/${attempt.studentId}/reviewCards/${test.id}`), fields, { merge: true });
  });
}

/**
 * Copies a ranked test into the student summaries and the batch leaderboard. Idempotent.
 * `attempts` is the result of `gradeAttempts`. Topic counts and review cards reveal the key, so they are written
 * only with `areSolutionsReleased`.
 */
export async function updatePerformance(context, { test, answerKey, testResult, attempts, areSolutionsReleased }) {
  const { db } = context;
  const { id: testId, batchId } = test;
  const gradedAttempts = attempts.map((attempt) => ({
    attempt,
    questionOutcomes: areSolutionsReleased ? listQuestionOutcomes(answerKey, attempt) : [],
  }));

  await writeInBatches(db, gradedAttempts, (writeBatch, gradedAttempt) => {
    const { studentId } = gradedAttempt.attempt;
    const fields = { batchId, studentId, results: { [testId]: buildResult({ test, testResult }, gradedAttempt) } };
    writeBatch.set(db.doc(`studentSummaries/${joinIds(batchId, studentId)}`), fields, { merge: true });
  });
  if (areSolutionsReleased) {
    await writeReviewCards(db, { test, answerKey }, gradedAttempts);
  }

  const summaries = await listDocuments(db.collection('studentSummaries').where('batchId', '==', batchId));
  await pruneSummaries(db, summaries);
  await updateLeaderboard(context, batchId, summaries);
}
