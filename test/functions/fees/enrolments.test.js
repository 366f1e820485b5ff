import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cancelEnrolment,
  enrolStudent,
  setEnrolmentStatus,
  transferEnrolment,
} from '../../../functions/features/fees/enrolments.js';
import { saveFeePlan } from '../../../functions/features/fees/feePlans.js';
import { submitUpiClaim } from '../../../functions/features/fees/upiClaims.js';
import { createBatch, createEnrolment, createUser } from '../../support/factories.js';
import { getDateFromToday } from '../../support/feeFactories.js';
import {
  callAs,
  createPaidEnrolment,
  createPendingEnrolment,
  getEnrolmentStatus,
  getInvoice,
  getStudentCount,
  listInvoices,
  listInvoiceStates,
  recordCashPayment,
  THREE_INSTALMENTS,
} from '../../support/feeFixture.js';
import { assertRejectsWithReason, db } from '../../support/functions.js';

const { instalmentDueDates } = THREE_INSTALMENTS;

function setStatus({ admin, enrolmentKey }, status) {
  return callAs(admin, setEnrolmentStatus, { ...enrolmentKey, status });
}

function transferStudent({ admin, enrolmentKey }, targetBatch, extraAmount = 0) {
  return callAs(admin, transferEnrolment, { ...enrolmentKey, targetBatchId: targetBatch.id, extraAmount });
}

test('a saved fee plan gives a new student one invoice per instalment', async () => {
  const { admin, batch } = await createPendingEnrolment({ feeAmount: 1_000_000 });
  const student = await createUser(db, 'student');
  await callAs(admin, saveFeePlan, { batchId: batch.id, instalmentDueDates });

  await callAs(student, enrolStudent, { batchId: batch.id, studentId: student.id });

  const terms = (await listInvoices({ student })).map(({ amount, dueDate }) => [amount, dueDate]);
  assert.deepEqual(terms, [
    [333_400, getDateFromToday(0)],
    [333_300, instalmentDueDates[0]],
    [333_300, instalmentDueDates[1]],
  ]);
});

test("a saved fee plan leaves an enrolled student's invoices unchanged", async () => {
  const fixture = await createPendingEnrolment();

  await callAs(fixture.admin, saveFeePlan, { batchId: fixture.batch.id, instalmentDueDates });

  assert.deepEqual(await listInvoiceStates(fixture), [['due', 500_000]]);
});

test('refuses a fee plan whose dates are out of order', async () => {
  const feePlan = { batchId: 'batch', instalmentDueDates: instalmentDueDates.toReversed() };

  await assertRejectsWithReason(callAs(await createUser(db, 'admin'), saveFeePlan, feePlan), 'invalid-input');
});

test('refuses an enrolment in an archived batch', async () => {
  await assertRejectsWithReason(createPendingEnrolment({ active: false }), 'batch-closed');
});

test('refuses to enrol a teacher', async () => {
  const { admin, batch } = await createPendingEnrolment();
  const teacher = await createUser(db, 'teacher');

  const enrolment = callAs(admin, enrolStudent, { batchId: batch.id, studentId: teacher.id });

  await assertRejectsWithReason(enrolment, 'student-not-enrollable');
});

test('cancelling a pending enrolment removes it and its invoices', async () => {
  const fixture = await createPendingEnrolment(THREE_INSTALMENTS);

  await callAs(fixture.student, cancelEnrolment, fixture.enrolmentKey);

  assert.equal(await getEnrolmentStatus(fixture), undefined);
  assert.deepEqual(await listInvoices(fixture), []);
});

test('refuses to cancel an enrolment with a pending UPI claim', async () => {
  const { student, invoiceId, enrolmentKey } = await createPendingEnrolment();
  await callAs(student, submitUpiClaim, { invoiceId, reference: '402155667788' });

  await assertRejectsWithReason(callAs(student, cancelEnrolment, enrolmentKey), 'enrolment-has-payment');
});

test('a repeated suspension decrements studentCount once', async () => {
  const fixture = await createPaidEnrolment();

  await setStatus(fixture, 'suspended');
  await setStatus(fixture, 'suspended');

  assert.equal(await getStudentCount(fixture), 0);
});

test('an admin reinstates a suspended enrolment', async () => {
  const fixture = await createPaidEnrolment();
  await setStatus(fixture, 'suspended');

  await setStatus(fixture, 'active');

  assert.deepEqual([await getEnrolmentStatus(fixture), await getStudentCount(fixture)], ['active', 1]);
});

test('refuses to activate a pending enrolment without a payment', async () => {
  await assertRejectsWithReason(setStatus(await createPendingEnrolment(), 'active'), 'enrolment-unpaid');
});

test('an admin activates a pending enrolment after a part payment', async () => {
  const fixture = await createPendingEnrolment();
  await recordCashPayment(fixture, { amount: 300_000 });

  await setStatus(fixture, 'active');

  assert.equal(await getEnrolmentStatus(fixture), 'active');
});

test('a transfer moves the enrolment and studentCount', async () => {
  const source = await createPaidEnrolment();
  const target = { ...source, batch: await createBatch(db) };

  await transferStudent(source, target.batch);

  assert.deepEqual(await Promise.all([source, target].map(getEnrolmentStatus)), [undefined, 'active']);
  assert.deepEqual(await Promise.all([source, target].map(getStudentCount)), [0, 1]);
});

test('a transferred paid invoice keeps the batch name of its receipt', async () => {
  const fixture = await createPaidEnrolment();
  const targetBatch = await createBatch(db);

  await transferStudent(fixture, targetBatch);

  const { batchId, receiptBatchName } = await getInvoice(fixture);
  assert.deepEqual([batchId, receiptBatchName], [targetBatch.id, fixture.batch.name]);
});

test('a retried transfer adds its extra fee once', async () => {
  const fixture = await createPaidEnrolment();
  const targetBatch = await createBatch(db);

  await transferStudent(fixture, targetBatch, 300_000);
  await transferStudent(fixture, targetBatch, 300_000);

  assert.deepEqual(await listInvoiceStates(fixture), [
    ['paid', 500_000],
    ['due', 300_000],
  ]);
});

test('refuses a transfer to a batch in which the student is enrolled', async () => {
  const fixture = await createPaidEnrolment();

  await assertRejectsWithReason(transferStudent(fixture, fixture.batch), 'already-enrolled');
});

test('refuses to reinstate an enrolment that a deletion request has suspended', async () => {
  const fixture = await createPaidEnrolment();
  await createEnrolment(db, {
    batch: fixture.batch,
    student: fixture.student,
    status: 'suspended',
    isHiddenByDeletion: true,
  });

  await assertRejectsWithReason(setStatus(fixture, 'active'), 'user-hidden');
});
