import { joinIds } from '../../../../functions/domain/ids.js';
import { combineQueries, mapQuery, useDocuments } from '../../../hooks/queries.js';
import { useStudentBatches } from '../../courses/queries.js';
import { summarizeProgress } from './summarizeProgress.js';

function useSummaries(studentId, batchIds) {
  return useDocuments(batchIds?.map((batchId) => `studentSummaries/${joinIds(batchId, studentId)}`));
}

export function useBatchProgress({ batchId, studentId }) {
  return mapQuery(useSummaries(studentId, [batchId]), summarizeProgress);
}

/** The student's progress over all active batches, with `batches`: `[{ batch, progress }]`. */
export function useStudentProgress(studentId) {
  const batchesQuery = useStudentBatches(studentId);
  const summariesQuery = useSummaries(
    studentId,
    batchesQuery.data?.map(({ id }) => id),
  );

  return mapQuery(combineQueries({ batches: batchesQuery, summaries: summariesQuery }), ({ batches, summaries }) => ({
    ...summarizeProgress(summaries),
    batches: batches.map((batch, batchIndex) => ({ batch, progress: summarizeProgress([summaries[batchIndex]]) })),
  }));
}
