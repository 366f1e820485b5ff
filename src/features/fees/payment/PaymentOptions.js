import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, OptionCard } from '../../../components/index.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { formatRecordAmount } from '../invoiceText.js';
import { useIsCheckoutAvailable } from '../queries.js';
import { RejectedClaimNotice } from './RejectedClaimNotice.js';
import { useOnlinePayment } from './useOnlinePayment.js';
import { useUpiPayee } from './useUpiPayee.js';

const OUTCOME_TONES = {
  cancelled: 'warning',
  failed: 'danger',
  unverified: 'danger',
  queued: 'info',
  unmatched: 'info',
};
// After these outcomes the payer may have been charged, so paying again is not offered.
const UNSETTLED_OUTCOMES = ['queued', 'unmatched', 'unverified'];

function OutcomeNotice({ outcome }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={OUTCOME_TONES[outcome]}
      title={t(`fees.outcomes.${outcome}.title`)}
      message={t(`fees.outcomes.${outcome}.message`)}
    />
  );
}

/** The ways to pay a due invoice, and the Pay button. */
export function PaymentOptions({ invoice, resultQueue, onPaid, onChooseUpi }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasCheckout = useIsCheckoutAvailable();
  const hasUpi = Boolean(useUpiPayee(invoice.currency));
  const onlinePayment = useOnlinePayment(invoice.id, resultQueue, onPaid);
  const [chosenMethod, setChosenMethod] = useState('online');
  const method = hasCheckout ? chosenMethod : 'upi';

  if (UNSETTLED_OUTCOMES.includes(onlinePayment.outcome)) {
    return <OutcomeNotice outcome={onlinePayment.outcome} />;
  }
  if (!hasCheckout && !hasUpi) {
    return <Notice title={t('fees.pay.atOfficeTitle')} message={t('fees.pay.atOfficeMessage')} />;
  }
  return (
    <>
      <RejectedClaimNotice claim={invoice.claim} />
      <OptionCard
        icon="lock-outline"
        tone="success"
        title={t('fees.pay.online')}
        subtitle={t(hasCheckout ? 'fees.pay.onlineHint' : 'fees.pay.unavailable')}
        isSelected={method === 'online'}
        isDisabled={!hasCheckout}
        onPress={() => setChosenMethod('online')}
      />
      <OptionCard
        icon="qrcode"
        tone="info"
        title={t('fees.pay.upi')}
        subtitle={t(hasUpi ? 'fees.pay.upiHint' : 'fees.pay.unavailable')}
        isSelected={method === 'upi'}
        isDisabled={!hasUpi}
        onPress={() => setChosenMethod('upi')}
      />
      {OUTCOME_TONES[onlinePayment.outcome] ? <OutcomeNotice outcome={onlinePayment.outcome} /> : null}
      {onlinePayment.errorMessage ? <Notice tone="danger" message={onlinePayment.errorMessage} /> : null}
      <Button
        label={t('fees.pay.amount', { amount: formatRecordAmount(invoice) })}
        onPress={method === 'online' ? onlinePayment.run : onChooseUpi}
        isLoading={onlinePayment.isPending}
        disabledReason={isOffline ? t('fees.pay.offline') : undefined}
      />
    </>
  );
}
