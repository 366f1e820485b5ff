import { joinIds } from '../../../functions/domain/ids.js';
import { useDocument } from '../../hooks/queries.js';

export function useStudentSummary(batchId, studentId) {
  return useDocument(batchId && studentId && `studentSummaries/${joinIds(batchId, studentId)}`);
}

/** The overall ranking of a batch, which also lists its ranked tests. */
export function useLeaderboard(batchId) {
  return useDocument(`leaderboards/${batchId}`);
}

export function useTestRanking(testId) {
  return useDocument(testId && `testResults/${testId}`);
}
