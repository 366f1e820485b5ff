import { useTranslation } from 'react-i18next';
import { claimConfirmationSchema, claimRejectionSchema } from '../../../../functions/domain/feeSchemas.js';
import { FormSheet, TextField, useSchemaForm } from '../../../components/form/index.js';
import { formatReference, formatStudentName } from '../invoiceText.js';
import { useFeeAdminActions } from './queries.js';
import { ReceivedAmountField } from './ReceivedAmountField.js';

/** The amount starts empty, because a payer can change it in the UPI app and only the bank statement shows it. */
export function ConfirmClaimSheet({ claim, onClose }) {
  const { t } = useTranslation();
  const { confirmUpiClaim } = useFeeAdminActions();
  const form = useSchemaForm(claimConfirmationSchema, { reviewId: claim.id, amount: null });

  return (
    <FormSheet
      title={t('fees.claims.confirmTitle')}
      message={t('fees.claims.confirmMessage', {
        name: formatStudentName(claim),
        reference: formatReference(claim.reference),
      })}
      form={form}
      submitLabel={t('fees.claims.confirmSubmit')}
      successMessage={t('fees.claims.confirmed')}
      onSubmit={confirmUpiClaim}
      onClose={onClose}
    >
      <ReceivedAmountField expectedAmount={claim.amount} currency={claim.currency} />
    </FormSheet>
  );
}

export function RejectClaimSheet({ claim, onClose }) {
  const { t } = useTranslation();
  const { rejectUpiClaim } = useFeeAdminActions();
  const form = useSchemaForm(claimRejectionSchema, { reviewId: claim.id, note: '' });

  return (
    <FormSheet
      title={t('fees.claims.rejectTitle')}
      message={t('fees.claims.rejectMessage', { name: formatStudentName(claim) })}
      form={form}
      submitLabel={t('fees.claims.rejectSubmit')}
      successMessage={t('fees.claims.rejected')}
      isDestructive
      onSubmit={rejectUpiClaim}
      onClose={onClose}
    >
      <TextField name="note" label={t('fees.claims.note')} hint={t('fees.claims.noteHint')} />
    </FormSheet>
  );
}
