import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar, Row, Skeleton, SkeletonBlock, Text } from '../../../components/index.js';

/** Renders nothing if `countsQuery` fails, because the counts are supplementary. */
export function SubmissionProgress({ countsQuery, studentCount = 0 }) {
  const { t } = useTranslation();

  if (countsQuery.error) {
    return null;
  }
  if (countsQuery.isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={16} />
      </Skeleton>
    );
  }

  const { submittedCount } = countsQuery.data;
  // A student who has left the batch still has a submission.
  const totalCount = Math.max(studentCount, submittedCount);
  return (
    <Row gap="md">
      <ProgressBar
        progress={submittedCount / totalCount}
        label={t('assignments.status.submitted')}
        color="success"
        style={styles.bar}
      />
      <Text variant="captionStrong">{t('assignments.submittedCount', { submittedCount, totalCount })}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
