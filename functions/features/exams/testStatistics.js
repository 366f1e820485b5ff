import { buildHistogram } from '../../domain/ranking.js';
import { parseOptionIndexes, scoreQuestion, sumMarks } from '../../domain/scoring.js';
import { buildTopEntries } from '../performance/leaderboards.js';

const MAX_OPTION_COUNT = 26;

/** Returns the `testResults` document. Students read it before the solutions, so it has no per-question data. */
export async function buildTestResult({ db, now }, { test, answerKey, rankedAttempts }) {
  const scores = rankedAttempts.map(({ score }) => score);
  const topEntries = await buildTopEntries(db, rankedAttempts);

  return {
    batchId: test.batchId,
    testTitle: test.title,
    endAt: test.endAt,
    maxScore: test.maxScore,
    participantCount: scores.length,
    averageScore: scores.length > 0 ? Math.round((sumMarks(scores) * 100) / scores.length) / 100 : 0,
    topScore: topEntries[0]?.score ?? 0,
    histogram: buildHistogram(scores, test.maxScore),
    topEntries,
    keyVersion: answerKey.version,
    rankedAt: now,
  };
}

function countOptions(countsByAnswer) {
  const optionCounts = {};
  for (const [answer, count] of countsByAnswer) {
    for (const optionIndex of parseOptionIndexes(answer)) {
      if (Number.isInteger(optionIndex) && optionIndex >= 0 && optionIndex < MAX_OPTION_COUNT) {
        optionCounts[optionIndex] = (optionCounts[optionIndex] ?? 0) + count;
      }
    }
  }
  return optionCounts;
}

function countResponses(question, rankedAttempts) {
  const countsByAnswer = new Map();
  for (const { answers } of rankedAttempts) {
    countsByAnswer.set(answers[question.id], (countsByAnswer.get(answers[question.id]) ?? 0) + 1);
  }
  const outcomeCounts = { correct: 0, partial: 0, wrong: 0, skipped: 0 };
  for (const [answer, count] of countsByAnswer) {
    outcomeCounts[scoreQuestion(question, answer).outcome] += count;
  }
  return { outcomeCounts, optionCounts: question.type === 'numeric' ? {} : countOptions(countsByAnswer) };
}

async function listRankedAnswers(db, testId) {
  const query = db.collection('attempts').where('testId', '==', testId).where('isRanked', '==', true);
  return (await query.select('answers').get()).docs.map((snapshot) => snapshot.data());
}

/**
 * Resolves to `{ participantCount, questions: { [questionId]: { outcomeCounts, optionCounts } } }`.
 * It downloads the answers if `rankedAttempts` was read without them.
 */
export async function buildQuestionStatistics(db, { id: testId, questions }, rankedAttempts) {
  const hasAnswers = rankedAttempts.every(({ answers }) => answers);
  const attempts = hasAnswers ? rankedAttempts : await listRankedAnswers(db, testId);
  return {
    participantCount: attempts.length,
    questions: Object.fromEntries(questions.map((question) => [question.id, countResponses(question, attempts)])),
  };
}
