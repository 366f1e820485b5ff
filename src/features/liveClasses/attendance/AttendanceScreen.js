import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { getMonthStart } from '../../../../functions/domain/calendar.js';
import {
  Notice,
  QueryView,
  RowGroup,
  RowsSkeleton,
  Screen,
  ScrollBody,
  Section,
  StatCard,
  StatRow,
} from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { formatWeekdayDate, getInstituteDate } from '../../../utils/formatDate.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { useBatch } from '../../courses/queries.js';
import { AttendanceRow } from './AttendanceRow.js';
import { MonthCalendar } from './MonthCalendar.js';
import { useMonthAttendance } from './queries.js';

function MonthTotals({ records }) {
  const { t } = useTranslation();
  const hasRecords = records.length > 0;
  const presentCount = records.filter(({ isPresent }) => isPresent).length;

  return (
    <StatRow>
      <StatCard
        label={t('liveClasses.attendance.title')}
        value={hasRecords ? formatPercent(presentCount / records.length) : '–'}
      />
      <StatCard label={t('liveClasses.attendance.attended')} value={hasRecords ? presentCount : '–'} />
      <StatCard label={t('liveClasses.attendance.missed')} value={hasRecords ? records.length - presentCount : '–'} />
    </StatRow>
  );
}

function DayRecords({ date, records }) {
  const canOpenClass = useUser().role === 'student';
  return (
    <Section title={formatWeekdayDate(date)}>
      <RowGroup>
        {records.map((record) => (
          <AttendanceRow
            key={record.id}
            record={record}
            title={record.sessionTitle}
            onPress={canOpenClass ? () => router.push(`/live/${record.sessionId}`) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function AttendanceScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { studentId = user.id, batchId } = useLocalSearchParams();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(getInstituteDate()));
  const [pickedDate, setPickedDate] = useState(null);
  const recordsQuery = useMonthAttendance({ studentId, batchId, monthStart });
  const batchName = useBatch(batchId).data?.name;

  const records = recordsQuery.data ?? [];
  const recordsByDate = groupByKey(records, ({ startAt }) => getInstituteDate(startAt));
  const selectedDate = recordsByDate.has(pickedDate) ? pickedDate : [...recordsByDate.keys()].at(-1);
  const studentName = studentId === user.id ? null : records[0]?.studentName;

  return (
    <Screen title={t('liveClasses.attendance.title')} subtitle={[studentName, batchName].filter(Boolean).join(' · ')}>
      <ScrollBody onRefresh={recordsQuery.retry}>
        <MonthTotals records={records} />
        <MonthCalendar
          monthStart={monthStart}
          recordsByDate={recordsByDate}
          selectedDate={selectedDate}
          onSelectDate={setPickedDate}
          onChangeMonth={setMonthStart}
        />
        <QueryView query={recordsQuery} skeleton={<RowsSkeleton count={2} />} isInline>
          {() =>
            selectedDate ? (
              <DayRecords date={selectedDate} records={recordsByDate.get(selectedDate)} />
            ) : (
              <Notice
                icon="calendar-blank-outline"
                title={t('liveClasses.attendance.emptyTitle')}
                message={t('liveClasses.attendance.emptyMessage')}
              />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
