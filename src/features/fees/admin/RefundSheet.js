import { useTranslation } from 'react-i18next';
import { refundSchema } from '../../../../functions/domain/feeSchemas.js';
import { FormSheet, MoneyField, useSchemaForm } from '../../../components/form/index.js';
import { useFeeAdminActions } from './queries.js';

export function RefundSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const { recordRefund } = useFeeAdminActions();
  const form = useSchemaForm(refundSchema, { invoiceId: invoice.id, amount: invoice.amount });

  return (
    <FormSheet
      title={t('fees.refund.title')}
      message={t('fees.refund.message')}
      form={form}
      submitLabel={t('fees.refund.submit')}
      successMessage={t('fees.refund.done')}
      isDestructive
      onSubmit={recordRefund}
      onClose={onClose}
    >
      <MoneyField name="amount" label={t('fees.refund.amount')} currency={invoice.currency} />
    </FormSheet>
  );
}
