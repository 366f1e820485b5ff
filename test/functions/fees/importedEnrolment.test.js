import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transferEnrolment } from '../../../functions/features/fees/enrolments.js';
import { enrolImportedStudents } from '../../../functions/features/fees/importedEnrolment.js';
import { createBatch, createEnrolledStudent, createUser } from '../../support/factories.js';
import {
  callAs,
  createPendingEnrolment,
  getEnrolmentStatus,
  getStudentCount,
  listInvoices,
  listInvoiceStates,
} from '../../support/feeFixture.js';
import { createContext, db } from '../../support/functions.js';

const PART_PAID_STATES = [
  ['paid', 200_000],
  ['due', 300_000],
];

async function createRow(paidAmount = 200_000) {
  return { batch: await createBatch(db), student: await createUser(db, 'student'), paidAmount };
}

function importRows(batch, rows) {
  return db.runTransaction((transaction) => enrolImportedStudents(createContext(), transaction, batch, rows));
}

function importRow({ batch, ...row }) {
  return importRows(batch, [row]);
}

for (const [paidAmount, expectedStates] of [
  [0, [['due', 500_000]]],
  [200_000, PART_PAID_STATES],
  [500_000, [['paid', 500_000]]],
]) {
  test(`a paidAmount of ${paidAmount} gives an active enrolment whose invoices sum to the fee`, async () => {
    const row = await createRow(paidAmount);

    await importRow(row);

    assert.equal(await getEnrolmentStatus(row), 'active');
    assert.deepEqual(await listInvoiceStates(row), expectedStates);
  });
}

test('a repeated import adds no amount', async () => {
  const row = await createRow();
  await importRow(row);

  await importRow(row);

  assert.deepEqual(await listInvoiceStates(row), PART_PAID_STATES);
});

test('concurrent imports of one row add its amount once', async () => {
  const row = await createRow();

  await Promise.all([importRow(row), importRow(row), importRow(row)]);

  assert.deepEqual(await listInvoiceStates(row), PART_PAID_STATES);
});

test('an imported amount has no receipt number and is not counted as collected', async () => {
  const row = await createRow();

  await importRow(row);

  const [{ receiptNumber, collectedAmount }] = await listInvoices(row);
  assert.deepEqual([receiptNumber, collectedAmount], [null, 0]);
});

test('an import activates a pending enrolment and pays its existing invoice', async () => {
  const fixture = await createPendingEnrolment();

  await importRow({ ...fixture, paidAmount: 200_000 });

  assert.equal(await getEnrolmentStatus(fixture), 'active');
  assert.deepEqual(await listInvoiceStates(fixture), PART_PAID_STATES);
});

test('an import does not lift a suspension', async () => {
  const batch = await createBatch(db);
  const row = { batch, student: await createEnrolledStudent(db, batch, { status: 'suspended' }), paidAmount: 0 };

  await importRow(row);

  assert.equal(await getEnrolmentStatus(row), 'suspended');
});

test('an import does not enrol a transferred student again', async () => {
  const row = await createRow();
  await importRow(row);
  await callAs(await createUser(db, 'admin'), transferEnrolment, {
    batchId: row.batch.id,
    studentId: row.student.id,
    targetBatchId: (await createBatch(db)).id,
    extraAmount: 0,
  });

  await importRow(row);

  assert.deepEqual(await listInvoiceStates(row), PART_PAID_STATES);
});

test('a student who owes two batches has one invoice with isOldestDue', async () => {
  const row = await createRow();
  await importRow(row);

  await importRow({ ...row, batch: await createBatch(db) });

  assert.equal((await listInvoices(row)).filter(({ isOldestDue }) => isOldestDue).length, 1);
});

test('a student who is in two rows is enrolled once', async () => {
  const row = await createRow();

  await importRows(row.batch, [row, row]);

  assert.deepEqual(await listInvoiceStates(row), PART_PAID_STATES);
});

test('a repeated import of more students than one query matches counts each once', async () => {
  const batch = await createBatch(db);
  const students = await Promise.all(Array.from({ length: 31 }, () => createUser(db, 'student')));
  const rows = students.map((student) => ({ student, paidAmount: 0 }));
  await importRows(batch, rows);

  await importRows(batch, rows);

  assert.equal(await getStudentCount({ batch }), 31);
});
