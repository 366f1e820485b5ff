import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.js';
import { formatShortDate } from '../../utils/formatDate.js';
import { INVOICE_APPEARANCES } from './InvoiceRow.js';
import { formatRecordAmount, getInvoiceState } from './invoiceText.js';
import { openPaymentSheet } from './payment/PaymentHost.js';
import { useNextInvoice } from './queries.js';

/** Shows the student's next open invoice. Renders nothing without one. */
export function FeeDueBanner({ studentId }) {
  const { t } = useTranslation();
  const invoice = useNextInvoice(studentId).data;
  if (!invoice) {
    return null;
  }
  const state = getInvoiceState(invoice);
  const textKey = state === 'due' && invoice.isEnrolmentPending ? 'pending' : state;

  return (
    <Notice
      tone={INVOICE_APPEARANCES[state].tone}
      icon="wallet-outline"
      title={t(`fees.banner.${textKey}`, {
        amount: formatRecordAmount(invoice),
        date: formatShortDate(invoice.dueDate),
        batchName: invoice.batchName,
      })}
      action={{
        label: t(state === 'processing' ? 'fees.view' : 'fees.pay.now'),
        onPress: () => openPaymentSheet(invoice.id),
      }}
    />
  );
}
