import { useTranslation } from 'react-i18next';
import { Column, Divider, HeroCard, Icon, Pill, Row, Text } from '../../../components/index.js';
import { formatDateTime } from '../../../utils/formatDate.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { useBatch } from '../../courses/queries.js';
import { formatGrade } from '../AssignmentParts.js';

/** The teacher's marks and feedback on a graded submission, or the reason for a returned one. */
export function FeedbackCard({ submission }) {
  const { t } = useTranslation();
  const { batchId, status, marks, maxMarks, feedback, gradedById, gradedAt } = submission;
  const teacherName = useBatch(batchId).data?.teacherNames[gradedById];

  return (
    <HeroCard>
      {status === 'graded' ? (
        <Row justify="space-between">
          <Column isFlexible>
            <Text variant="caption" color="onHeroSecondary">
              {t('assignments.yourMarks')}
            </Text>
            <Text variant="display" color="onHero">
              {formatGrade(submission)}
            </Text>
          </Column>
          <Pill label={formatPercent(marks / maxMarks)} tone="primary" />
        </Row>
      ) : (
        <Row>
          <Icon name="undo-variant" color="primary" />
          <Text variant="title" color="onHero">
            {t('assignments.redoTitle')}
          </Text>
        </Row>
      )}
      <Divider color="heroDivider" />
      {feedback ? (
        <Text variant="bodyLarge" color="onHero" selectable>
          {feedback}
        </Text>
      ) : null}
      <Text variant="caption" color="onHeroSecondary">
        {[teacherName, formatDateTime(gradedAt)].filter(Boolean).join(' · ')}
      </Text>
    </HeroCard>
  );
}
