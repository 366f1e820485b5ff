import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveUnmatchedPayment } from '../../../functions/features/fees/paymentReviews.js';
import { confirmUpiClaim, rejectUpiClaim, submitUpiClaim } from '../../../functions/features/fees/upiClaims.js';
import {
  callAs,
  createPendingEnrolment,
  createSignedResult,
  getEnrolmentStatus,
  getInvoice,
  getLastReceiptNumber,
  listInvoiceStates,
  listPendingReviews,
  postWebhook,
  recordCashPayment,
  THREE_INSTALMENTS,
} from '../../support/feeFixture.js';
import { assertRejectsWithReason } from '../../support/functions.js';

const REFERENCE = '402155667788';

function submitClaim({ student, invoiceId }, reference = REFERENCE) {
  return callAs(student, submitUpiClaim, { invoiceId, reference });
}

async function createClaim({ reference, ...batchFields } = {}) {
  const fixture = await createPendingEnrolment(batchFields);
  await submitClaim(fixture, reference);
  return { ...fixture, reviewId: (await getInvoice(fixture)).claim.reviewId };
}

function confirmClaim({ admin, reviewId }, amount = 500_000) {
  return callAs(admin, confirmUpiClaim, { reviewId, amount });
}

function rejectClaim({ admin, reviewId }) {
  return callAs(admin, rejectUpiClaim, { reviewId, note: 'Not in the statement' });
}

async function createSecondPayment(batchFields) {
  const fixture = await createPendingEnrolment(batchFields);
  const signedResult = await createSignedResult(fixture);
  await recordCashPayment(fixture);
  await postWebhook(signedResult);
  return { ...fixture, reviewId: (await listPendingReviews())[0].id };
}

function resolvePayment({ admin, reviewId }, status) {
  return callAs(admin, resolveUnmatchedPayment, { reviewId, status });
}

test('a claim sets the invoice to processing and unlocks nothing', async () => {
  const claim = await createClaim();

  assert.equal((await getInvoice(claim)).status, 'processing');
  assert.equal(await getEnrolmentStatus(claim), 'pending_payment');
});

test('a repeated claim creates one review', async () => {
  const claim = await createClaim();

  await submitClaim(claim);

  assert.equal((await listPendingReviews()).length, 1);
});

test('a corrected reference replaces the pending claim', async () => {
  const claim = await createClaim();

  await submitClaim(claim, '999988887777');

  const references = (await listPendingReviews()).map(({ reference }) => reference);
  assert.deepEqual(references, ['999988887777']);
});

test('confirming a claim pays the invoice and activates the enrolment', async () => {
  const claim = await createClaim();

  await confirmClaim(claim);

  assert.deepEqual(await listInvoiceStates(claim), [['paid', 500_000]]);
  assert.equal(await getEnrolmentStatus(claim), 'active');
});

test('confirming a claim twice issues one receipt', async () => {
  const claim = await createClaim(THREE_INSTALMENTS);

  await confirmClaim(claim);
  await confirmClaim(claim);

  assert.equal(await getLastReceiptNumber(), 1);
});

test('a smaller amount leaves the rest due and the enrolment pending', async () => {
  const claim = await createClaim();

  await confirmClaim(claim, 100);

  assert.deepEqual(await listInvoiceStates(claim), [
    ['paid', 100],
    ['due', 499_900],
  ]);
  assert.equal(await getEnrolmentStatus(claim), 'pending_payment');
});

test('rejecting a claim returns the invoice to due with the reason', async () => {
  const claim = await createClaim();

  await rejectClaim(claim);

  const invoice = await getInvoice(claim);
  assert.deepEqual([invoice.status, invoice.claim.note], ['due', 'Not in the statement']);
});

test('refuses to confirm a rejected claim', async () => {
  const claim = await createClaim();
  await rejectClaim(claim);

  await assertRejectsWithReason(confirmClaim(claim), 'review-closed');
});

test('rejecting a claim leaves an invoice paid if it was paid another way', async () => {
  const claim = await createClaim();
  await postWebhook(await createSignedResult(claim));

  await rejectClaim(claim);

  assert.equal((await getInvoice(claim)).status, 'paid');
});

test('competing claims share one position in the queue', async () => {
  await createClaim();
  await createClaim({ reference: 'UTR: 4021 5566 7788' });

  const [firstReview, secondReview] = await listPendingReviews();

  assert.deepEqual(firstReview.queuedAt, secondReview.queuedAt);
});

test('confirming one of two competing claims rejects the other', async () => {
  const firstClaim = await createClaim();
  const secondClaim = await createClaim();

  await confirmClaim(secondClaim);

  assert.equal((await getInvoice(firstClaim)).status, 'due');
  assert.deepEqual(await listPendingReviews(), []);
});

test('concurrent confirmations of competing claims pay one invoice', async () => {
  const claims = [await createClaim(), await createClaim()];

  await Promise.allSettled(claims.map((claim) => confirmClaim(claim)));

  const invoices = await Promise.all(claims.map(getInvoice));
  assert.deepEqual(invoices.map(({ status }) => status).sort(), ['due', 'paid']);
});

test('refuses a claim to a confirmed reference in another spelling', async () => {
  await confirmClaim(await createClaim());

  await assertRejectsWithReason(createClaim({ reference: '4021-5566-7788' }), 'reference-used');
});

test('refuses to confirm a reference that an admin has recorded as a bank payment', async () => {
  const claim = await createClaim();
  await recordCashPayment(await createPendingEnrolment(), { method: 'bank', reference: REFERENCE });

  await assertRejectsWithReason(confirmClaim(claim), 'reference-used');
});

test('applying a second payment pays the next instalment once', async () => {
  const payment = await createSecondPayment(THREE_INSTALMENTS);

  await resolvePayment(payment, 'applied');
  await resolvePayment(payment, 'applied');

  const statuses = (await listInvoiceStates(payment)).map(([status]) => status);
  assert.deepEqual(statuses, ['paid', 'paid', 'due']);
});

test('a second payment stays in review when no invoice is due', async () => {
  const payment = await createSecondPayment();

  await assertRejectsWithReason(resolvePayment(payment, 'applied'), 'nothing-due');

  assert.equal((await listPendingReviews()).length, 1);
});

test('refunding a second payment closes its review and leaves the invoice paid', async () => {
  const payment = await createSecondPayment();

  await resolvePayment(payment, 'refunded');

  assert.deepEqual(await listPendingReviews(), []);
  assert.equal((await getInvoice(payment)).status, 'paid');
});

test('refuses to reject a second payment as if it were a claim', async () => {
  await assertRejectsWithReason(rejectClaim(await createSecondPayment()), 'review-closed');
});
