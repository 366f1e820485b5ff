import { combineQueries, mapQuery, useCollection, usePagedCollection } from '../../../hooks/queries.js';
import { useAggregates } from '../../../hooks/useAggregates.js';
import { useQueueSummary } from '../../../hooks/useQueueSummary.js';
import { buildBatchStudentsSource, useMyBatches } from '../../courses/queries.js';
import { useStudentsWithoutRecord } from '../../courses/useStudentsWithoutRecord.js';

const OLDEST_FIRST = [['submittedAt', 'asc']];

function buildQueueSource({ id: batchId }) {
  const where = [
    ['batchId', '==', batchId],
    ['status', '==', 'submitted'],
  ];
  return { path: 'submissions', where, orderBy: OLDEST_FIRST };
}

// The rules require a teacher's query to filter on `batchId`.
function buildAssignmentSource({ id, batchId }, ...filters) {
  return { path: 'submissions', where: [['batchId', '==', batchId], ['assignmentId', '==', id], ...filters] };
}

function buildStatusSource(assignment, statuses) {
  return { ...buildAssignmentSource(assignment, ['status', 'in', statuses]), orderBy: OLDEST_FIRST };
}

export function useGradingQueue(batches) {
  return usePagedCollection(batches?.map(buildQueueSource));
}

export function useGradingSummary(batches) {
  return useQueueSummary(batches?.map(buildQueueSource));
}

/** The oldest other ungraded submission, or null. `scope` is that submission's 'assignment', its 'batch', or 'all'. */
export function useNextSubmission(submission, scope) {
  const batches = useMyBatches().data?.filter(({ id }) => scope !== 'batch' || id === submission.batchId);
  const sources =
    scope === 'assignment'
      ? [buildStatusSource({ id: submission.assignmentId, batchId: submission.batchId }, ['submitted'])]
      : batches?.map(buildQueueSource);
  const query = useCollection(sources?.map((source) => ({ ...source, limit: 2 })));
  return mapQuery(query, (submissions) => submissions.find(({ id }) => id !== submission.id) ?? null);
}

export function useAssignmentSubmissions(assignment, statuses) {
  return usePagedCollection(statuses && buildStatusSource(assignment, statuses));
}

/** `data` is `{ submittedCount, waitingCount }`. */
export function useSubmissionCounts(assignment) {
  const query = useAggregates([buildAssignmentSource(assignment), buildStatusSource(assignment, ['submitted'])]);
  return mapQuery(query, ([submittedCount, waitingCount]) => ({ submittedCount, waitingCount }));
}

function buildLateJoinerSource({ batchId, dueAt }) {
  return { ...buildBatchStudentsSource(batchId, ['createdAt', '>', dueAt]), orderBy: [['createdAt', 'asc']] };
}

/**
 * The active enrolments without a submission. Until `recordMissingAssignments` has marked them, this compares the batch
 * with the submissions. Afterwards it lists the marked ones, and compares only those that were created after `dueAt`.
 */
export function useMissingStudents(assignment) {
  const isMarked = assignment?.missingCheckAt === null;
  const markedQuery = usePagedCollection(
    isMarked &&
      buildBatchStudentsSource(assignment.batchId, ['unsubmittedAssignmentIds', 'array-contains', assignment.id]),
  );
  const candidatesQuery = usePagedCollection(
    assignment && (isMarked ? buildLateJoinerSource(assignment) : buildBatchStudentsSource(assignment.batchId)),
  );
  const comparedQuery = useStudentsWithoutRecord(candidatesQuery, assignment && buildAssignmentSource(assignment));

  if (!isMarked) {
    return comparedQuery;
  }
  if (markedQuery.hasMore) {
    return markedQuery;
  }
  // A marked student is also a late joiner after a transfer back, or after `dueAt` is moved earlier.
  const query = mapQuery(combineQueries({ marked: markedQuery, late: comparedQuery }), ({ marked, late }) => [
    ...marked,
    ...late.filter(({ unsubmittedAssignmentIds }) => !unsubmittedAssignmentIds?.includes(assignment.id)),
  ]);
  return { ...query, loadMore: comparedQuery.loadMore };
}
