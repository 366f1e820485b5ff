import { useTranslation } from 'react-i18next';
import { chargeSchema } from '../../../../functions/domain/feeSchemas.js';
import { DateField, FormSheet, MoneyField, useSchemaForm } from '../../../components/form/index.js';
import { useNewId } from '../../../hooks/useNewId.js';
import { getInstituteDate } from '../../../utils/formatDate.js';
import { useFeeAdminActions } from './queries.js';

export function ChargeSheet({ enrolment: { batchId, studentId, batch }, onClose }) {
  const { t } = useTranslation();
  const { addCharge } = useFeeAdminActions();
  const today = getInstituteDate();
  const form = useSchemaForm(chargeSchema, { requestId: useNewId(), batchId, studentId, amount: null, dueDate: today });

  return (
    <FormSheet
      title={t('fees.charge.title')}
      message={t('fees.charge.message')}
      form={form}
      submitLabel={t('fees.charge.submit')}
      successMessage={t('fees.charge.done')}
      onSubmit={addCharge}
      onClose={onClose}
    >
      <MoneyField name="amount" label={t('fees.charge.amount')} currency={batch.currency} />
      <DateField name="dueDate" label={t('fees.charge.dueDate')} minimumDate={today} />
    </FormSheet>
  );
}
