import assert from 'node:assert/strict';
import { test } from 'node:test';
import express from 'express';
import { createCheckout, createSignedCheckout } from '../../functions/adapters/checkout.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import * as onlinePayments from '../../functions/features/fees/onlinePayments.js';
import { createCheckoutClient } from '../../src/adapters/checkoutClient.js';
import { buildResultToken, createCheckoutApp, postResult } from '../support/checkoutServer.js';
import { createPendingEnrolment, getEnrolmentStatus, getInvoice, getLastReceiptNumber } from '../support/feeFixture.js';
import { createContext } from '../support/functions.js';
import { listenOnLoopback } from '../support/loopbackServer.js';

const KEYS = { orderKey: 'o'.repeat(32), resultKey: 'r'.repeat(32) };
const ENVIRONMENT = {
  CHECKOUT_URL: 'https://checkout.invalid/pay',
  CHECKOUT_ORDER_KEY: KEYS.orderKey,
  CHECKOUT_RESULT_KEY: KEYS.resultKey,
};

async function openBrowserSession(url, returnUrl) {
  const location = (await fetch(url, { redirect: 'manual' })).headers.get('location');
  return location?.startsWith(returnUrl) ? { type: 'success', url: location } : { type: 'cancel' };
}

/** Serves `application` until the test of `testContext` ends, and resolves to its URL. */
async function serveApp(testContext, application) {
  const { url, stopServer } = await listenOnLoopback(application);
  testContext.after(stopServer);
  return url;
}

/** Connects the app's adapter, the server's adapter and the webhook to a local checkout over HTTP. */
async function startPayment(testContext, { status = 'paid', hasWebhook = true, now = new Date() } = {}) {
  const fixture = await createPendingEnrolment();
  const context = createContext({ caller: fixture.student, now });
  const webhookApp = express().post('/', express.json(), async (request, response) => {
    const result = await onlinePayments.receivePaymentWebhook(context, request);
    response.status(result.status).json(result.body);
  });
  const webhookUrl = await serveApp(testContext, webhookApp);
  const checkoutApp = createCheckoutApp({ ...KEYS, status, webhookUrl: hasWebhook ? webhookUrl : null });
  context.checkout = createSignedCheckout({ ...KEYS, checkoutUrl: `${await serveApp(testContext, checkoutApp)}/pay` });

  const handlers = { ...onlinePayments };
  const backend = { callFunction: (name, input) => handlers[name](context, input) };
  const payments = createCheckoutClient({ backend, openBrowserSession });
  const order = await payments.createOrder(fixture.invoiceId);

  return {
    ...fixture,
    order,
    webhookUrl,
    payOrder: () => payments.pay(order),
    confirmResult: (signedResult) => onlinePayments.confirmPayment(context, { ...fixture, signedResult }),
  };
}

test('the returned result activates the enrolment when the webhook is lost', async (testContext) => {
  const payment = await startPayment(testContext, { hasWebhook: false });

  await payment.confirmResult(await payment.payOrder());

  assert.equal(await getEnrolmentStatus(payment), 'active');
});

test('the webhook activates the enrolment when the returned result is lost', async (testContext) => {
  const payment = await startPayment(testContext);

  await payment.payOrder();

  assert.equal(await getEnrolmentStatus(payment), 'active');
});

test('the webhook and the returned result issue one receipt', async (testContext) => {
  const payment = await startPayment(testContext);

  const { outcome } = await payment.confirmResult(await payment.payOrder());

  assert.deepEqual([outcome, await getLastReceiptNumber()], ['paid', 1]);
});

test('a failed checkout leaves the invoice due', async (testContext) => {
  const payment = await startPayment(testContext, { status: 'failed' });

  const { outcome } = await payment.confirmResult(await payment.payOrder());

  assert.deepEqual([outcome, (await getInvoice(payment)).status], ['failed', 'due']);
});

test('a signed order expires after 30 minutes', async (testContext) => {
  const payment = await startPayment(testContext, { now: new Date(Date.now() - 31 * MINUTE_MS) });

  assert.equal(await payment.payOrder(), null);
});

for (const [description, key, algorithm] of [
  ['another key', 'x'.repeat(32), 'HS256'],
  ['the algorithm "none"', '', 'none'],
]) {
  test(`the webhook responds with 401 to a result signed with ${description}`, async (testContext) => {
    const payment = await startPayment(testContext);
    const claims = { status: 'paid', orderId: payment.order.orderId, paymentId: 'p', amount: 500_000, currency: 'INR' };

    const response = await postResult(payment.webhookUrl, buildResultToken(claims, key, algorithm));

    assert.deepEqual([response.status, (await getInvoice(payment)).status], [401, 'due']);
  });
}

test('the webhook responds with 400 to a body without a result', async (testContext) => {
  const { webhookUrl } = await startPayment(testContext);

  assert.equal((await postResult(webhookUrl, undefined)).status, 400);
});

test('createCheckout returns null without CHECKOUT_URL', () => {
  assert.equal(createCheckout({}), null);
});

for (const [overrides, expectedMessage] of [
  [{ CHECKOUT_RESULT_KEY: '' }, /CHECKOUT_RESULT_KEY is not set/],
  [{ CHECKOUT_ORDER_KEY: 'short' }, /CHECKOUT_ORDER_KEY must have at least 32 characters/],
  [{ CHECKOUT_RESULT_KEY: KEYS.orderKey }, /must differ/],
]) {
  test(`createCheckout throws "${expectedMessage.source}"`, () => {
    assert.throws(() => createCheckout({ ...ENVIRONMENT, ...overrides }), expectedMessage);
  });
}
