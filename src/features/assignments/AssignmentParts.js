import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, IconTile, Pill, Row, Text } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { i18n } from '../../services/i18n.js';
import { formatDateTime } from '../../utils/formatDate.js';
import { formatScore } from '../../utils/formatNumber.js';
import { QuestionSheetRow } from './QuestionSheetRow.js';

export const ASSIGNMENT_ICON = 'file-document-edit-outline';

const STATUS_APPEARANCES = {
  pending: { tone: 'accent', icon: 'pencil-outline' },
  overdue: { tone: 'danger', icon: 'clock-alert-outline' },
  submitted: { tone: 'info', icon: 'check' },
  returned: { tone: 'warning', icon: 'undo-variant' },
  graded: { tone: 'success', icon: 'check-all' },
};

/** "Chemistry · 20 marks" */
export function formatSubjectAndMarks({ subject, maxMarks }) {
  return `${subject} · ${i18n.t('assignments.markCount', { count: maxMarks })}`;
}

/** "17.5 / 20" */
export function formatGrade({ marks, maxMarks }) {
  return formatScore({ score: marks, maxScore: maxMarks });
}

export function AssignmentStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`assignments.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function LatePill({ submission }) {
  const { t } = useTranslation();
  return submission?.late ? <Pill label={t('assignments.late')} tone="danger" /> : null;
}

/** The pills of a student's own work. */
export function WorkPills({ status, submission }) {
  return (
    <>
      <LatePill submission={submission} />
      <AssignmentStatusPill status={status} />
    </>
  );
}

/** The due date, with `children` at the other end of the row. */
function DueDateRow({ dueAt, children }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" canWrap>
      <Row gap="xs">
        <Icon name="calendar-blank-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('assignments.dueOn', { date: formatDateTime(dueAt) })}
        </Text>
      </Row>
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

/** A list card that opens the assignment. `pills` render beside the due date. */
export function AssignmentCard({ assignment, batchName, trailing, pills, children }) {
  return (
    <Card onPress={() => router.push(`/assignment/${assignment.id}`)}>
      <Row gap="md">
        <IconTile icon={ASSIGNMENT_ICON} tone="info" />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {assignment.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {[formatSubjectAndMarks(assignment), batchName].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
      <DueDateRow dueAt={assignment.dueAt}>{pills}</DueDateRow>
    </Card>
  );
}

/** The title, due date, instructions and attachments on an assignment's own screen. */
export function AssignmentDetails({ assignment, pills }) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {assignment.title}
        </Text>
        <Text color="textSecondary">{formatSubjectAndMarks(assignment)}</Text>
      </Column>
      <DueDateRow dueAt={assignment.dueAt}>{pills}</DueDateRow>
      {assignment.instructions ? (
        <>
          <Divider />
          <Text selectable>{assignment.instructions}</Text>
        </>
      ) : null}
      {assignment.attachments.length > 0 ? (
        <Column style={styles.lastRow}>
          <Divider />
          <QuestionSheetRow paths={assignment.attachments} />
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row has its own vertical padding, which replaces the card's.
  lastRow: { marginBottom: -spacing.md },
});
