import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCharge } from '../../../functions/features/fees/adjustments.js';
import { endEnrolment } from '../../../functions/features/fees/enrolments.js';
import { submitUpiClaim } from '../../../functions/features/fees/upiClaims.js';
import { addPerson } from '../../../functions/features/roster/addPerson.js';
import { generateUpiReference, getDateFromToday } from '../../support/feeFactories.js';
import {
  callAs,
  createPaidEnrolment,
  createPendingEnrolment,
  getEnrolmentStatus,
  getStudentCount,
  listInvoiceStates,
  THREE_INSTALMENTS,
} from '../../support/feeFixture.js';
import { assertRejectsWithReason, db } from '../../support/functions.js';

function chargeStudent({ admin, enrolmentKey }) {
  return callAs(admin, addCharge, {
    ...enrolmentKey,
    requestId: 'request',
    amount: 30_000,
    dueDate: getDateFromToday(7),
  });
}

function removeStudent({ admin, enrolmentKey }) {
  return callAs(admin, endEnrolment, enrolmentKey);
}

async function listAuditedAmounts(action) {
  const { docs } = await db.collection('auditLog').where('action', '==', action).get();
  return docs.map((snapshot) => snapshot.get('details.amount'));
}

test('a retried charge adds one due invoice', async () => {
  const fixture = await createPaidEnrolment();

  await chargeStudent(fixture);
  await chargeStudent(fixture);

  assert.deepEqual(await listInvoiceStates(fixture), [
    ['paid', 500_000],
    ['due', 30_000],
  ]);
});

test('a charge is audited with its amount', async () => {
  await chargeStudent(await createPaidEnrolment());

  assert.deepEqual(await listAuditedAmounts('chargeAdded'), [30_000]);
});

test('a pending enrolment cannot be charged', async () => {
  await assertRejectsWithReason(chargeStudent(await createPendingEnrolment()), 'enrolment-unpaid');
});

test('ending an enrolment removes the student from the batch', async () => {
  const fixture = await createPaidEnrolment();

  await removeStudent(fixture);

  assert.equal(await getEnrolmentStatus(fixture), undefined);
  assert.equal(await getStudentCount(fixture), 0);
});

test('ending an enrolment keeps only its paid invoices', async () => {
  const fixture = await createPaidEnrolment(THREE_INSTALMENTS);

  await removeStudent(fixture);

  assert.deepEqual(await listInvoiceStates(fixture), [['paid', 500_000]]);
});

test('a retried end of an enrolment is audited once, with the unpaid amount', async () => {
  const fixture = await createPaidEnrolment(THREE_INSTALMENTS);

  await removeStudent(fixture);
  await removeStudent(fixture);

  assert.deepEqual(await listAuditedAmounts('enrolmentEnded'), [1_000_000]);
});

test('an enrolment with an undecided UPI claim cannot be ended', async () => {
  const fixture = await createPendingEnrolment();
  await callAs(fixture.student, submitUpiClaim, { invoiceId: fixture.invoiceId, reference: generateUpiReference() });

  await assertRejectsWithReason(removeStudent(fixture), 'claim-undecided');
});

test('importing a removed student counts their earlier payment once', async () => {
  const fixture = await createPaidEnrolment(THREE_INSTALMENTS);
  const { admin, batch, student } = fixture;
  await removeStudent(fixture);

  await callAs(admin, addPerson, { ...student, batchId: batch.id, paidAmount: 500_000 });

  assert.deepEqual(await listInvoiceStates(fixture), [
    ['paid', 500_000],
    ['due', 1_000_000],
  ]);
});
