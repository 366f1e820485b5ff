import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListRow, MenuSheet, QueryList, Screen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { formatLongDate } from '../../utils/formatDate.js';
import { useBatch, useBatchStudents } from './queries.js';

export function BatchStudentsScreen() {
  const { t } = useTranslation();
  const { batchId } = useLocalSearchParams();
  const isAdmin = useUser().role === 'admin';
  const batch = useBatch(batchId).data;
  const studentsQuery = useBatchStudents(batchId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const addAction =
    isAdmin && batch?.active
      ? { label: t('courses.addStudents'), icon: 'plus', onPress: () => setIsMenuOpen(true) }
      : null;
  const menuItems = [
    {
      icon: 'table-account',
      title: t('roster.title'),
      subtitle: t('roster.subtitle'),
      onPress: () => router.push(`/roster-import?batchId=${batchId}`),
    },
    {
      icon: 'account-plus-outline',
      title: t('people.add'),
      subtitle: t('roster.person.subtitle'),
      onPress: () => router.push(`/add-person?batchId=${batchId}`),
    },
  ];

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
    <Screen
      title={t('courses.students')}
      subtitle={batch?.name}
      floatingAction={studentsQuery.data?.length ? addAction : null}
    >
      <QueryList
        query={studentsQuery}
        renderItem={renderEnrolment}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('courses.noStudentsTitle')}
            message={t('courses.noStudentsMessage')}
            action={addAction}
          />
        }
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('courses.addStudents')}
        items={menuItems}
      />
    </Screen>
  );
}
