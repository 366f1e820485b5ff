import { useTranslation } from 'react-i18next';
import { sumAmounts } from '../../../../functions/domain/fees.js';
import { discountSchema } from '../../../../functions/domain/feeSchemas.js';
import { formatAmount } from '../../../../functions/domain/money.js';
import { FormSheet, MoneyField, useSchemaForm } from '../../../components/form/index.js';
import { FilterPill, Row } from '../../../components/index.js';
import { useNewId } from '../../../hooks/useNewId.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { useFeeAdminActions } from './queries.js';

const DISCOUNT_RATIOS = [0.1, 0.25, 0.5, 1];

export function DiscountSheet({ enrolment: { batchId, studentId, batch }, dueInvoices, onClose }) {
  const { t } = useTranslation();
  const { grantDiscount } = useFeeAdminActions();
  const form = useSchemaForm(discountSchema, { requestId: useNewId(), batchId, studentId, amount: null });
  const dueAmount = sumAmounts(dueInvoices);

  return (
    <FormSheet
      title={t('fees.discount.title')}
      message={t('fees.discount.message', { amount: formatAmount(dueAmount, batch.currency) })}
      form={form}
      submitLabel={t('fees.discount.submit')}
      successMessage={t('fees.discount.done')}
      onSubmit={grantDiscount}
      onClose={onClose}
    >
      <MoneyField name="amount" label={t('fees.discount.amount')} currency={batch.currency} />
      <Row canWrap>
        {DISCOUNT_RATIOS.map((ratio) => (
          <FilterPill
            key={ratio}
            role="button"
            label={ratio === 1 ? t('fees.discount.waiveAll') : formatPercent(ratio)}
            onPress={() => form.setValue('amount', Math.round(dueAmount * ratio), { shouldValidate: true })}
          />
        ))}
      </Row>
    </FormSheet>
  );
}
