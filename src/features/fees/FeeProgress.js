import { useTranslation } from 'react-i18next';
import { summarizeInvoices } from '../../../functions/domain/fees.js';
import { formatAmount } from '../../../functions/domain/money.js';
import { Column, ProgressBar, Row, Text } from '../../components/index.js';

/** The paid share of one enrolment's `invoices`, which must not be empty. */
export function FeeProgress({ invoices }) {
  const { t } = useTranslation();
  const [{ currency }] = invoices;
  const { paidAmount, totalAmount, discountAmount } = summarizeInvoices(invoices);

  return (
    <Column gap="sm">
      <Row gap="xs" align="baseline" canWrap accessible>
        <Text variant="title">{formatAmount(paidAmount, currency)}</Text>
        <Text variant="captionStrong" color="textSecondary">
          {t('fees.paidOf', { amount: formatAmount(totalAmount, currency) })}
        </Text>
      </Row>
      <ProgressBar
        progress={totalAmount > 0 ? paidAmount / totalAmount : 1}
        label={t('fees.paidShare')}
        color="success"
      />
      {discountAmount > 0 ? (
        <Text variant="caption" color="textSecondary">
          {t('fees.afterDiscount', { amount: formatAmount(discountAmount, currency) })}
        </Text>
      ) : null}
    </Column>
  );
}
