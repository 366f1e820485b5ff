import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { playResultHaptic } from '../../../utils/haptics.js';
import { submitPaymentResult } from './paymentResults.js';

/** Returns a `useAction` result that pays through the checkout, with the `outcome` of its last run. */
export function useOnlinePayment(invoiceId, onPaid) {
  const { backend, payments } = useServices();
  const userId = useUser().id;
  const [outcome, setOutcome] = useState(null);

  async function payInvoice() {
    setOutcome(null);
    const order = await payments.createOrder(invoiceId);
    const signedResult = await payments.pay(order);
    const nextOutcome = signedResult
      ? await submitPaymentResult(backend, userId, { invoiceId, signedResult })
      : 'cancelled';

    setOutcome(nextOutcome);
    if (nextOutcome === 'paid') {
      playResultHaptic(true);
      onPaid();
    }
  }

  return { ...useAction(payInvoice, { hasInlineError: true }), outcome };
}
