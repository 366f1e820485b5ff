import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addLocalDays } from '../../../functions/domain/calendar.js';
import { EmptyState, FloatingActionArea, ListRow, Notice, QueryList, RowGroup } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery } from '../../hooks/queries.js';
import { useNow } from '../../hooks/useNow.js';
import { formatWeekdayDate, getInstituteDate } from '../../utils/formatDate.js';
import { formatAuthorName } from '../../utils/names.js';
import { listWeekDates } from './calendarGrid.js';
import { useWeekSessions } from './queries.js';
import { ClassCard } from './schedule/ClassCard.js';
import { ClassMenu } from './schedule/ClassMenu.js';
import { WeekStrip } from './schedule/WeekStrip.js';

function AttendanceLink({ batchId }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="calendar-check-outline"
        tone="success"
        title={t('liveClasses.schedule.myAttendance')}
        subtitle={t('liveClasses.schedule.myAttendanceHint')}
        onPress={() => router.push(`/attendance?batchId=${batchId}`)}
      />
    </RowGroup>
  );
}

/** A week strip, and the batch's classes from the selected day to the end of that week. */
export function ScheduleTab({ batch }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const now = useNow();
  const today = getInstituteDate(now);
  const [selectedDate, setSelectedDate] = useState(today);
  const [managedSession, setManagedSession] = useState(null);
  const weekDates = listWeekDates(selectedDate);
  const weekQuery = useWeekSessions(batch.id, weekDates);
  const listQuery = mapQuery(weekQuery, (sessions) =>
    sessions.filter(({ endAt, status }) => status === 'live' || getInstituteDate(endAt) >= selectedDate),
  );

  const listedDates = listQuery.data?.map(({ startAt }) => getInstituteDate(startAt)) ?? [];
  const header = (
    <>
      <WeekStrip selectedDate={selectedDate} today={today} sessions={weekQuery.data} onSelectDate={setSelectedDate} />
      {listedDates.length > 0 && !listedDates.includes(selectedDate) ? (
        <Notice
          tone="neutral"
          icon="calendar-blank-outline"
          message={t('liveClasses.schedule.emptyDay', { date: formatWeekdayDate(selectedDate) })}
        />
      ) : null}
    </>
  );
  const scheduleAction = role === 'teacher' && {
    icon: 'plus',
    label: t('liveClasses.form.newTitle'),
    onPress: () => router.push(`/class-form?batchId=${batch.id}`),
  };
  const nextWeekAction = {
    label: t('liveClasses.schedule.seeNextWeek'),
    variant: 'secondary',
    onPress: () => setSelectedDate(addLocalDays(weekDates[0], 7)),
  };
  const emptyState = (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(weekQuery.data?.length > 0 ? 'liveClasses.schedule.noMoreTitle' : 'liveClasses.schedule.emptyTitle')}
      message={t(scheduleAction ? 'liveClasses.schedule.emptyTeacherMessage' : 'liveClasses.schedule.emptyMessage')}
      action={scheduleAction || nextWeekAction}
    />
  );

  return (
    <FloatingActionArea action={listedDates.length > 0 ? scheduleAction : null}>
      <QueryList
        query={listQuery}
        variant="cards"
        renderItem={(session) => (
          <ClassCard
            session={session}
            batch={batch}
            byline={formatAuthorName(session.teacherName)}
            now={now}
            onManage={setManagedSession}
          />
        )}
        getSectionTitle={({ startAt }) =>
          getInstituteDate(startAt) === today ? t('dates.today') : formatWeekdayDate(startAt)
        }
        header={header}
        footer={role === 'student' ? <AttendanceLink batchId={batch.id} /> : null}
        emptyState={emptyState}
      />
      <ClassMenu session={managedSession} onClose={() => setManagedSession(null)} />
    </FloatingActionArea>
  );
}
