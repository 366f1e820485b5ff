import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StatCard } from '../../components/index.js';
import { formatShortDate } from '../../utils/formatDate.js';
import { INVOICE_APPEARANCES } from './InvoiceRow.js';
import { formatRecordAmount, getInvoiceState } from './invoiceText.js';
import { useNextInvoice } from './queries.js';

function openWardFees() {
  router.navigate('/ward-fees');
}

/** A ward's next open invoice, for the parent's home. */
export function FeeStatCard({ studentId }) {
  const { t } = useTranslation();
  const invoice = useNextInvoice(studentId).data;

  if (invoice === undefined) {
    return <StatCard value="–" label={t('navigation.fees')} onPress={openWardFees} />;
  }
  if (invoice === null) {
    return (
      <StatCard value={t('fees.stat.noDues')} label={t('navigation.fees')} color="success" onPress={openWardFees} />
    );
  }
  const state = getInvoiceState(invoice);
  return (
    <StatCard
      value={formatRecordAmount(invoice)}
      label={
        state === 'due'
          ? t('fees.stateDetails.due', { date: formatShortDate(invoice.dueDate) })
          : t(`fees.states.${state}`)
      }
      color={INVOICE_APPEARANCES[state].tone}
      onPress={openWardFees}
    />
  );
}
