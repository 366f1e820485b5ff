import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaymentResultQueue } from '../../src/features/fees/payment/paymentResults.js';
import { createMemoryStorage } from '../support/simulatedPhone.js';

/** Submits one result while the network is down. Later requests succeed. */
async function queueResult({ isStorageFull }) {
  const phone = { isStorageFull, isOnline: false, writtenLength: 0 };
  const storage = createMemoryStorage(phone);
  const callFunction = async () =>
    phone.isOnline ? { outcome: 'paid' } : Promise.reject(new Error('isOnline is false'));
  const launchApp = () => createPaymentResultQueue({ callFunction, storage });

  const resultQueue = launchApp();
  await resultQueue.submitResult({ invoiceId: 'invoice', signedResult: 'header.claims.signature' });
  phone.isOnline = true;
  return { resultQueue, launchApp };
}

test('resends a stored result after a restart', async () => {
  const { launchApp } = await queueResult({ isStorageFull: false });

  assert.deepEqual(await launchApp().resendResults(), ['paid']);
});

test('resends a result that a full storage refused', async () => {
  const { resultQueue } = await queueResult({ isStorageFull: true });

  assert.deepEqual(await resultQueue.resendResults(), ['paid']);
});

test('removes a result once the server has answered', async () => {
  const { resultQueue } = await queueResult({ isStorageFull: false });
  await resultQueue.resendResults();

  assert.deepEqual(await resultQueue.resendResults(), []);
});
