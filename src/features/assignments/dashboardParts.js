import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getAssignmentStatus } from '../../../functions/domain/assignments.js';
import { MINUTE_MS } from '../../../functions/domain/durations.js';
import { ActionTile, ListRow, Pill } from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import { countDaysUntil, formatDeadline, formatDuration } from '../../utils/formatDate.js';
import { ASSIGNMENT_ICON, AssignmentStatusPill, formatSubjectAndMarks } from './AssignmentParts.js';
import { useGradingSummary } from './staff/queries.js';

export { usePendingAssignments } from './student/queries.js';

export function GradingQueueTile({ batches }) {
  const { t } = useTranslation();
  const now = useNow();
  const summary = useGradingSummary(batches).data;
  const waitingTimeMs = summary?.oldestItem && Math.max(now - summary.oldestItem.submittedAt, MINUTE_MS);
  const subtitle = waitingTimeMs
    ? t('assignments.longestWait', { duration: formatDuration(waitingTimeMs) })
    : t(summary ? 'assignments.allGraded' : 'assignments.oldestFirst');

  return (
    <ActionTile
      icon="clipboard-check-outline"
      gradient="yellow"
      title={t('assignments.gradingQueue')}
      subtitle={subtitle}
      count={summary?.itemCount}
      onPress={() => router.push('/grading')}
    />
  );
}

export function PendingAssignmentRow({ assignment }) {
  const { t } = useTranslation();
  const status = getAssignmentStatus(assignment, assignment.submission, useNow());
  const deadlinePill = (
    <Pill
      label={t('assignments.dueBy', { deadline: formatDeadline(assignment.dueAt) })}
      tone={countDaysUntil(assignment.dueAt) === 0 ? 'danger' : 'neutral'}
    />
  );

  return (
    <ListRow
      icon={ASSIGNMENT_ICON}
      tone="info"
      title={assignment.title}
      subtitle={formatSubjectAndMarks(assignment)}
      trailing={status === 'pending' ? deadlinePill : <AssignmentStatusPill status={status} />}
      onPress={() => router.push(`/assignment/${assignment.id}`)}
    />
  );
}
