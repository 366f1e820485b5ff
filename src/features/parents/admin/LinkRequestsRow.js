import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CountBadge, ListRow } from '../../../components/index.js';
import { usePendingLinkRequestCount } from './queries.js';

export function LinkRequestsRow() {
  const { t } = useTranslation();
  const count = usePendingLinkRequestCount().data;

  return (
    <ListRow
      icon="account-child-outline"
      tone="info"
      title={t('parents.links')}
      subtitle={t(count === 0 ? 'parents.noneWaiting' : 'parents.waitingForApproval')}
      trailing={count > 0 ? <CountBadge count={count} /> : undefined}
      onPress={() => router.navigate('/approvals?tab=links')}
    />
  );
}
