import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  FilterPills,
  QueryList,
  QueryView,
  RowsSkeleton,
  Screen,
  Text,
} from '../../../components/index.js';
import { formatShortDate } from '../../../utils/formatDate.js';
import { useLiveSession } from '../queries.js';
import { AttendanceRow } from './AttendanceRow.js';
import { useSessionAttendance } from './queries.js';

function renderRecord(record) {
  const avatar = <Avatar name={record.studentName} />;
  return <AttendanceRow record={record} title={record.studentName} leading={avatar} trailing={null} />;
}

function AttendanceList({ session }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('present');
  const { presentCount = 0, studentCount = 0 } = session;
  const options = [
    { value: 'present', label: `${t('liveClasses.attendance.states.present')} · ${presentCount}` },
    { value: 'absent', label: `${t('liveClasses.attendance.states.absent')} · ${studentCount - presentCount}` },
  ];

  return (
    <QueryList
      query={useSessionAttendance(session, filter === 'present')}
      renderItem={renderRecord}
      header={
        <>
          <FilterPills options={options} value={filter} onChange={setFilter} />
          <Text variant="caption" color="textSecondary">
            {t('liveClasses.attendance.rule')}
          </Text>
        </>
      }
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t(`liveClasses.attendance.nobody.${filter}`)}
          message={session.status === 'ended' ? null : t('liveClasses.attendance.emptyMessage')}
        />
      }
    />
  );
}

export function ClassAttendanceScreen() {
  const { t } = useTranslation();
  const sessionQuery = useLiveSession(useLocalSearchParams().sessionId);
  const session = sessionQuery.data;

  return (
    <Screen
      title={t('liveClasses.attendance.title')}
      subtitle={session && `${formatShortDate(session.startAt)} · ${session.title}`}
    >
      <QueryView query={sessionQuery} skeleton={<RowsSkeleton />}>
        {() => <AttendanceList session={session} />}
      </QueryView>
    </Screen>
  );
}
