import { getLeaderboardName } from '../../domain/leaderboardName.js';
import { buildHistogram } from '../../domain/ranking.js';
import { parseOptionIndexes, sumMarks } from '../../domain/scoring.js';
import { readSnapshot } from '../../runtime/documents.js';

const TOP_ENTRY_COUNT = 50;
const MAX_OPTION_COUNT = 26;

async function buildTopEntries(db, rankedAttempts) {
  const topAttempts = rankedAttempts.toSorted((first, second) => first.rank - second.rank).slice(0, TOP_ENTRY_COUNT);
  if (topAttempts.length === 0) {
    return [];
  }
  const userSnapshots = await db.getAll(...topAttempts.map(({ studentId }) => db.doc(`users/${studentId}`)), {
    fieldMask: ['name', 'isNameHidden', 'deletionRequestedAt'],
  });
  return topAttempts.map(({ studentId, score, rank }, entryIndex) => ({
    studentId,
    displayName: getLeaderboardName(readSnapshot(userSnapshots[entryIndex])),
    score,
    rank,
  }));
}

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

function countResponses({ id, type }, rankedAttempts) {
  const outcomeCounts = { correct: 0, partial: 0, wrong: 0, skipped: 0 };
  const countsByAnswer = new Map();
  for (const { answers, outcomes } of rankedAttempts) {
    outcomeCounts[outcomes[id]] += 1;
    countsByAnswer.set(answers[id], (countsByAnswer.get(answers[id]) ?? 0) + 1);
  }
  return { outcomeCounts, optionCounts: type === 'numeric' ? {} : countOptions(countsByAnswer) };
}

/** Returns `{ participantCount, questions: { [questionId]: { outcomeCounts, optionCounts } } }`. */
export function buildQuestionStatistics(questions, rankedAttempts) {
  return {
    participantCount: rankedAttempts.length,
    questions: Object.fromEntries(questions.map((question) => [question.id, countResponses(question, rankedAttempts)])),
  };
}
