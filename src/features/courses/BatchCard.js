import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, IconTile, Row, Text, Touchable } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { i18n } from '../../services/i18n.js';
import { countDaysUntil, formatShortDate } from '../../utils/formatDate.js';
import { getStableTone } from '../../utils/tones.js';

export function formatBatchSize({ teacherIds, studentCount }) {
  return `${i18n.t('courses.teacherCount', { count: teacherIds.length })} · ${i18n.t('courses.studentCount', { count: studentCount })}`;
}

export function formatBatchStart({ startDate }) {
  return i18n.t(countDaysUntil(startDate) < 0 ? 'courses.startedOn' : 'courses.startsOn', {
    date: formatShortDate(startDate),
  });
}

function DetailLine({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

/** Opens the batch when tapped. `children` render below a divider. */
export function BatchCard({ batch, badge, children }) {
  const { t } = useTranslation();
  const teacherNames = batch.teacherIds.map((teacherId) => batch.teacherNames[teacherId]).join(', ');
  const studentCountText = batch.studentCount > 0 && t('courses.studentCount', { count: batch.studentCount });

  return (
    <Card>
      <Touchable onPress={() => router.push(`/batches/${batch.id}`)} style={styles.summary}>
        <Row gap="md">
          <IconTile icon="school-outline" tone={getStableTone(batch.courseTitle)} />
          <Column isFlexible>
            <Text variant="heading">{batch.name}</Text>
            <Text variant="caption" color="textSecondary">
              {batch.courseTitle}
            </Text>
          </Column>
          {badge ?? <Icon name="chevron-right" color="textSecondary" />}
        </Row>
        <Column gap="xs">
          <DetailLine icon="human-male-board" text={teacherNames || t('courses.noTeachers')} />
          <DetailLine
            icon="calendar-blank-outline"
            text={[formatBatchStart(batch), studentCountText].filter(Boolean).join(' · ')}
          />
        </Column>
      </Touchable>
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
