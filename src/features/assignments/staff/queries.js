import { useEffect, useMemo, useState } from 'react';
import { splitIntoChunks, sumValues } from '../../../../functions/domain/arrays.js';
import { combineQueries, mapQuery, useCollection, usePagedCollection } from '../../../hooks/queries.js';
import { useAggregates } from '../../../hooks/useAggregates.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { useBatchStudents, useMyBatches } from '../../courses/queries.js';

const OLDEST_FIRST = [['submittedAt', 'asc']];
const STUDENT_IDS_PER_QUERY = 20;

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

/** `data` is `{ waitingCount, oldestSubmission }`. */
export function useGradingSummary(batches) {
  const sources = batches?.map(buildQueueSource);
  const queries = {
    counts: useAggregates(sources),
    oldestSubmissions: useCollection(sources?.map((source) => ({ ...source, limit: 1 }))),
  };
  return mapQuery(combineQueries(queries), ({ counts, oldestSubmissions }) => ({
    waitingCount: sumValues(counts),
    oldestSubmission: oldestSubmissions[0] ?? null,
  }));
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

/** The active enrolments without a submission, by name. It pages through the batch until it has a screen of rows. */
export function useMissingStudents(assignment) {
  const isOffline = useIsOffline();
  const { hasMore, loadMore, ...enrolments } = useBatchStudents(assignment?.batchId);
  const studentIds = enrolments.data?.map(({ studentId }) => studentId);
  const submissions = useCollection(
    studentIds &&
      splitIntoChunks(studentIds, STUDENT_IDS_PER_QUERY).map((chunk) =>
        buildAssignmentSource(assignment, ['studentId', 'in', chunk]),
      ),
  );

  const latestRows = useMemo(() => {
    const submittedIds = new Set(submissions.data?.map(({ studentId }) => studentId));
    return submissions.data && enrolments.data.filter(({ studentId }) => !submittedIds.has(studentId));
  }, [enrolments.data, submissions.data]);

  // The previous rows stay on screen while the submissions of the next page load.
  const [rows, setRows] = useState(latestRows);
  if (latestRows && latestRows !== rows) {
    setRows(latestRows);
  }

  const needsMoreRows = latestRows?.length < STUDENT_IDS_PER_QUERY;
  useEffect(() => {
    if (needsMoreRows) {
      loadMore();
    }
  }, [needsMoreRows, loadMore]);

  const query = combineQueries({ enrolments, submissions });
  const isSearchComplete = Boolean(latestRows) && !hasMore && (!query.isStale || isOffline);
  const data = rows?.length > 0 || isSearchComplete ? rows : undefined;
  return { ...query, data, isLoading: !data && !query.error, loadMore };
}
