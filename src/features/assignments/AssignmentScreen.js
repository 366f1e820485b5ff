import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { joinIds } from '../../../functions/domain/ids.js';
import { DetailSkeleton, QueryView, Screen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { combineQueries } from '../../hooks/queries.js';
import { useBatch } from '../courses/queries.js';
import { useAssignment, useSubmission } from './queries.js';
import { StaffAssignment } from './staff/StaffAssignment.js';
import { StudentAssignment } from './student/StudentAssignment.js';

export function AssignmentScreen() {
  const { t } = useTranslation();
  const { assignmentId } = useLocalSearchParams();
  const user = useUser();
  const isStudent = user.role === 'student';
  const assignmentQuery = useAssignment(assignmentId);
  const submissionQuery = useSubmission(isStudent && joinIds(assignmentId, user.id));
  const assignment = assignmentQuery.data;
  const batch = useBatch(assignment?.batchId).data;
  const headerProps = {
    title: t('assignments.assignment'),
    subtitle: [batch?.name, batch?.teacherNames[assignment.authorId]].filter(Boolean).join(' · '),
  };

  if (assignment && !isStudent) {
    return <StaffAssignment assignment={assignment} batch={batch} headerProps={headerProps} />;
  }
  if (assignment && submissionQuery.data !== undefined) {
    const submission = submissionQuery.data;
    return (
      <StudentAssignment
        key={submission?.version}
        assignment={assignment}
        submission={submission}
        headerProps={headerProps}
      />
    );
  }
  return (
    <Screen {...headerProps}>
      <QueryView
        query={assignment === null ? assignmentQuery : combineQueries({ assignmentQuery, submissionQuery })}
        skeleton={<DetailSkeleton />}
      />
    </Screen>
  );
}
