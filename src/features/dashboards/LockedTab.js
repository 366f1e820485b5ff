import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, Divider, EmptyState, Notice, Row, ScrollBody, Text } from '../../components/index.js';
import { formatBatchStart } from '../courses/BatchCard.js';
import { useCourse } from '../courses/queries.js';
import { BatchBenefits } from './BatchBenefits.js';

function CourseCard({ batch }) {
  const { t } = useTranslation();
  const description = useCourse(batch.courseId).data?.description;

  return (
    <Card>
      <Column>
        <Text variant="title">{batch.courseTitle}</Text>
        <Text variant="captionStrong" color="accent">
          {formatBatchStart(batch)}
        </Text>
      </Column>
      {description ? <Text color="textSecondary">{description}</Text> : null}
      <Divider />
      <Text variant="captionStrong" color="textSecondary">
        {t(batch.teacherIds.length > 0 ? 'courses.teachers' : 'courses.noTeachers')}
      </Text>
      <Row gap="md" canWrap>
        {Object.entries(batch.teacherNames).map(([teacherId, name]) => (
          <Row key={teacherId} style={styles.teacher}>
            <Avatar name={name} size={32} />
            <Text variant="bodyStrong">{name}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

export function LockedTab({ batch, lockReason }) {
  const { t } = useTranslation();
  const title = t(`dashboards.locked.${lockReason}.title`);
  const message = t(`dashboards.locked.${lockReason}.message`);
  const feesAction = { label: t('dashboards.viewFees'), onPress: () => router.push('/fees') };

  if (lockReason === 'unpaid') {
    return (
      <ScrollBody>
        <Notice tone="accent" icon="lock-outline" title={title} message={message} />
        <CourseCard batch={batch} />
        <BatchBenefits />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <EmptyState
        icon="lock-outline"
        title={title}
        message={message}
        action={lockReason === 'suspended' ? feesAction : null}
      />
      <CourseCard batch={batch} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  teacher: { maxWidth: '100%' },
});
