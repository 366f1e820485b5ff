import { addLocalDays, getInstant } from '../../../functions/domain/calendar.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useCollection, useDocument } from '../../hooks/queries.js';
import { getTimeZone } from '../../services/institute.js';

const EARLIEST_FIRST = [['startAt', 'asc']];
const MAX_WEEKLY_SESSION_COUNT = 100;
const MAX_AGENDA_SESSION_COUNT = 20;

/** Returns the filters for a `startAt` from `firstDate` to `lastDate` inclusive, in the institute's time zone. */
export function buildDateFilters(firstDate, lastDate) {
  return [
    ['startAt', '>=', getInstant(firstDate, '00:00', getTimeZone())],
    ['startAt', '<', getInstant(addLocalDays(lastDate, 1), '00:00', getTimeZone())],
  ];
}

export function useLiveSession(sessionId) {
  return useDocument(sessionId && `liveSessions/${sessionId}`);
}

export function useWeekSessions(batchId, weekDates) {
  return useCollection({
    path: 'liveSessions',
    where: [['batchId', '==', batchId], ...buildDateFilters(weekDates[0], weekDates.at(-1))],
    orderBy: EARLIEST_FIRST,
    limit: MAX_WEEKLY_SESSION_COUNT,
  });
}

/** The live or next class of each batch, live classes first. A teacher gets only their own. */
export function useNextSessions(batches) {
  const { id: userId, role } = useUser();
  const teacherFilters = role === 'teacher' ? [['teacherId', '==', userId]] : [];

  // The statuses sort as cancelled, ended, live, scheduled.
  return useCollection(
    batches?.map((batch) => ({
      path: 'liveSessions',
      where: [['batchId', '==', batch.id], ...teacherFilters, ['status', '>=', 'live']],
      orderBy: [['status', 'asc'], ...EARLIEST_FIRST],
      limit: 1,
    })),
  );
}

export function useTeacherSessions(batches, firstDate, lastDate) {
  const teacherId = useUser().id;
  return useCollection(
    batches?.map((batch) => ({
      path: 'liveSessions',
      where: [['batchId', '==', batch.id], ['teacherId', '==', teacherId], ...buildDateFilters(firstDate, lastDate)],
      orderBy: EARLIEST_FIRST,
      limit: MAX_AGENDA_SESSION_COUNT,
      cacheKey: `agenda:${batch.id}`,
    })),
  );
}

export function useScheduleActions() {
  const { callFunction } = useBackend();
  return {
    scheduleClasses: (schedule) => callFunction('scheduleClasses', schedule),
    updateClasses: (update) => callFunction('updateClasses', update),
    cancelClasses: (sessionId, scope) => callFunction('cancelClasses', { sessionId, scope }),
  };
}
