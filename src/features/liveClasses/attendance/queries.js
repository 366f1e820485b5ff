import { addLocalDays } from '../../../../functions/domain/calendar.js';
import { useCollection, usePagedCollection } from '../../../hooks/queries.js';
import { useAggregates } from '../../../hooks/useAggregates.js';
import { getInstituteDate } from '../../../utils/formatDate.js';
import { getMonthEnd } from '../calendarGrid.js';
import { buildDateFilters } from '../queries.js';

const MAX_MONTHLY_RECORD_COUNT = 400;
const INSTITUTE_PERIOD_DAY_COUNT = 30;

/** A student's attendance in the month of `monthStart`, in one batch or, without `batchId`, in all. */
export function useMonthAttendance({ studentId, batchId, monthStart }) {
  return useCollection({
    path: 'attendance',
    where: [
      ['studentId', '==', studentId],
      ...(batchId ? [['batchId', '==', batchId]] : []),
      ...buildDateFilters(monthStart, getMonthEnd(monthStart)),
    ],
    orderBy: [['startAt', 'asc']],
    limit: MAX_MONTHLY_RECORD_COUNT,
  });
}

export function useSessionAttendance(session, isPresent) {
  return usePagedCollection({
    path: 'attendance',
    where: [
      ['batchId', '==', session.batchId],
      ['sessionId', '==', session.id],
      ['isPresent', '==', isPresent],
    ],
    orderBy: [['studentName', 'asc']],
  });
}

/** `data` is `[presentCount, studentCount]`, each summed over the institute's classes of the last 30 days. */
export function useInstituteAttendance() {
  const today = getInstituteDate();
  const where = buildDateFilters(addLocalDays(today, 1 - INSTITUTE_PERIOD_DAY_COUNT), today);
  return useAggregates(
    ['presentCount', 'studentCount'].map((sum) => ({
      path: 'liveSessions',
      where,
      sum,
      cacheKey: `attendance:${sum}`,
    })),
  );
}
