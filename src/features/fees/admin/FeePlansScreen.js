import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../../functions/domain/money.js';
import { EmptyState, ListRow, QueryList, Screen } from '../../../components/index.js';
import { useMyBatches } from '../../courses/queries.js';

export function FeePlansScreen() {
  const { t } = useTranslation();
  const batchesQuery = useMyBatches();

  function renderBatch({ id, name, feeAmount, currency, instalmentDueDates = [] }) {
    const planText = t('fees.plan.instalmentCount', { count: instalmentDueDates.length + 1 });
    return (
      <ListRow
        icon={instalmentDueDates.length > 0 ? 'calendar-multiple' : 'cash'}
        title={name}
        subtitle={`${formatAmount(feeAmount, currency)} · ${planText}`}
        onPress={() => router.push(`/fee-plans/${id}`)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="calendar-multiple"
      title={t('courses.noBatchesTitle')}
      message={t('fees.plan.emptyMessage')}
      action={{ label: t('courses.catalog'), onPress: () => router.push('/catalog') }}
    />
  );

  return (
    <Screen title={t('fees.plan.listTitle')} subtitle={t('courses.feePlanHint')}>
      <QueryList query={batchesQuery} renderItem={renderBatch} emptyState={emptyState} />
    </Screen>
  );
}
