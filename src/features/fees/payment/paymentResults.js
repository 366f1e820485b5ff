const KEY_PREFIX = 'paymentResult:';
const FINAL_ERROR_REASONS = ['payment-unverified', 'invalid-input'];

/**
 * Keeps each signed result until the server has answered it, so a lost request cannot lose a payment.
 * A result that a full `storage` refuses is kept in memory.
 */
export function createPaymentResultQueue({ callFunction, storage }) {
  const unsavedResults = new Map();

  async function storeResult(storageKey, confirmation) {
    try {
      await storage.setItem(storageKey, confirmation);
      unsavedResults.delete(storageKey);
    } catch {
      unsavedResults.set(storageKey, confirmation);
    }
  }

  async function requestOutcome(confirmation) {
    try {
      return (await callFunction('confirmPayment', confirmation)).outcome;
    } catch (error) {
      return FINAL_ERROR_REASONS.includes(error.details?.reason) ? 'unverified' : 'queued';
    }
  }

  async function sendResult(storageKey, confirmation) {
    const outcome = await requestOutcome(confirmation);
    if (outcome !== 'queued') {
      unsavedResults.delete(storageKey);
      // A result that stays stored is sent again, and the server repeats its outcome.
      await storage.removeItem(storageKey).catch(console.warn);
    }
    return outcome;
  }

  return {
    /** Resolves to the server's outcome, to 'unverified' if it refused the result, or to 'queued' if it did not answer. */
    async submitResult({ invoiceId, signedResult }) {
      const storageKey = KEY_PREFIX + signedResult.split('.').at(-1);
      await storeResult(storageKey, { invoiceId, signedResult });
      return sendResult(storageKey, { invoiceId, signedResult });
    },

    /** Resolves to the outcome of each queued result. */
    async resendResults() {
      await Promise.all([...unsavedResults].map(([storageKey, confirmation]) => storeResult(storageKey, confirmation)));
      const entries = [...(await storage.listEntries(KEY_PREFIX)), ...unsavedResults];
      return Promise.all(entries.map(([storageKey, confirmation]) => sendResult(storageKey, confirmation)));
    },
  };
}
