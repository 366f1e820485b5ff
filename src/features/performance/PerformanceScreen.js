import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listResults } from '../../../functions/domain/performance.js';
import {
  EmptyState,
  HeaderButton,
  OptionSheet,
  QueryView,
  Screen,
  ScrollBody,
  StatsSkeleton,
} from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery } from '../../hooks/queries.js';
import { useMyBatches } from '../courses/queries.js';
import { RankHistoryCard, RecentResults, RevisionRows, ScoresCard, SummaryStats } from './performanceCards.js';
import { useStudentSummary } from './queries.js';

function NoResults({ batch }) {
  const { t } = useTranslation();
  const action = batch
    ? { label: t('performance.seeTests'), onPress: () => router.push(`/batches/${batch.id}?tab=tests`) }
    : { label: t('performance.seeCourses'), onPress: () => router.navigate('/courses') };
  return (
    <EmptyState
      icon="chart-line"
      title={t('performance.emptyTitle')}
      message={t('performance.emptyMessage')}
      action={action}
    />
  );
}

function PerformanceBody({ batch, summary, onRefresh }) {
  const results = listResults(summary);
  return (
    <ScrollBody onRefresh={onRefresh}>
      {results.length > 0 ? (
        <>
          <SummaryStats summary={summary} results={results} />
          <ScoresCard results={results} />
          <RankHistoryCard results={results} />
          <RevisionRows results={results} />
          <RecentResults batchId={batch.id} results={results} />
        </>
      ) : (
        <NoResults batch={batch} />
      )}
    </ScrollBody>
  );
}

export function PerformanceScreen() {
  const { t } = useTranslation();
  const batchesQuery = useMyBatches();
  const [selectedBatchId, setSelectedBatchId] = useState(null);
  const [isBatchSheetOpen, setIsBatchSheetOpen] = useState(false);
  const batches = batchesQuery.data ?? [];
  const batch = batches.find(({ id }) => id === selectedBatchId) ?? batches[0];
  const summaryQuery = useStudentSummary(batch?.id, useUser().id);
  // A student without a batch, or without a summary yet, has an empty one.
  const query = batch ? mapQuery(summaryQuery, (summary) => summary ?? {}) : mapQuery(batchesQuery, () => ({}));

  return (
    <Screen
      title={t('navigation.performance')}
      subtitle={batch?.name}
      actions={
        batches.length > 1 && (
          <HeaderButton
            icon="swap-horizontal"
            label={t('performance.switchBatch')}
            onPress={() => setIsBatchSheetOpen(true)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<StatsSkeleton />}>
        {(summary) => <PerformanceBody batch={batch} summary={summary} onRefresh={query.retry} />}
      </QueryView>
      <OptionSheet
        isOpen={isBatchSheetOpen}
        onClose={() => setIsBatchSheetOpen(false)}
        title={t('performance.switchBatch')}
        options={batches.map(({ id, name }) => ({ value: id, label: name }))}
        value={batch?.id}
        onChange={setSelectedBatchId}
      />
    </Screen>
  );
}
