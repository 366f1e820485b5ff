import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { playResultHaptic } from '../../../utils/haptics.js';

/** Returns a `useAction` result that pays through the checkout, with the `outcome` of its last run. */
export function useOnlinePayment(invoiceId, resultQueue, onPaid) {
  const { payments } = useServices();
  const [outcome, setOutcome] = useState(null);

  async function payInvoice() {
    setOutcome(null);
    const order = await payments.createOrder(invoiceId);
    const signedResult = await payments.pay(order);
    const nextOutcome = signedResult ? await resultQueue.submitResult({ invoiceId, signedResult }) : 'cancelled';

    setOutcome(nextOutcome);
    if (nextOutcome === 'paid') {
      playResultHaptic(true);
      onPaid();
    }
  }

  return { ...useAction(payInvoice, { hasInlineError: true }), outcome };
}
