import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, MenuSheet, QueryView, RowGroup, RowsSkeleton, Section } from '../../components/index.js';
import { combineQueries } from '../../hooks/queries.js';
import { PendingAssignmentRow, usePendingAssignments } from '../assignments/dashboardParts.js';
import { PendingTestRow, usePendingTests } from '../exams/dashboardParts.js';

function ToDoRows({ tests, assignments }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {tests.map((test) => (
        <PendingTestRow key={test.id} test={test} />
      ))}
      {assignments.map((assignment) => (
        <PendingAssignmentRow key={assignment.id} assignment={assignment} />
      ))}
      {tests.length + assignments.length === 0 ? (
        <ListRow
          icon="check-all"
          tone="success"
          title={t('dashboards.nothingToDo')}
          subtitle={t('dashboards.nothingToDoHint')}
        />
      ) : null}
    </RowGroup>
  );
}

export function ToDoSection({ batchesQuery }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const batches = batchesQuery.data;
  const toDoQuery = combineQueries({
    batches: batchesQuery,
    tests: usePendingTests(batches),
    assignments: usePendingAssignments(batches),
  });

  const menuItems = [
    ...(batches ?? []).map(({ id, name }) => ({
      icon: 'timer-outline',
      title: t('dashboards.testsOf', { name }),
      onPress: () => router.push(`/batches/${id}?tab=tests`),
    })),
    {
      icon: 'file-document-edit-outline',
      title: t('navigation.assignments'),
      onPress: () => router.push('/assignments'),
    },
  ];

  return (
    <Section title={t('dashboards.toDo')} action={{ label: t('common.seeAll'), onPress: () => setIsMenuOpen(true) }}>
      <QueryView query={toDoQuery} skeleton={<RowsSkeleton count={2} />} isInline>
        {({ tests, assignments }) => <ToDoRows tests={tests} assignments={assignments} />}
      </QueryView>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('common.seeAll')}
        items={menuItems}
      />
    </Section>
  );
}
