import { useTranslation } from 'react-i18next';
import { InvoiceList, InvoicesSkeleton } from '../fees/dashboardParts.js';
import { WardScreen } from '../parents/WardScreen.js';

export function ParentFeesScreen() {
  const { t } = useTranslation();
  return (
    <WardScreen title={t('navigation.fees')} skeleton={<InvoicesSkeleton />}>
      {(ward) => <InvoiceList key={ward.id} studentId={ward.id} />}
    </WardScreen>
  );
}
