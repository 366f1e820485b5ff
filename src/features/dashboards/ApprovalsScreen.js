import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PagerTabs, Screen } from '../../components/index.js';
import { DeletionRequestsTab } from '../privacy/dashboardParts.js';
import { PaymentApprovalsTab } from '../fees/dashboardParts.js';
import { LinkRequestsTab } from '../parents/admin/LinkRequestsTab.js';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams();
  const tabs = [
    { key: 'payments', label: t('dashboards.approvals.payments'), content: <PaymentApprovalsTab /> },
    { key: 'links', label: t('dashboards.approvals.links'), content: <LinkRequestsTab /> },
    { key: 'deletions', label: t('dashboards.approvals.deletions'), content: <DeletionRequestsTab /> },
  ];

  return (
    <Screen title={t('navigation.approvals')} subtitle={t('dashboards.approvals.subtitle')}>
      <PagerTabs tabs={tabs} requestedKey={tab} onChange={(key) => router.setParams({ tab: key })} />
    </Screen>
  );
}
