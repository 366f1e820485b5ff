import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import {
  combineQueries,
  mapQuery,
  useCollection,
  useDocument,
  useDocuments,
  usePagedCollection,
} from '../../hooks/queries.js';

const NEWEST_FIRST = [['createdAt', 'desc']];
// A teacher's screens merge all of their batches, so one page must hold them.
const STAFF_BATCH_PAGE_SIZES = { teacher: 200, admin: 20 };

export function useCourse(courseId) {
  return useDocument(courseId && `courses/${courseId}`);
}

export function useBatch(batchId) {
  return useDocument(batchId && `batches/${batchId}`);
}

export function useCourses({ active }) {
  return usePagedCollection({ path: 'courses', where: [['active', '==', active]], orderBy: NEWEST_FIRST });
}

export function useCourseBatches(courseId) {
  return usePagedCollection({ path: 'batches', where: [['courseId', '==', courseId]], orderBy: NEWEST_FIRST });
}

/** The batches that accept enrolments. */
export function useOpenBatches() {
  return usePagedCollection(
    {
      path: 'batches',
      where: [
        ['active', '==', true],
        ['courseActive', '==', true],
      ],
      orderBy: NEWEST_FIRST,
    },
    10,
  );
}

function useStudentEnrolments(studentId) {
  return useCollection(
    studentId && { path: 'enrolments', where: [['studentId', '==', studentId]], orderBy: NEWEST_FIRST },
  );
}

/** `data` is null without an enrolment. It shares the home screen's subscription, so it costs no read. */
export function useEnrolment(batchId, studentId) {
  return mapQuery(
    useStudentEnrolments(studentId),
    (enrolments) => enrolments.find((enrolment) => enrolment.batchId === batchId) ?? null,
  );
}

/** A student's enrolments of every status, newest first, each with its `batch`. */
export function useEnrolments(studentId) {
  const enrolmentsQuery = useStudentEnrolments(studentId);
  const batchesQuery = useDocuments(enrolmentsQuery.data?.map(({ batchId }) => `batches/${batchId}`));

  return mapQuery(combineQueries({ enrolments: enrolmentsQuery, batches: batchesQuery }), ({ enrolments, batches }) =>
    enrolments.map((enrolment, index) => ({ ...enrolment, batch: batches[index] })).filter(({ batch }) => batch),
  );
}

/** The batches in which a student has an active enrolment. */
export function useStudentBatches(studentId) {
  return mapQuery(useEnrolments(studentId), (enrolments) =>
    enrolments.filter(({ status }) => status === 'active').map(({ batch }) => batch),
  );
}

/** A student's active batches, a teacher's batches, or for an admin the batches that are not archived, in pages. */
export function useMyBatches() {
  const { id: userId, role } = useUser();
  const isStaff = role === 'teacher' || role === 'admin';
  const staffFilter = role === 'teacher' ? ['teacherIds', 'array-contains', userId] : ['active', '==', true];

  const studentQuery = useStudentBatches(isStaff ? null : userId);
  const staffQuery = usePagedCollection(
    isStaff && { path: 'batches', where: [staffFilter], orderBy: NEWEST_FIRST },
    STAFF_BATCH_PAGE_SIZES[role],
  );
  return isStaff ? staffQuery : studentQuery;
}

export function useTeacherBatches(teacherId) {
  return useCollection({
    path: 'batches',
    where: [['teacherIds', 'array-contains', teacherId]],
    orderBy: NEWEST_FIRST,
    limit: STAFF_BATCH_PAGE_SIZES.teacher,
  });
}

/** The active enrolments of a batch that match `filters`, by student name. */
export function buildBatchStudentsSource(batchId, ...filters) {
  return {
    path: 'enrolments',
    where: [['batchId', '==', batchId], ['status', '==', 'active'], ...filters],
    orderBy: [['studentName', 'asc']],
  };
}

export function useBatchStudents(batchId, pageSize) {
  return usePagedCollection(batchId && buildBatchStudentsSource(batchId), pageSize);
}

export function useCatalogActions() {
  const { callFunction } = useBackend();
  return {
    saveCourse: (course) => callFunction('saveCourse', course),
    deleteCourse: (courseId) => callFunction('deleteCourse', { courseId }),
    saveBatch: (batch) => callFunction('saveBatch', batch),
    deleteBatch: (batchId) => callFunction('deleteBatch', { batchId }),
  };
}
