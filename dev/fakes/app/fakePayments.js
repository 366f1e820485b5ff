import { createCheckoutClient } from '../../../src/adapters/checkoutClient.js';
import { getOutcome } from '../outcomes.js';

/** The production client with a browser session that ends at once with the `payment` outcome. */
export function createFakePayments({ backend }) {
  async function openBrowserSession(checkoutUrl) {
    const outcome = getOutcome('payment');
    if (outcome === 'cancel') {
      return { type: 'cancel' };
    }
    const status = outcome === 'success' ? 'paid' : 'failed';
    const { redirectUrl } = await backend.callFunction('completeFakeCheckout', { checkoutUrl, status });
    return { type: 'success', url: redirectUrl };
  }

  return createCheckoutClient({ backend, openBrowserSession });
}
