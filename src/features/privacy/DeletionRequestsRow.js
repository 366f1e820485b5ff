import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getRemovalDate } from '../../../functions/domain/deletion.js';
import { CountBadge, ListRow } from '../../components/index.js';
import { formatLongDate } from '../../utils/formatDate.js';
import { useDeletionRequestCount, useOldestDeletionRequest } from './queries.js';

export function DeletionRequestsRow() {
  const { t } = useTranslation();
  const count = useDeletionRequestCount().data;
  const oldestRequest = useOldestDeletionRequest().data?.[0];
  const subtitle = oldestRequest
    ? t('deletion.nextRemoval', { date: formatLongDate(getRemovalDate(oldestRequest)) })
    : t('deletion.requestsHint');

  return (
    <ListRow
      icon="account-remove-outline"
      tone="warning"
      title={t('deletion.requests')}
      subtitle={subtitle}
      trailing={count > 0 ? <CountBadge count={count} /> : undefined}
      onPress={() => router.navigate('/approvals?tab=deletions')}
    />
  );
}
