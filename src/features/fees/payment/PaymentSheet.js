import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, QueryView, Sheet, Skeleton, SkeletonBlock, Text } from '../../../components/index.js';
import { radii } from '../../../constants/theme.js';
import { formatInvoiceTitle, formatRecordAmount, formatReference } from '../invoiceText.js';
import { useInvoice } from '../queries.js';
import { PaymentOptions } from './PaymentOptions.js';

function PaymentSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={50} />
      <SkeletonBlock height={70} radius={radii.card} />
      <SkeletonBlock height={70} radius={radii.card} />
      <SkeletonBlock height={50} />
    </Skeleton>
  );
}

function PaymentStep({ invoice, resultQueue, onClose }) {
  const { t } = useTranslation();

  function openRoute(href) {
    onClose();
    router.navigate(href);
  }
  const openReceipt = () => openRoute(`/receipts/${invoice.id}?isJustPaid=true`);
  const openUpiPayment = () => openRoute(`/upi-payment/${invoice.id}`);

  if (invoice.status === 'due') {
    return (
      <PaymentOptions invoice={invoice} resultQueue={resultQueue} onPaid={openReceipt} onChooseUpi={openUpiPayment} />
    );
  }
  if (invoice.status === 'processing') {
    return (
      <>
        <Notice
          icon="timer-sand"
          title={t('fees.upi.waitingTitle')}
          message={t('fees.upi.waitingMessage', { reference: formatReference(invoice.claim.reference) })}
        />
        <Button label={t('fees.upi.correct')} variant="secondary" onPress={openUpiPayment} />
      </>
    );
  }
  return (
    <>
      <Notice tone="success" title={t('fees.pay.settled')} />
      <Button label={t('fees.receipt.view')} onPress={openReceipt} />
    </>
  );
}

/** Subscribes to the invoice, so a payment that the webhook or another payer settles shows at once. */
export function PaymentSheet({ invoiceId, resultQueue, onClose }) {
  const { t } = useTranslation();
  const invoiceQuery = useInvoice(invoiceId);

  function renderInvoice(invoice) {
    if (!invoice) {
      return <Notice tone="warning" message={t('errors.not-found')} />;
    }
    return (
      <>
        <Column accessible>
          <Text variant="caption" color="textSecondary">
            {`${formatInvoiceTitle(invoice, { hasCount: true })} · ${invoice.batchName}`}
          </Text>
          <Text variant="display">{formatRecordAmount(invoice)}</Text>
        </Column>
        <PaymentStep invoice={invoice} resultQueue={resultQueue} onClose={onClose} />
      </>
    );
  }

  return (
    <Sheet label={t('fees.pay.sheet')} onClose={onClose}>
      <QueryView query={invoiceQuery} skeleton={<PaymentSkeleton />} isInline>
        {renderInvoice}
      </QueryView>
    </Sheet>
  );
}
