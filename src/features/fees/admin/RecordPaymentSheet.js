import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MANUAL_PAYMENT_METHODS, manualPaymentSchema } from '../../../../functions/domain/feeSchemas.js';
import { ChoiceField, FormSheet, TextField, useSchemaForm } from '../../../components/form/index.js';
import { Notice } from '../../../components/index.js';
import { useNewId } from '../../../hooks/useNewId.js';
import { formatInvoiceTitle } from '../invoiceText.js';
import { useFeeAdminActions } from './queries.js';
import { ReceivedAmountField } from './ReceivedAmountField.js';

export function RecordPaymentSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const { recordPayment } = useFeeAdminActions();
  const form = useSchemaForm(manualPaymentSchema, {
    requestId: useNewId(),
    invoiceId: invoice.id,
    method: 'cash',
    amount: invoice.amount,
    reference: '',
  });
  const [method, reference] = useWatch({ control: form.control, name: ['method', 'reference'] });
  const methodOptions = MANUAL_PAYMENT_METHODS.map((value) => ({ value, label: t(`fees.methods.${value}`) }));

  return (
    <FormSheet
      title={t('fees.record.title')}
      message={`${formatInvoiceTitle(invoice, { hasCount: true })} · ${invoice.batchName}`}
      form={form}
      submitLabel={t('fees.record.submit')}
      successMessage={t('fees.record.done')}
      onSubmit={recordPayment}
      onClose={onClose}
    >
      {invoice.status === 'processing' ? <Notice message={t('fees.record.hasClaim')} /> : null}
      <ChoiceField name="method" label={t('fees.receipt.lines.method')} options={methodOptions} />
      <ReceivedAmountField expectedAmount={invoice.amount} currency={invoice.currency} />
      {method !== 'cash' || reference ? (
        <TextField
          name="reference"
          label={t('fees.record.reference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : null}
    </FormSheet>
  );
}
