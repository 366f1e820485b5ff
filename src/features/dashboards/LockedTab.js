import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ScrollBody, Text } from '../../components/index.js';
import { formatBatchStart } from '../courses/BatchCard.js';
import { useCourse } from '../courses/queries.js';

export function LockedTab({ batch, tabKey, lockReason }) {
  const { t } = useTranslation();
  const description = useCourse(batch.courseId).data?.description;
  const feesAction = { label: t('dashboards.viewFees'), onPress: () => router.push('/fees') };

  return (
    <ScrollBody>
      <EmptyState
        icon="lock-outline"
        title={t(`dashboards.locked.${lockReason}.title`)}
        message={t(
          lockReason === 'unpaid' ? `dashboards.tabSummaries.${tabKey}` : `dashboards.locked.${lockReason}.message`,
        )}
        action={lockReason === 'suspended' ? feesAction : null}
      />
      <Card gap="sm">
        <Text variant="heading">{batch.courseTitle}</Text>
        {description ? <Text color="textSecondary">{description}</Text> : null}
        <Text variant="captionStrong" color="accent">
          {[formatBatchStart(batch), ...Object.values(batch.teacherNames)].join(' · ')}
        </Text>
      </Card>
    </ScrollBody>
  );
}
