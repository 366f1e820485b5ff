import { PAYMENT_RETURN_URL } from '../../functions/domain/fees.js';

/** Implements `Payments`. `openBrowserSession` has the signature of expo-web-browser's `openAuthSessionAsync`. */
export function createCheckoutClient({ backend, openBrowserSession }) {
  return {
    /** Resolves to `{ orderId, checkoutUrl }`. A repeated call returns the same order. */
    createOrder(invoiceId) {
      return backend.callFunction('createOrder', { invoiceId });
    },

    /** Resolves to the checkout's signed result, which only the server can verify, or to null if the payer left. */
    async pay({ checkoutUrl }) {
      const { type, url } = await openBrowserSession(checkoutUrl, PAYMENT_RETURN_URL);
      return type === 'success' ? new URL(url).searchParams.get('result') : null;
    },
  };
}
