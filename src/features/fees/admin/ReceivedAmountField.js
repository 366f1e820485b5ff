import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../../functions/domain/money.js';
import { MoneyField } from '../../../components/form/index.js';
import { Notice } from '../../../components/index.js';

/** The form's `amount` field. It states the consequence of an amount that differs from `expectedAmount`. */
export function ReceivedAmountField({ expectedAmount, currency }) {
  const { t } = useTranslation();
  const difference = (useWatch({ name: 'amount' }) || expectedAmount) - expectedAmount;

  return (
    <>
      <MoneyField
        name="amount"
        label={t('fees.record.amount')}
        hint={t('fees.record.expected', { amount: formatAmount(expectedAmount, currency) })}
        currency={currency}
      />
      {difference === 0 ? null : (
        <Notice
          tone="warning"
          message={t(difference < 0 ? 'fees.record.shortfall' : 'fees.record.surplus', {
            amount: formatAmount(Math.abs(difference), currency),
          })}
        />
      )}
    </>
  );
}
