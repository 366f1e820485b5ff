import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isOpenInvoice } from '../../../../functions/domain/fees.js';
import { upiClaimSchema } from '../../../../functions/domain/feeSchemas.js';
import { FormScreen, TextField, useFormDraft, useSchemaForm } from '../../../components/form/index.js';
import { EmptyState, Notice, QueryView, Screen, Section } from '../../../components/index.js';
import { UpiPaymentSkeleton } from '../FeeSkeletons.js';
import { formatInvoiceTitle, formatReference } from '../invoiceText.js';
import { useInvoice, usePayerActions } from '../queries.js';
import { RejectedClaimNotice } from './RejectedClaimNotice.js';
import { UpiPayeeCard } from './UpiPayeeCard.js';
import { useUpiPayee } from './useUpiPayee.js';

function UpiClaimForm({ invoice }) {
  const { t } = useTranslation();
  const { submitUpiClaim } = usePayerActions();
  const payee = useUpiPayee(invoice.currency);
  const form = useSchemaForm(upiClaimSchema, { invoiceId: invoice.id, reference: '' });
  // Android can end the app while the UPI app is in front.
  const clearDraft = useFormDraft(form, `upiClaim:${invoice.id}`);
  const isCorrection = invoice.status === 'processing';

  async function submitClaim(claim) {
    await submitUpiClaim(claim);
    await clearDraft();
  }

  return (
    <FormScreen
      title={t('fees.upi.title')}
      subtitle={`${formatInvoiceTitle(invoice)} · ${invoice.batchName}`}
      form={form}
      submitLabel={t('fees.upi.submit')}
      onSubmit={submitClaim}
      successMessage={t('fees.upi.submitted')}
      isDraftSaved
    >
      <RejectedClaimNotice claim={invoice.claim} />
      {isCorrection ? (
        <Notice
          icon="timer-sand"
          title={t('fees.upi.waitingTitle')}
          message={t('fees.upi.waitingMessage', { reference: formatReference(invoice.claim.reference) })}
        />
      ) : (
        <Section title={t('fees.upi.payStep')}>
          {payee ? (
            <UpiPayeeCard invoice={invoice} payee={payee} />
          ) : (
            <Notice tone="warning" message={t('errors.service-unavailable')} />
          )}
        </Section>
      )}
      <Section title={t(isCorrection ? 'fees.upi.correct' : 'fees.upi.referenceStep')}>
        <TextField
          name="reference"
          label={t('fees.upi.reference')}
          hint={t('fees.upi.referenceHint')}
          keyboardType="number-pad"
          autoComplete="off"
        />
      </Section>
    </FormScreen>
  );
}

export function UpiPaymentScreen() {
  const { t } = useTranslation();
  const { invoiceId } = useLocalSearchParams();
  const invoiceQuery = useInvoice(invoiceId);

  if (invoiceQuery.data && isOpenInvoice(invoiceQuery.data)) {
    return <UpiClaimForm invoice={invoiceQuery.data} />;
  }
  return (
    <Screen title={t('fees.upi.title')}>
      <QueryView query={invoiceQuery} skeleton={<UpiPaymentSkeleton />}>
        {() => (
          <EmptyState
            icon="check"
            title={t('fees.pay.settled')}
            action={{ label: t('fees.receipt.view'), onPress: () => router.replace(`/receipts/${invoiceId}`) }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
