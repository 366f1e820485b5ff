import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEV_CHECKOUT_SETTINGS, readSignedOrder, signResult } from '../../../dev/fakes/server/fakeCheckout.js';
import { grantDiscount, recordRefund } from '../../../functions/features/fees/adjustments.js';
import { cancelEnrolment, enrolStudent, setEnrolmentStatus } from '../../../functions/features/fees/enrolments.js';
import { confirmPayment, createOrder } from '../../../functions/features/fees/onlinePayments.js';
import { countDocuments } from '../../../functions/runtime/documents.js';
import { createBatch, createParentLink, createUser } from '../../support/factories.js';
import {
  callAs,
  createPaidEnrolment,
  createPendingEnrolment,
  createSignedResult,
  getEnrolmentStatus,
  getInvoice,
  getLastReceiptNumber,
  getStudentCount,
  listInvoices,
  listPendingReviews,
  postWebhook,
  THREE_INSTALMENTS,
} from '../../support/feeFixture.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

function confirmResult({ student, invoiceId }, signedResult) {
  return callAs(student, confirmPayment, { invoiceId, signedResult });
}

async function listReviewCauses() {
  return (await listPendingReviews()).map(({ cause, amount }) => [cause, amount]);
}

async function createSecondInstalmentFixture() {
  const fixture = await createPaidEnrolment(THREE_INSTALMENTS);
  return { ...fixture, invoiceId: (await listInvoices(fixture))[1].id };
}

test('a verified result pays the invoice and activates the enrolment', async () => {
  const fixture = await createPendingEnrolment();

  const { outcome } = await confirmResult(fixture, await createSignedResult(fixture));

  assert.equal(outcome, 'paid');
  assert.equal((await getInvoice(fixture)).receiptNumber, 1);
  assert.equal(await getEnrolmentStatus(fixture), 'active');
  assert.equal(await getStudentCount(fixture), 1);
});

test('the webhook activates the enrolment when the app is killed after paying', async () => {
  const fixture = await createPendingEnrolment();

  const response = await postWebhook(await createSignedResult(fixture));

  assert.equal(response.status, 200);
  assert.equal(await getEnrolmentStatus(fixture), 'active');
});

test('two concurrent taps on Enrol and pay create one invoice and one order', async () => {
  const batch = await createBatch(db);
  const student = await createUser(db, 'student');
  async function enrolAndOrder() {
    const { invoiceId } = await callAs(student, enrolStudent, { batchId: batch.id, studentId: student.id });
    return callAs(student, createOrder, { invoiceId });
  }

  const [firstOrder, secondOrder] = await Promise.all([enrolAndOrder(), enrolAndOrder()]);

  assert.equal(firstOrder.orderId, secondOrder.orderId);
  assert.equal(await countDocuments(db.collection('invoices')), 1);
  assert.equal(await countDocuments(db.collection('paymentOrders')), 1);
});

test('events paid, paid, failed leave the invoice paid with one receipt', async () => {
  const fixture = await createPendingEnrolment();
  const paidResult = await createSignedResult(fixture);
  const failedResult = await createSignedResult(fixture, { status: 'failed' });

  for (const signedResult of [paidResult, paidResult, failedResult]) {
    await postWebhook(signedResult);
  }

  assert.equal((await getInvoice(fixture)).status, 'paid');
  assert.equal(await getLastReceiptNumber(), 1);
  assert.deepEqual(await listPendingReviews(), []);
});

test('a concurrent client result and webhook issue one receipt', async () => {
  const fixture = await createPendingEnrolment();
  const signedResult = await createSignedResult(fixture);

  const [confirmation, response] = await Promise.all([confirmResult(fixture, signedResult), postWebhook(signedResult)]);

  assert.deepEqual([confirmation.outcome, response.body.outcome], ['paid', 'paid']);
  assert.equal(await getLastReceiptNumber(), 1);
});

test('concurrent payments get consecutive receipt numbers', async () => {
  const fixtures = [];
  const signedResults = [];
  for (let index = 0; index < 4; index += 1) {
    fixtures.push(await createPendingEnrolment());
    signedResults.push(await createSignedResult(fixtures[index]));
  }

  await Promise.all(signedResults.map(postWebhook));

  const invoices = await Promise.all(fixtures.map(getInvoice));
  assert.deepEqual(invoices.map(({ receiptNumber }) => receiptNumber).sort(), [1, 2, 3, 4]);
});

test('a paid webhook that is replayed after a refund leaves the invoice refunded', async () => {
  const fixture = await createPendingEnrolment();
  const signedResult = await createSignedResult(fixture);
  await postWebhook(signedResult);
  await callAs(fixture.admin, recordRefund, { invoiceId: fixture.invoiceId, amount: 500_000 });

  await postWebhook(signedResult);

  assert.equal((await getInvoice(fixture)).status, 'refunded');
  assert.deepEqual(await listPendingReviews(), []);
});

test("rejects a valid signature from another invoice's order", async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);
  const otherResult = await createSignedResult({ ...fixture, invoiceId: (await listInvoices(fixture))[1].id });

  await assertRejectsWithReason(confirmResult(fixture, otherResult), 'payment-unverified');

  assert.equal((await getInvoice(fixture)).status, 'due');
});

test('rejects a result that is signed with the order key', async () => {
  const fixture = await createPendingEnrolment();
  const { orderId } = await callAs(fixture.student, createOrder, fixture);
  const claims = { status: 'paid', orderId, paymentId: 'pay_1', amount: 500_000, currency: 'INR' };

  const confirmation = confirmResult(fixture, await signResult(claims, DEV_CHECKOUT_SETTINGS.orderKey));

  await assertRejectsWithReason(confirmation, 'payment-unverified');
});

for (const status of ['failed', 'cancelled']) {
  test(`a ${status} result leaves the invoice due`, async () => {
    const fixture = await createPendingEnrolment();

    const { outcome } = await confirmResult(fixture, await createSignedResult(fixture, { status }));

    assert.equal(outcome, status);
    assert.equal((await getInvoice(fixture)).status, 'due');
  });
}

for (const overrides of [{ amount: 100 }, { currency: 'NPR' }]) {
  test(`a paid result with another ${Object.keys(overrides)} goes to review and pays nothing`, async () => {
    const fixture = await createPendingEnrolment();

    const { outcome } = await confirmResult(fixture, await createSignedResult(fixture, overrides));

    assert.equal(outcome, 'unmatched');
    assert.equal((await getInvoice(fixture)).status, 'due');
    assert.deepEqual(await listReviewCauses(), [['amountMismatch', overrides.amount ?? 500_000]]);
  });
}

test('a second payment for a paid invoice goes to review', async () => {
  const fixture = await createPendingEnrolment();
  const secondResult = await createSignedResult(fixture, { paymentId: 'pay/second' });
  await postWebhook(await createSignedResult(fixture));

  await postWebhook(secondResult);

  assert.deepEqual(await listReviewCauses(), [['secondPayment', 500_000]]);
});

test('a payment for an order that a discount has outdated goes to review', async () => {
  const fixture = await createPendingEnrolment();
  const signedResult = await createSignedResult(fixture);
  await callAs(fixture.admin, grantDiscount, { ...fixture.enrolmentKey, requestId: 'request', amount: 100_000 });

  await postWebhook(signedResult);

  assert.deepEqual(await listReviewCauses(), [['amountMismatch', 500_000]]);
});

test('a payment for a cancelled enrolment goes to review', async () => {
  const fixture = await createPendingEnrolment();
  const signedResult = await createSignedResult(fixture);
  await callAs(fixture.student, cancelEnrolment, fixture.enrolmentKey);

  await postWebhook(signedResult);

  const [{ cause, studentName }] = await listPendingReviews();
  assert.deepEqual([cause, studentName], ['unknownInvoice', fixture.student.name]);
});

test('a payment for an unknown order goes to review', async () => {
  await postWebhook(await signResult({ status: 'paid', orderId: 'x', paymentId: 'p', amount: 700, currency: 'INR' }));

  assert.deepEqual(await listReviewCauses(), [['unknownInvoice', 700]]);
});

test('a payment does not lift a suspension', async () => {
  const fixture = await createSecondInstalmentFixture();
  await callAs(fixture.admin, setEnrolmentStatus, { ...fixture.enrolmentKey, status: 'suspended' });

  await postWebhook(await createSignedResult(fixture));

  assert.equal((await getInvoice(fixture)).status, 'paid');
  assert.equal(await getEnrolmentStatus(fixture), 'suspended');
});

test('a payment after a deletion request is recorded and gives no access', async () => {
  const fixture = await createPendingEnrolment();
  const signedResult = await createSignedResult(fixture);
  await db.doc(`users/${fixture.student.id}`).update({ deletionRequestedAt: new Date() });

  await postWebhook(signedResult);

  assert.equal((await getInvoice(fixture)).status, 'paid');
  assert.equal(await getEnrolmentStatus(fixture), 'suspended');
});

test('an order that activates an enrolment disallows cards', async () => {
  const fixture = await createPendingEnrolment();

  const { checkoutUrl } = await callAs(fixture.student, createOrder, fixture);

  assert.equal((await readSignedOrder(checkoutUrl)).allowCards, false);
});

test('an order for a later instalment allows cards', async () => {
  const fixture = await createSecondInstalmentFixture();

  const { checkoutUrl } = await callAs(fixture.student, createOrder, fixture);

  assert.equal((await readSignedOrder(checkoutUrl)).allowCards, true);
});

test("a linked parent pays a ward's invoice", async () => {
  const fixture = await createPendingEnrolment();
  const parent = await createUser(db, 'parent');
  await createParentLink(db, { parent, student: fixture.student });
  const parentFixture = { ...fixture, student: parent };

  await confirmResult(parentFixture, await createSignedResult(parentFixture));

  assert.equal(await getEnrolmentStatus(fixture), 'active');
});

for (const role of ['student', 'parent', 'teacher']) {
  test(`denies an unrelated ${role} an order`, async () => {
    const fixture = await createPendingEnrolment();

    await assertRejectsWithReason(callAs(await createUser(db, role), createOrder, fixture), 'permission-denied');
  });
}

test('refuses an order for a paid invoice', async () => {
  const fixture = await createPaidEnrolment();

  await assertRejectsWithReason(callAs(fixture.student, createOrder, fixture), 'invoice-not-open');
});

test('refuses an order when no checkout is configured', async () => {
  const fixture = await createPendingEnrolment();

  const orderPromise = createOrder(createContext({ caller: fixture.student, checkout: null }), fixture);

  await assertRejectsWithReason(orderPromise, 'service-unavailable');
});
