import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { EXPORT_PAGE_SIZE, exportCsvPage } from '../../../functions/features/exports/csvExport.js';
import { writeInBatches } from '../../../functions/runtime/documents.js';
import { createBatch, createDocument, createUser } from '../../support/factories.js';
import { createInvoice, createPaidInvoice } from '../../support/feeFactories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

const MARCH_EVENING = new Date('2027-03-10T18:00+05:30');

async function exportPage(request, role = 'admin') {
  const context = createContext({ caller: await createUser(db, role) });
  return exportCsvPage(context, { batchId: null, firstDate: '2027-03-01', lastDate: '2027-03-31', ...request });
}

function parseRows(text) {
  return Papa.parse(text, { header: true }).data;
}

async function exportRows(request) {
  return parseRows((await exportPage(request)).text);
}

async function createOwner(userFields) {
  return { batch: await createBatch(db), student: await createUser(db, 'student', userFields) };
}

test('exports an amount in major units', async () => {
  await createInvoice(db, { ...(await createOwner()), amount: 123_450 });

  const [row] = await exportRows({ kind: 'fees' });

  assert.deepEqual([row.Amount, row.Currency, row.Status], ['1234.5', 'INR', 'due']);
});

for (const [name, expectedCell] of [
  ['=1+1', "'=1+1"],
  ['Rao, "Anu"', 'Rao, "Anu"'],
  ['अनन्या राव', 'अनन्या राव'],
]) {
  test(`the name ${name} stays text`, async () => {
    await createInvoice(db, await createOwner({ name }));

    assert.equal((await exportRows({ kind: 'fees' }))[0].Student, expectedCell);
  });
}

test('exports the anonymised invoice of a deleted student', async () => {
  await createPaidInvoice(db, { ...(await createOwner()), studentName: null });

  assert.equal((await exportRows({ kind: 'fees' }))[0].Student, 'Deleted student');
});

test('omits the name of a hidden account', async () => {
  await createInvoice(db, await createOwner({ deletionRequestedAt: new Date() }));

  assert.equal((await exportRows({ kind: 'fees' }))[0].Student, 'Deleted student');
});

test('exports only the chosen batch', async () => {
  const owner = await createOwner();
  await createInvoice(db, owner);
  await createInvoice(db, await createOwner());

  const batchNames = (await exportRows({ kind: 'fees', batchId: owner.batch.id })).map((row) => row.Batch);

  assert.deepEqual(batchNames, [owner.batch.name]);
});

test("the period covers whole days in the institute's time zone", async () => {
  const owner = await createOwner();
  for (const localDateTime of ['2027-02-28T23:59', '2027-03-01T00:00', '2027-03-31T23:59', '2027-04-01T00:00']) {
    await createPaidInvoice(db, { ...owner, paidAt: new Date(`${localDateTime}+05:30`) });
  }

  const paidDates = (await exportRows({ kind: 'payments', batchId: owner.batch.id })).map((row) => row['Paid on']);

  assert.deepEqual(paidDates, ['2027-03-01', '2027-03-31']);
});

test('exports an absent student', async () => {
  const batch = await createBatch(db);
  const attendance = { sessionTitle: 'Torque', startAt: MARCH_EVENING, joinedAt: null, minutes: 0, isPresent: false };
  await createDocument(db, 'attendance', { ...attendance, batchId: batch.id, studentName: 'Om' });

  const [row] = await exportRows({ kind: 'attendance', batchId: batch.id });

  assert.deepEqual(Object.values(row), ['Om', batch.name, 'Torque', '2027-03-10', '18:00', 'absent', '', '0']);
});

test('a negative score stays a number', async () => {
  const batch = await createBatch(db);
  const attempt = { testTitle: 'Mock', submittedAt: MARCH_EVENING, score: -1, maxScore: 12, rank: 4, percentile: 0 };
  await createDocument(db, 'attempts', { ...attempt, batchId: batch.id, studentName: 'Om' });

  const [row] = await exportRows({ kind: 'scores', batchId: batch.id });

  assert.deepEqual(Object.values(row), ['Om', batch.name, 'Mock', '2027-03-10', '-1', '12', '4', '0']);
});

test('two pages join into one file with every row once', async () => {
  const batch = await createBatch(db);
  const studentNames = Array.from({ length: EXPORT_PAGE_SIZE + 1 }, (_, index) => `Student ${index}`);
  await writeInBatches(db, studentNames, (writeBatch, studentName) =>
    writeBatch.create(db.collection('attendance').doc(), { batchId: batch.id, studentName, startAt: MARCH_EVENING }),
  );

  const firstPage = await exportPage({ kind: 'attendance' });
  const secondPage = await exportPage({ kind: 'attendance', cursor: firstPage.nextCursor });

  const exportedNames = parseRows(firstPage.text + secondPage.text).map((row) => row.Student);
  assert.deepEqual(exportedNames.sort(), studentNames.sort());
  assert.equal(secondPage.nextCursor, null);
});

test('denies a teacher an export', async () => {
  await assertRejectsWithReason(exportPage({ kind: 'fees' }, 'teacher'), 'permission-denied');
});
