import { getLeaderboardName } from '../../domain/leaderboardName.js';
import { rankScores } from '../../domain/ranking.js';
import { sumMarks } from '../../domain/scoring.js';
import { getDocument, listDocuments, readSnapshot, writeInBatches } from '../../runtime/documents.js';

const OVERALL_TEST_COUNT = 30;
const TOP_ENTRY_COUNT = 50;

/** Returns `[{ studentId, score, rank }]` for the students with a ranked attempt in `testResults`. */
function rankSummaries(summaries, testResults) {
  const standings = summaries.flatMap((summary) => {
    const results = testResults.map(({ id }) => summary.results?.[id]).filter((result) => result?.rank);
    return results.length > 0
      ? { studentId: summary.studentId, score: sumMarks(results.map(({ score }) => score)) }
      : [];
  });
  const rankings = rankScores(standings.map(({ score }) => score));
  return standings.map((standing, index) => ({ ...standing, rank: rankings[index].rank }));
}

function writeOverallRanks(db, summaries, standings) {
  const standingsByStudentId = new Map(standings.map((standing) => [standing.studentId, standing]));
  const changes = summaries.flatMap(({ id, studentId, overallRank = null, overallScore = null }) => {
    const { rank = null, score = null } = standingsByStudentId.get(studentId) ?? {};
    return rank === overallRank && score === overallScore ? [] : { id, overallRank: rank, overallScore: score };
  });
  return writeInBatches(db, changes, (writeBatch, { id, ...fields }) =>
    writeBatch.update(db.doc(`studentSummaries/${id}`), fields),
  );
}

/** Resolves to the best 50 of `standings` (`{ studentId, score, rank }`), as `{ rankingId, displayName, score, rank }`. */
export async function buildTopEntries(db, standings, transaction) {
  const topStandings = standings.toSorted((first, second) => first.rank - second.rank).slice(0, TOP_ENTRY_COUNT);
  if (topStandings.length === 0) {
    return [];
  }
  const userReferences = topStandings.map(({ studentId }) => db.doc(`users/${studentId}`));
  const userSnapshots = await (transaction ?? db).getAll(...userReferences, {
    fieldMask: ['rankingId', 'name', 'isNameHidden', 'deletionRequestedAt'],
  });
  return topStandings.map(({ score, rank }, entryIndex) => {
    const user = readSnapshot(userSnapshots[entryIndex]);
    return { rankingId: user?.rankingId ?? null, displayName: getLeaderboardName(user), score, rank };
  });
}

/** Ranks a batch by total marks over its latest tests. A missed or unranked attempt adds nothing. */
export async function updateLeaderboard({ db, now }, batchId, summaries) {
  const latestResults = await listDocuments(
    db.collection('testResults').where('batchId', '==', batchId).orderBy('endAt', 'desc').limit(OVERALL_TEST_COUNT),
  );
  const testResults = latestResults.filter(({ participantCount }) => participantCount > 0);
  const standings = rankSummaries(summaries, testResults);
  await writeOverallRanks(db, summaries, standings);

  // The names are read in the transaction, so that this write cannot restore a name that was hidden meanwhile.
  await db.runTransaction(async (transaction) => {
    const topEntries = await buildTopEntries(db, standings, transaction);
    transaction.set(db.doc(`leaderboards/${batchId}`), {
      batchId,
      tests: testResults.map(({ id, testTitle }) => ({ id, title: testTitle })),
      maxScore: sumMarks(testResults.map(({ maxScore }) => maxScore)),
      participantCount: standings.length,
      topEntries,
      updatedAt: now,
    });
  });
}

/** Returns the path of each leaderboard and test result whose `topEntries` can list the student. */
export async function listRankingPaths(db, studentId) {
  const attempts = await listDocuments(
    db.collection('attempts').where('studentId', '==', studentId).select('testId', 'batchId'),
  );
  return [...new Set(attempts.flatMap(({ testId, batchId }) => [`leaderboards/${batchId}`, `testResults/${testId}`]))];
}

function rewriteDisplayName(db, rankingPath, studentId) {
  return db.runTransaction(async (transaction) => {
    // Events can arrive out of order, so the stored user is read instead of the event's.
    const user = await getDocument(db, 'users', studentId, transaction);
    const displayName = getLeaderboardName(user);
    const topEntries = (await transaction.get(db.doc(rankingPath))).get('topEntries') ?? [];
    const entryIndex = topEntries.findIndex(({ rankingId }) => rankingId === user?.rankingId);
    if (entryIndex >= 0) {
      transaction.update(db.doc(rankingPath), {
        topEntries: topEntries.with(entryIndex, { ...topEntries[entryIndex], displayName }),
      });
    }
  });
}

/** Rewrites a student's `displayName` in every ranking after a rename, or after the name or account is hidden or restored. */
export async function propagateLeaderboardName({ db }, { before, after }) {
  if (getLeaderboardName(before) === getLeaderboardName(after)) {
    return;
  }
  const rankingPaths = await listRankingPaths(db, after.id);
  await Promise.all(rankingPaths.map((rankingPath) => rewriteDisplayName(db, rankingPath, after.id)));
}
