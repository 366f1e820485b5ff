import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getRemovalDate } from '../../../functions/domain/deletion.js';
import { CountBadge, ListRow, RowGroup, Section } from '../../components/index.js';
import { formatLongDate } from '../../utils/formatDate.js';
import { useOverdueDoubtCount } from '../doubts/queries.js';
import { usePendingReviewCount } from '../fees/admin/queries.js';
import { usePendingLinkRequestCount } from '../parents/admin/queries.js';
import { useDeletionRequestCount, useOldestDeletionRequest } from '../privacy/queries.js';

function QueueRow({ count, badgeTone, href, ...rowProps }) {
  const badge = count > 0 ? <CountBadge count={count} tone={badgeTone} /> : undefined;
  return <ListRow {...rowProps} trailing={badge} onPress={() => router.navigate(href)} />;
}

/** The admin's queues, each with its item count. */
export function AttentionSection() {
  const { t } = useTranslation();
  const paymentCount = usePendingReviewCount().data;
  const linkCount = usePendingLinkRequestCount().data;
  const doubtCount = useOverdueDoubtCount().data;
  const deletionCount = useDeletionRequestCount().data;
  const oldestDeletion = useOldestDeletionRequest().data?.[0];
  const deletionSubtitle = oldestDeletion
    ? t('deletion.nextRemoval', { date: formatLongDate(getRemovalDate(oldestDeletion)) })
    : t('deletion.requestsHint');

  return (
    <Section title={t('dashboards.needsAttention')}>
      <RowGroup>
        <QueueRow
          icon="cash-check"
          tone="success"
          title={t('fees.approvals.payments')}
          subtitle={t(paymentCount === 0 ? 'fees.approvals.emptyTitle' : 'fees.approvals.paymentsHint')}
          count={paymentCount}
          href="/approvals?tab=payments"
        />
        <QueueRow
          icon="account-child-outline"
          tone="info"
          title={t('parents.links')}
          subtitle={t(linkCount === 0 ? 'parents.noneWaiting' : 'parents.waitingForApproval')}
          count={linkCount}
          href="/approvals?tab=links"
        />
        <QueueRow
          icon="clock-alert-outline"
          tone="danger"
          badgeTone="danger"
          title={t('doubts.overdue')}
          subtitle={t(doubtCount === 0 ? 'doubts.noOverdueTitle' : 'doubts.overdueHint')}
          count={doubtCount}
          href="/overdue-doubts"
        />
        <QueueRow
          icon="account-remove-outline"
          tone="warning"
          title={t('deletion.requests')}
          subtitle={deletionSubtitle}
          count={deletionCount}
          href="/approvals?tab=deletions"
        />
      </RowGroup>
    </Section>
  );
}
