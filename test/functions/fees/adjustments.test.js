import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grantDiscount, recordRefund } from '../../../functions/features/fees/adjustments.js';
import {
  callAs,
  createPaidEnrolment,
  createPendingEnrolment,
  getEnrolmentStatus,
  getInvoice,
  getLastReceiptNumber,
  listInvoiceStates,
  listPendingReviews,
  recordCashPayment,
  THREE_INSTALMENTS,
} from '../../support/feeFixture.js';
import { assertRejectsWithReason } from '../../support/functions.js';

function discountFee({ admin, enrolmentKey }, amount) {
  return callAs(admin, grantDiscount, { ...enrolmentKey, requestId: 'request', amount });
}

function refundInvoice({ admin, invoiceId }, amount) {
  return callAs(admin, recordRefund, { invoiceId, amount });
}

test('a cash payment of the first instalment activates the enrolment', async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);

  await recordCashPayment(fixture);

  assert.equal(await getEnrolmentStatus(fixture), 'active');
});

test('a retried cash payment is recorded once', async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);

  await recordCashPayment(fixture, { requestId: 'request' });
  await recordCashPayment(fixture, { requestId: 'request' });

  assert.equal(await getLastReceiptNumber(), 1);
});

test('refuses a new cash payment for a paid invoice', async () => {
  await assertRejectsWithReason(recordCashPayment(await createPaidEnrolment()), 'invoice-not-open');
});

test('a larger amount continues into the next instalment', async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);

  await recordCashPayment(fixture, { amount: 700_000 });

  assert.deepEqual(await listInvoiceStates(fixture), [
    ['paid', 500_000],
    ['paid', 200_000],
    ['due', 300_000],
    ['due', 500_000],
  ]);
});

test('an amount above the whole fee puts the surplus in review', async () => {
  await recordCashPayment(await createPendingEnrolment(), { amount: 550_000 });

  const [{ cause, amount }] = await listPendingReviews();
  assert.deepEqual([cause, amount], ['overpaid', 50_000]);
});

test('refuses a bank reference that has been recorded before', async () => {
  await recordCashPayment(await createPendingEnrolment(), { method: 'bank', reference: 'SBIN5270091234' });

  const payment = recordCashPayment(await createPendingEnrolment(), { method: 'bank', reference: 'sbin 5270091234' });

  await assertRejectsWithReason(payment, 'reference-used');
});

test('a discount comes off the last instalment first', async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);

  await discountFee(fixture, 600_000);

  assert.deepEqual(await listInvoiceStates(fixture), [
    ['due', 500_000],
    ['due', 400_000],
    ['paid', 0],
  ]);
});

test('waiving only the last instalment leaves the enrolment pending', async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);

  await discountFee(fixture, 500_000);

  assert.equal(await getEnrolmentStatus(fixture), 'pending_payment');
});

test('a retried discount is deducted once', async () => {
  const fixture = await createPendingEnrolment();

  await discountFee(fixture, 100_000);
  await discountFee(fixture, 100_000);

  assert.deepEqual(await listInvoiceStates(fixture), [['due', 400_000]]);
});

test('waiving the whole fee activates the enrolment without a receipt', async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);

  await discountFee(fixture, 1_500_000);

  assert.equal(await getEnrolmentStatus(fixture), 'active');
  assert.equal(await getLastReceiptNumber(), 0);
});

test('refuses a discount above the due amount', async () => {
  await assertRejectsWithReason(discountFee(await createPendingEnrolment(), 500_001), 'amount-above-limit');
});

test('a partial refund reduces the collected amount', async () => {
  const fixture = await createPaidEnrolment();

  await refundInvoice(fixture, 200_000);

  const { status, collectedAmount } = await getInvoice(fixture);
  assert.deepEqual([status, collectedAmount], ['refunded', 300_000]);
});

test('refuses a second refund of another amount', async () => {
  const fixture = await createPaidEnrolment();
  await refundInvoice(fixture, 200_000);

  await assertRejectsWithReason(refundInvoice(fixture, 100_000), 'invoice-not-paid');
});

test('refuses a refund above the paid amount', async () => {
  await assertRejectsWithReason(refundInvoice(await createPaidEnrolment(), 500_001), 'amount-above-limit');
});

test('refuses a refund of a due invoice', async () => {
  await assertRejectsWithReason(refundInvoice(await createPendingEnrolment(), 500_000), 'invoice-not-paid');
});
