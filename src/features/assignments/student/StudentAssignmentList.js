import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAssignmentStatus } from '../../../../functions/domain/assignments.js';
import { EmptyState, FilterPills, QueryList, Text, TextLink } from '../../../components/index.js';
import { mapQuery } from '../../../hooks/queries.js';
import { useNow } from '../../../hooks/useNow.js';
import { ASSIGNMENT_ICON, AssignmentCard, formatGrade, WorkPills } from '../AssignmentParts.js';
import { useStudentAssignments } from './queries.js';

const STATUSES_BY_FILTER = {
  pending: ['pending', 'overdue', 'returned'],
  submitted: ['submitted'],
  graded: ['graded'],
};

/** A filter that leaves few rows would load every page by itself, so a filtered query does not page on scroll. */
function filterQuery(query, filter, now) {
  const matchesFilter = (assignment) =>
    STATUSES_BY_FILTER[filter].includes(getAssignmentStatus(assignment, assignment.submission, now));
  return { ...mapQuery(query, (assignments) => assignments.filter(matchesFilter)), loadMore: undefined };
}

export function StudentAssignmentList({ batches }) {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState(null);
  const query = useStudentAssignments(batches);

  function renderAssignment({ submission, ...assignment }) {
    const status = getAssignmentStatus(assignment, submission, now);
    return (
      <AssignmentCard
        assignment={assignment}
        batchName={batches.length > 1 && batches.find(({ id }) => id === assignment.batchId).name}
        trailing={status === 'graded' ? <Text variant="heading">{formatGrade(submission)}</Text> : null}
        pills={<WorkPills status={status} submission={submission} />}
      />
    );
  }

  const filterOptions = [
    { value: null, label: t('common.all') },
    ...Object.keys(STATUSES_BY_FILTER).map((value) => ({ value, label: t(`assignments.status.${value}`) })),
  ];
  const emptyKey = `assignments.empty.${filter ?? 'all'}`;
  const browseAction = { label: t('assignments.seeCourses'), onPress: () => router.dismissTo('/courses') };

  return (
    <QueryList
      query={filter ? filterQuery(query, filter, now) : query}
      variant="cards"
      header={
        query.data?.length === 0 ? null : <FilterPills options={filterOptions} value={filter} onChange={setFilter} />
      }
      footer={filter && query.hasMore ? <TextLink label={t('assignments.showOlder')} onPress={query.loadMore} /> : null}
      renderItem={renderAssignment}
      emptyState={
        <EmptyState
          icon={ASSIGNMENT_ICON}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
          action={batches.length === 0 ? browseAction : null}
        />
      }
    />
  );
}
