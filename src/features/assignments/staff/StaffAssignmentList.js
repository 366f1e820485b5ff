import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, FloatingActionArea, Pill, QueryList } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { ASSIGNMENT_ICON, AssignmentCard } from '../AssignmentParts.js';
import { useAssignments } from '../queries.js';
import { useSubmissionCounts } from './queries.js';
import { SubmissionProgress } from './SubmissionProgress.js';

function StaffAssignmentCard({ assignment, studentCount }) {
  const { t } = useTranslation();
  const countsQuery = useSubmissionCounts(assignment);
  const waitingCount = countsQuery.data?.waitingCount;

  return (
    <AssignmentCard
      assignment={assignment}
      pills={waitingCount > 0 ? <Pill label={t('assignments.waitingCount', { waitingCount })} tone="accent" /> : null}
    >
      <SubmissionProgress countsQuery={countsQuery} studentCount={studentCount} />
    </AssignmentCard>
  );
}

export function StaffAssignmentList({ batch }) {
  const { t } = useTranslation();
  const isTeacher = useUser().role === 'teacher';
  const assignmentsQuery = useAssignments([batch]);
  const createAction = isTeacher && {
    icon: 'plus',
    label: t('assignments.newAssignment'),
    onPress: () => router.push(`/assignment-form?batchId=${batch.id}`),
  };

  return (
    <FloatingActionArea action={assignmentsQuery.data?.length ? createAction : null}>
      <QueryList
        query={assignmentsQuery}
        variant="cards"
        renderItem={(assignment) => <StaffAssignmentCard assignment={assignment} studentCount={batch.studentCount} />}
        emptyState={
          <EmptyState
            icon={ASSIGNMENT_ICON}
            title={t('assignments.empty.all.title')}
            message={t(isTeacher ? 'assignments.firstAssignmentMessage' : 'assignments.empty.all.message')}
            action={createAction}
          />
        }
      />
    </FloatingActionArea>
  );
}
