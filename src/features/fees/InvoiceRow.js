import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../functions/domain/money.js';
import { ListRow, Pill, Text } from '../../components/index.js';
import { formatLongDate } from '../../utils/formatDate.js';
import { formatInvoiceTitle, getInvoiceState } from './invoiceText.js';

export const INVOICE_APPEARANCES = {
  due: { icon: 'receipt-text-outline', tone: 'warning' },
  overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  processing: { icon: 'timer-sand', tone: 'info' },
  paid: { icon: 'check', tone: 'success' },
  imported: { icon: 'check', tone: 'success' },
  waived: { icon: 'gift-outline', tone: 'highlight' },
  refunded: { icon: 'cash-refund', tone: 'neutral' },
};

/** A waived invoice has nothing to pay and no receipt, so it ignores `onPress`. */
export function InvoiceRow({ invoice, onPress }) {
  const { t } = useTranslation();
  const { amount, discountAmount, refundedAmount = 0, currency } = invoice;
  const state = getInvoiceState(invoice);
  const { icon, tone } = INVOICE_APPEARANCES[state];
  const isWaived = state === 'waived';
  const isClaimRejected = invoice.status === 'due' && invoice.claim?.isRejected;

  const stateText = t(`fees.stateDetails.${state}`, {
    date: formatLongDate(invoice.refundedAt ?? invoice.paidAt ?? invoice.dueDate),
    amount: formatAmount(refundedAmount, currency),
  });
  const trailing =
    invoice.status === 'paid' && !isWaived ? (
      <Text variant="bodyStrong" color="accent">
        {t('fees.receipt.title')}
      </Text>
    ) : (
      <Pill label={t(`fees.states.${state}`)} tone={tone} />
    );

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${formatInvoiceTitle(invoice)} · ${formatAmount(isWaived ? discountAmount : amount, currency)}`}
      subtitle={isClaimRejected ? `${stateText} · ${t('fees.upi.rejectedTitle')}` : stateText}
      trailing={trailing}
      onPress={isWaived ? undefined : onPress}
    />
  );
}
