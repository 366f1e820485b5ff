import { DAY_MS } from '../../../../functions/domain/durations.js';
import { useUser } from '../../../contexts/UserContext.js';
import { combineQueries, mapQuery, useCollection } from '../../../hooks/queries.js';
import { useNow } from '../../../hooks/useNow.js';
import { useAssignments } from '../queries.js';

const MAX_SUBMISSION_COUNT = 1000;
const PENDING_COUNT_PER_BATCH = 2;
const RETURNED_COUNT = 2;
const OVERDUE_DAYS_ON_HOME = 2;

/** The student's submissions for assignments due at or after `firstDueAt`. */
function useSubmissionsDueFrom(firstDueAt, cacheKey) {
  const studentId = useUser().id;
  return useCollection(
    firstDueAt && {
      path: 'submissions',
      where: [
        ['studentId', '==', studentId],
        ['dueAt', '>=', firstDueAt],
      ],
      limit: MAX_SUBMISSION_COUNT,
      cacheKey,
    },
  );
}

function attachSubmissions({ assignments, submissions }) {
  return assignments.map((assignment) => ({
    ...assignment,
    submission: submissions.find(({ assignmentId }) => assignmentId === assignment.id) ?? null,
  }));
}

/** The paged assignments of `batches`, each with the student's `submission` or null. */
export function useStudentAssignments(batches) {
  const assignments = useAssignments(batches);
  const submissions = useSubmissionsDueFrom(
    assignments.data?.at(-1)?.dueAt,
    `submissions:${batches.map(({ id }) => id)}`,
  );

  if (assignments.data?.length === 0) {
    return assignments;
  }
  const { hasMore, loadMore } = assignments;
  return { ...mapQuery(combineQueries({ assignments, submissions }), attachSubmissions), hasMore, loadMore };
}

function buildReturnedAssignment(submission) {
  const { assignmentId, assignmentTitle, batchId, subject, dueAt, maxMarks } = submission;
  return { id: assignmentId, title: assignmentTitle, batchId, subject, dueAt, maxMarks, submission };
}

/** Work that was returned for redoing, then each batch's two most urgent assignments without a submission. */
export function usePendingAssignments(batches) {
  const studentId = useUser().id;
  // The filter is rounded to a whole day, so that the subscriptions outlive a render.
  const firstDueAt = new Date((Math.floor(useNow() / DAY_MS) - OVERDUE_DAYS_ON_HOME) * DAY_MS);

  const submissions = useSubmissionsDueFrom(firstDueAt, 'recentSubmissions');
  const assignments = useCollection(
    submissions.data &&
      batches?.map(({ id }) => ({
        path: 'assignments',
        where: [
          ['batchId', '==', id],
          ['dueAt', '>=', firstDueAt],
        ],
        orderBy: [['dueAt', 'asc']],
        limit: PENDING_COUNT_PER_BATCH + submissions.data.filter(({ batchId }) => batchId === id).length,
        cacheKey: `pendingAssignments:${id}`,
      })),
  );
  const returnedSubmissions = useCollection({
    path: 'submissions',
    where: [
      ['studentId', '==', studentId],
      ['status', '==', 'returned'],
    ],
    orderBy: [['gradedAt', 'desc']],
    limit: RETURNED_COUNT,
  });

  return mapQuery(combineQueries({ assignments, submissions, returnedSubmissions }), (data) => [
    ...data.returnedSubmissions
      .filter(({ batchId }) => batches.some(({ id }) => id === batchId))
      .map(buildReturnedAssignment),
    ...attachSubmissions(data).filter(({ submission }) => !submission),
  ]);
}
