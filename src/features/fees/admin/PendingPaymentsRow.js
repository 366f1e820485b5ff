import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CountBadge, ListRow } from '../../../components/index.js';
import { usePendingReviewCount } from './queries.js';

export function PendingPaymentsRow() {
  const { t } = useTranslation();
  const reviewCount = usePendingReviewCount().data;

  return (
    <ListRow
      icon="cash-check"
      tone="success"
      title={t('fees.approvals.payments')}
      subtitle={t(reviewCount === 0 ? 'fees.approvals.emptyTitle' : 'fees.approvals.paymentsHint')}
      trailing={reviewCount > 0 ? <CountBadge count={reviewCount} /> : undefined}
      onPress={() => router.navigate('/approvals?tab=payments')}
    />
  );
}
