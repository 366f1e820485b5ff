import { joinIds } from '../../../functions/domain/ids.js';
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
const MAX_STAFF_BATCH_COUNT = 200;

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

export function useEnrolment(batchId, studentId) {
  return useDocument(batchId && studentId && `enrolments/${joinIds(batchId, studentId)}`);
}

/** A student's enrolments of every status, newest first, each with its `batch`. */
export function useEnrolments(studentId) {
  const enrolmentsQuery = useCollection(
    studentId && { path: 'enrolments', where: [['studentId', '==', studentId]], orderBy: NEWEST_FIRST },
  );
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

/** A student's active batches, a teacher's batches, or for an admin every batch that is not archived. */
export function useMyBatches() {
  const { id: userId, role } = useUser();
  const isStaff = role === 'teacher' || role === 'admin';
  const staffFilter = role === 'teacher' ? ['teacherIds', 'array-contains', userId] : ['active', '==', true];

  const studentQuery = useStudentBatches(isStaff ? null : userId);
  const staffQuery = useCollection(
    isStaff && { path: 'batches', where: [staffFilter], orderBy: NEWEST_FIRST, limit: MAX_STAFF_BATCH_COUNT },
  );
  return isStaff ? staffQuery : studentQuery;
}

/** The active enrolments of a batch, by student name. */
export function useBatchStudents(batchId) {
  return usePagedCollection(
    batchId && {
      path: 'enrolments',
      where: [
        ['batchId', '==', batchId],
        ['status', '==', 'active'],
      ],
      orderBy: [['studentName', 'asc']],
    },
  );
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
