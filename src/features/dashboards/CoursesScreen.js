import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Pill, QueryList, Row, Screen, TextLink } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { combineQueries, mapQuery } from '../../hooks/queries.js';
import { BatchCard } from '../courses/BatchCard.js';
import { BatchFee } from '../courses/BatchFee.js';
import { ENROLMENT_TONES } from '../courses/enrolmentTones.js';
import { useEnrolments, useOpenBatches } from '../courses/queries.js';
import { EnrolButton } from '../fees/dashboardParts.js';

const SHORTCUT_ICONS = { schedule: 'calendar-clock-outline', material: 'book-open-outline', tests: 'timer-outline' };

/** The student's own batches, then the open batches that they have not joined. */
function useCourseRows() {
  const openBatchesQuery = useOpenBatches();
  const query = combineQueries({ enrolments: useEnrolments(useUser().id), openBatches: openBatchesQuery });

  const rowsQuery = mapQuery(query, ({ enrolments, openBatches }) => [
    ...enrolments.map(({ batch, status }) => ({ id: batch.id, batch, status })),
    ...openBatches
      .filter((batch) => !enrolments.some(({ batchId }) => batchId === batch.id))
      .map((batch) => ({ id: batch.id, batch, status: null })),
  ]);
  return { ...rowsQuery, loadMore: openBatchesQuery.loadMore };
}

function BatchShortcuts({ batch }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" canWrap style={styles.shortcuts}>
      {Object.entries(SHORTCUT_ICONS).map(([tabKey, icon]) => (
        <TextLink
          key={tabKey}
          icon={icon}
          label={t(`dashboards.batchTabs.${tabKey}`)}
          onPress={() => router.push(`/batches/${batch.id}?tab=${tabKey}`)}
        />
      ))}
    </Row>
  );
}

function CourseCard({ batch, status }) {
  const { t } = useTranslation();
  const badge = status ? (
    <Pill label={t(`dashboards.enrolmentStatus.${status}`)} tone={ENROLMENT_TONES[status]} />
  ) : null;

  if (status === 'suspended') {
    return <BatchCard batch={batch} badge={badge} />;
  }
  return (
    <BatchCard batch={batch} badge={badge}>
      {status === 'active' ? (
        <BatchShortcuts batch={batch} />
      ) : (
        <BatchFee batch={batch}>
          <EnrolButton key={batch.id} batch={batch} isCompact />
        </BatchFee>
      )}
    </BatchCard>
  );
}

export function CoursesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.courses')} subtitle={t('dashboards.coursesHint')}>
      <QueryList
        variant="cards"
        query={useCourseRows()}
        getSectionTitle={({ status }) => t(status ? 'dashboards.yourBatches' : 'dashboards.openBatches')}
        renderItem={({ batch, status }) => <CourseCard batch={batch} status={status} />}
        emptyState={
          <EmptyState
            icon="school-outline"
            title={t('dashboards.noOpenBatchesTitle')}
            message={t('dashboards.noOpenBatchesMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginTop: -8, marginBottom: -12 },
});
