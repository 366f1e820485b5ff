import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../services/connectivity.js';
import { useEnrolment } from '../courses/queries.js';
import { openPaymentSheet } from './payment/PaymentHost.js';
import { useNextInvoice, usePayerActions } from './queries.js';

/** Creates the student's pending enrolment, or resumes it, and opens the payment sheet for its first open invoice. */
export function EnrolButton({ batch, isCompact }) {
  const { t } = useTranslation();
  const studentId = useUser().id;
  const isOffline = useIsOffline();
  const { enrolStudent } = usePayerActions();
  const hasEnrolment = Boolean(useEnrolment(batch.id, studentId).data);
  const nextInvoice = useNextInvoice(hasEnrolment && studentId).data;
  const isBeingConfirmed = nextInvoice?.batchId === batch.id && nextInvoice.status === 'processing';
  const payLabel = t(hasEnrolment ? 'fees.completePayment' : 'fees.enrolAndPay');
  const enrolAction = useAction(async () => {
    const { invoiceId } = await enrolStudent(batch.id, studentId);
    openPaymentSheet(invoiceId);
  });

  return (
    <Button
      label={isBeingConfirmed ? t('fees.viewPayment') : payLabel}
      variant={isBeingConfirmed ? 'secondary' : 'primary'}
      isCompact={isCompact}
      onPress={enrolAction.run}
      isLoading={enrolAction.isPending}
      disabledReason={isOffline ? t('fees.pay.offline') : undefined}
    />
  );
}
