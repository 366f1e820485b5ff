import { Avatar, Icon, ListRow, Row, Text } from '../../../components/index.js';
import { formatDateTime } from '../../../utils/formatDate.js';
import { AssignmentStatusPill, formatGrade, LatePill } from '../AssignmentParts.js';

export function SubmissionRow({ submission, hasAssignmentTitle = false, onPress }) {
  const { studentName, assignmentTitle, submittedAt, status } = submission;
  const trailing = (
    <Row gap="xs">
      {status === 'returned' ? <AssignmentStatusPill status={status} /> : <LatePill submission={submission} />}
      {status === 'graded' ? <Text variant="bodyStrong">{formatGrade(submission)}</Text> : null}
      {onPress ? <Icon name="chevron-right" color="textSecondary" /> : null}
    </Row>
  );

  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={[hasAssignmentTitle && assignmentTitle, formatDateTime(submittedAt)].filter(Boolean).join('\n')}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
