import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListRow, QueryList, Screen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { formatLongDate } from '../../utils/formatDate.js';
import { useBatch, useBatchStudents } from './queries.js';

export function BatchStudentsScreen() {
  const { t } = useTranslation();
  const { batchId } = useLocalSearchParams();
  const isAdmin = useUser().role === 'admin';

  function renderEnrolment({ studentId, studentName, createdAt }) {
    return (
      <ListRow
        leading={<Avatar name={studentName} />}
        title={studentName}
        subtitle={t('courses.joinedOn', { date: formatLongDate(createdAt) })}
        onPress={isAdmin ? () => router.push(`/person/${studentId}`) : undefined}
      />
    );
  }

  return (
    <Screen title={t('courses.students')} subtitle={useBatch(batchId).data?.name}>
      <QueryList
        query={useBatchStudents(batchId)}
        renderItem={renderEnrolment}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('courses.noStudentsTitle')}
            message={t('courses.noStudentsMessage')}
          />
        }
      />
    </Screen>
  );
}
