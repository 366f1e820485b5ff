// A signed result is stored on the phone until the server has answered it, so a lost request cannot lose a payment.
import { getErrorReason } from '../../../services/errors.js';
import { getDurableStorage } from '../../../services/storage.js';

const KEY_PREFIX = 'paymentResult:';
const FINAL_ERROR_REASONS = ['payment-unverified', 'invalid-input'];

async function sendStoredResult({ callFunction }, storage, storageKey, confirmation) {
  try {
    const { outcome } = await callFunction('confirmPayment', confirmation);
    await storage.removeItem(storageKey);
    return outcome;
  } catch (error) {
    if (FINAL_ERROR_REASONS.includes(getErrorReason(error))) {
      await storage.removeItem(storageKey);
      return 'unverified';
    }
    return 'queued';
  }
}

/** Resolves to the server's outcome, to 'unverified' if it refused the result, or to 'queued' if it did not answer. */
export async function submitPaymentResult(backend, userId, { invoiceId, signedResult }) {
  const storage = getDurableStorage(userId);
  const storageKey = KEY_PREFIX + signedResult.split('.').at(-1);
  // A full storage must not prevent the request.
  await storage.setItem(storageKey, { invoiceId, signedResult }).catch(console.warn);
  return sendStoredResult(backend, storage, storageKey, { invoiceId, signedResult });
}

/** Resolves to the outcome of each stored result. */
export async function resendPaymentResults(backend, userId) {
  const storage = getDurableStorage(userId);
  const entries = await storage.listEntries(KEY_PREFIX);
  return Promise.all(
    entries.map(([storageKey, confirmation]) => sendStoredResult(backend, storage, storageKey, confirmation)),
  );
}
