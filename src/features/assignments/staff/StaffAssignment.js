import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, FilterPills, ListRow, Notice, QueryList, Screen, Section } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { AssignmentDetails } from '../AssignmentParts.js';
import { AssignmentMenu } from './AssignmentMenu.js';
import { useAssignmentSubmissions, useMissingStudents, useSubmissionCounts } from './queries.js';
import { SubmissionProgress } from './SubmissionProgress.js';
import { SubmissionRow } from './SubmissionRow.js';

const STATUSES_BY_GROUP = { waiting: ['submitted'], checked: ['graded', 'returned'], missing: null };

export function StaffAssignment({ assignment, batch, headerProps }) {
  const { t } = useTranslation();
  const user = useUser();
  const isTeacher = user.role === 'teacher';
  const [group, setGroup] = useState('waiting');
  const isMissingGroup = group === 'missing';
  const countsQuery = useSubmissionCounts(assignment);
  const submissionsQuery = useAssignmentSubmissions(assignment, STATUSES_BY_GROUP[group]);
  const missingStudentsQuery = useMissingStudents(isMissingGroup ? assignment : null);
  const firstWaitingSubmission = isTeacher && group === 'waiting' ? submissionsQuery.data?.[0] : null;

  function openSubmission({ id }) {
    router.push(`/grading/${id}?scope=assignment`);
  }

  function renderSubmission(submission) {
    return <SubmissionRow submission={submission} onPress={isTeacher ? () => openSubmission(submission) : undefined} />;
  }

  function renderMissingStudent({ studentName, createdAt }) {
    const subtitle = createdAt > assignment.dueAt ? t('assignments.joinedAfterDue') : null;
    return <ListRow leading={<Avatar name={studentName} />} title={studentName} subtitle={subtitle} />;
  }

  const groupOptions = Object.keys(STATUSES_BY_GROUP).map((value) => ({
    value,
    label: t(`assignments.groups.${value}.label`),
  }));
  const header = (
    <>
      <AssignmentDetails assignment={assignment} />
      <Section title={t('courses.students')}>
        <SubmissionProgress countsQuery={countsQuery} studentCount={batch?.studentCount} />
        <FilterPills options={groupOptions} value={group} onChange={setGroup} />
      </Section>
    </>
  );

  return (
    <Screen
      {...headerProps}
      actions={isTeacher && user.id === assignment.authorId ? <AssignmentMenu assignment={assignment} /> : null}
      footer={
        firstWaitingSubmission && (
          <Button label={t('assignments.startGrading')} onPress={() => openSubmission(firstWaitingSubmission)} />
        )
      }
    >
      <QueryList
        query={isMissingGroup ? missingStudentsQuery : submissionsQuery}
        renderItem={isMissingGroup ? renderMissingStudent : renderSubmission}
        header={header}
        emptyState={<Notice tone="neutral" message={t(`assignments.groups.${group}.empty`)} />}
      />
    </Screen>
  );
}
