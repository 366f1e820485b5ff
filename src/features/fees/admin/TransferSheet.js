import { useTranslation } from 'react-i18next';
import { transferSchema } from '../../../../functions/domain/feeSchemas.js';
import { FormSheet, MoneyField, SelectField, useSchemaForm } from '../../../components/form/index.js';
import { useFeeAdminActions } from './queries.js';
import { useJoinableBatchOptions } from './useJoinableBatchOptions.js';

export function TransferSheet({ enrolment: { batchId, studentId, batch }, onClose }) {
  const { t } = useTranslation();
  const { transferEnrolment } = useFeeAdminActions();
  const batchPickerProps = useJoinableBatchOptions(studentId);
  const form = useSchemaForm(transferSchema, { batchId, studentId, targetBatchId: '', extraAmount: 0 });

  return (
    <FormSheet
      title={t('fees.transfer.title')}
      message={t('fees.transfer.message', { batchName: batch.name })}
      form={form}
      submitLabel={t('fees.transfer.submit')}
      successMessage={t('fees.transfer.done')}
      onSubmit={transferEnrolment}
      onClose={onClose}
    >
      <SelectField name="targetBatchId" label={t('fees.transfer.target')} {...batchPickerProps} />
      <MoneyField
        name="extraAmount"
        label={t('fees.transfer.extraAmount')}
        hint={t('fees.transfer.extraAmountHint')}
        currency={batch.currency}
      />
    </FormSheet>
  );
}
