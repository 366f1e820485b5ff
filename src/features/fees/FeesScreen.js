import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { InvoiceList } from './InvoiceList.js';

export function FeesScreen() {
  const { t } = useTranslation();
  const studentId = useUser().id;

  return (
    <Screen title={t('navigation.fees')} subtitle={t('fees.subtitle')}>
      <InvoiceList studentId={studentId} />
    </Screen>
  );
}
