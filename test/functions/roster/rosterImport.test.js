import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { splitIntoChunks, sumValues } from '../../../functions/domain/arrays.js';
import { IMPORT_CHUNK_SIZE, NEW_PERSON } from '../../../functions/domain/roster.js';
import { listUsersByPhone } from '../../../functions/features/accounts/userQueries.js';
import { revokeParentLink } from '../../../functions/features/parents/parentLinks.js';
import { importRosterRows } from '../../../functions/features/roster/importRows.js';
import { previewRoster } from '../../../functions/features/roster/preview.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { createBatch, createEnrolledStudent, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, auth, createContext, db } from '../../support/functions.js';
import { buildRosterFile, formatRosterLines, generateRosterRows } from '../../support/rosterFactories.js';

const STUDENT_PHONE = '+919000000111';
const PARENT_PHONE = '+919000000211';
const STUDENT_LINE = 'Ira Menon,9000000111,Deepa Menon,9000000211,2000';
const SIBLING_LINE = 'Jai Menon,9000000211,Deepa Menon,9000000211,0';

let admin;
let batch;

beforeEach(async () => {
  admin = await createUser(db, 'admin');
  batch = await createBatch(db, { feeAmount: 500_000 });
});

async function previewLines(lines, caller = admin) {
  const input = { ...buildRosterFile(lines), batchId: batch.id, defaultCountry: 'IN' };
  return (await previewRoster(createContext({ caller }), input)).rows;
}

function importRows(rows, caller = admin) {
  return importRosterRows(createContext({ caller }), { batchId: batch.id, rows });
}

async function importLines(lines) {
  return importRows(await previewLines(lines));
}

async function listValues(collectionName, getValue) {
  return (await listDocuments(db.collection(collectionName))).map(getValue).sort();
}

function readImportedDocuments() {
  const collectionNames = ['users', 'enrolments', 'invoices', 'parentLinks', 'batches', 'auditLog'];
  return Promise.all(collectionNames.map((collectionName) => listDocuments(db.collection(collectionName))));
}

test('a preview writes nothing', async () => {
  const documentsBefore = await readImportedDocuments();

  await previewLines([STUDENT_LINE]);

  assert.deepEqual(await readImportedDocuments(), documentsBefore);
});

test("a preview gives each row's outcome in file order", async () => {
  await createUser(db, 'student', { name: 'om  RAO', phone: '+919000000001' });
  await createEnrolledStudent(db, batch, { name: 'Sana Ali', phone: '+919000000002' });

  const rows = await previewLines(['Z,9000000003', STUDENT_LINE, 'Om Rao,9000000001', 'Sana Ali,9000000002']);

  assert.deepEqual(
    rows.map(({ outcome }) => outcome),
    ['error', 'new', 'existing', 'enrolled'],
  );
});

test('creates a paid invoice and a due invoice for the rest', async () => {
  await importLines([STUDENT_LINE]);

  assert.deepEqual(await listValues('invoices', ({ status, amount }) => `${status} ${amount}`), [
    'due 300000',
    'paid 200000',
  ]);
});

test('activates the enrolments and counts them', async () => {
  await importLines([STUDENT_LINE, SIBLING_LINE]);

  assert.deepEqual(await listValues('enrolments', ({ status }) => status), ['active', 'active']);
  assert.equal((await getDocument(db, 'batches', batch.id)).studentCount, 2);
});

test('links two siblings to one parent', async () => {
  await importLines([STUDENT_LINE, SIBLING_LINE]);

  const parents = (await listUsersByPhone(db, PARENT_PHONE)).filter(({ role }) => role === 'parent');
  assert.deepEqual(
    parents.map(({ wardIds }) => wardIds.sort()),
    [await listValues('enrolments', ({ studentId }) => studentId)],
  );
  assert.deepEqual(await listValues('parentLinks', ({ status }) => status), ['approved', 'approved']);
});

test("links a parent's number without a name to the only parent on it", async () => {
  const parent = await createUser(db, 'parent', { phone: PARENT_PHONE });

  await importLines(['Ira Menon,9000000111,,9000000211']);

  assert.deepEqual(await listValues('parentLinks', ({ parentId }) => parentId), [parent.id]);
});

test('600 rows in an empty institute give each student one fee and one parent', async () => {
  const rows = await previewLines(formatRosterLines(generateRosterRows(600)));

  for (const chunk of splitIntoChunks(rows, IMPORT_CHUNK_SIZE)) {
    await importRows(chunk);
  }

  const [users, enrolments, invoices, links] = await readImportedDocuments();
  assert.deepEqual([users.length, enrolments.length, links.length], [1 + 600 + 300, 600, 600]);
  assert.equal(sumValues(invoices.map(({ amount }) => amount)), 600 * batch.feeAmount);
});

test('creates no Auth user', async () => {
  await importLines([STUDENT_LINE]);

  assert.deepEqual((await auth.listUsers()).users, []);
});

test('the same roster twice changes nothing', async () => {
  await importLines([STUDENT_LINE, SIBLING_LINE]);
  const documentsBefore = await readImportedDocuments();

  await importLines([STUDENT_LINE, SIBLING_LINE]);

  assert.deepEqual(await readImportedDocuments(), documentsBefore);
});

test('two concurrent imports create each invoice once', async () => {
  const rows = await previewLines([STUDENT_LINE]);

  await Promise.all([importRows(rows), importRows(rows)]);

  assert.deepEqual(await listValues('invoices', ({ amount }) => amount), [200_000, 300_000]);
});

test('an import that cannot enrol a student creates no profile', async (testContext) => {
  const rows = await previewLines([STUDENT_LINE]);
  const getCollection = db.collection.bind(db);
  const { mock } = testContext.mock.method(db, 'collection', (path) =>
    path === 'enrolments' ? assert.fail('Unavailable') : getCollection(path),
  );

  await assert.rejects(importRows(rows), /Unavailable/);

  mock.restore();
  assert.deepEqual(await listUsersByPhone(db, STUDENT_PHONE), []);
});

test('the same roster still matches after a change of name and number', async () => {
  await importLines([STUDENT_LINE]);
  const [student] = await listUsersByPhone(db, STUDENT_PHONE);
  await db.doc(`users/${student.id}`).update({ name: 'इरा', phone: '+919000000999' });

  const [row] = await previewLines([STUDENT_LINE]);

  assert.equal(row.outcome, 'enrolled');
});

test('a repeated import does not restore a revoked link', async () => {
  await importLines([STUDENT_LINE]);
  const [link] = await listDocuments(db.collection('parentLinks'));
  await revokeParentLink(createContext({ caller: admin }), link);

  await importLines([STUDENT_LINE]);

  assert.deepEqual(await listValues('parentLinks', ({ status }) => status), ['rejected']);
});

test('does not lift a suspension', async () => {
  await createEnrolledStudent(db, batch, { name: 'Ira Menon', phone: STUDENT_PHONE, status: 'suspended' });

  await importLines([STUDENT_LINE]);

  assert.deepEqual(await listValues('enrolments', ({ status }) => status), ['suspended']);
});

test('skips a near match without a decision', async () => {
  await createUser(db, 'student', { name: 'इरा', phone: STUDENT_PHONE });

  const { skippedRows } = await importLines([STUDENT_LINE]);

  assert.deepEqual(skippedRows, [{ rowNumber: 2, name: 'Ira Menon', reason: 'match-changed' }]);
});

test('enrols the near match that the admin chose', async () => {
  const student = await createUser(db, 'student', { name: 'Ira M', phone: STUDENT_PHONE });
  const [row] = await previewLines([STUDENT_LINE]);

  await importRows([{ ...row, decisions: { student: row.nearMatches[0].candidates[0] } }]);

  assert.deepEqual(await listValues('enrolments', ({ studentId }) => studentId), [student.id]);
});

test('creates a second profile when the admin rejects the near match', async () => {
  await createUser(db, 'student', { name: 'Mira Menon', phone: STUDENT_PHONE });
  const [row] = await previewLines([STUDENT_LINE]);

  await importRows([{ ...row, decisions: { student: NEW_PERSON } }]);

  assert.equal((await listUsersByPhone(db, STUDENT_PHONE)).length, 2);
});

test("a batch's student with the same name and another number is a near match", async () => {
  const { name, phone } = await createEnrolledStudent(db, batch, { name: 'Ira Menon' });

  const [row] = await previewLines([STUDENT_LINE]);

  assert.deepEqual(row.nearMatches, [{ role: 'student', candidates: [{ name, phone }] }]);
});

test("two spellings of a parent's name in one file can be merged", async () => {
  const [firstRow, secondRow] = await previewLines([STUDENT_LINE, 'Jai Menon,9000000112,Mrs. Deepa,9000000211']);

  await importRows([firstRow, { ...secondRow, decisions: { parent: secondRow.nearMatches[0].candidates[0] } }]);

  assert.deepEqual(await listValues('parentLinks', ({ parentName }) => parentName), ['Deepa Menon', 'Deepa Menon']);
});

const PROTECTED_PROFILES = [
  ['teacher', { phone: STUDENT_PHONE }, 'staff-phone-shared'],
  ['admin', { phone: PARENT_PHONE }, 'staff-phone-shared'],
  ['student', { name: 'Ira Menon', phone: STUDENT_PHONE, deletionRequestedAt: new Date() }, 'user-hidden'],
  ['parent', { name: 'Deepa', phone: PARENT_PHONE, deletionRequestedAt: new Date() }, 'user-hidden'],
];

for (const [role, fields, expectedReason] of PROTECTED_PROFILES) {
  test(`skips a row that matches a protected ${role} with ${expectedReason}`, async () => {
    await createUser(db, role, fields);
    const documentsBefore = await readImportedDocuments();

    const { skippedRows } = await importLines([STUDENT_LINE]);

    assert.equal(skippedRows[0].reason, expectedReason);
    assert.deepEqual(await readImportedDocuments(), documentsBefore);
  });
}

const LAST_ROW_ERRORS = {
  'paid-above-fee': ['Om Rao,9000000001,,,5000.01'],
  'country-not-allowed': ['Om Rao,+12025550123'],
  'ward-limit': Array.from({ length: 9 }, (_, index) => `Child ${index},900000000${index},Deepa,9000000211`),
};

for (const [expectedReason, lines] of Object.entries(LAST_ROW_ERRORS)) {
  test(`a preview reports ${expectedReason}`, async () =>
    assert.equal((await previewLines(lines)).at(-1).reason, expectedReason));
}

test('refuses a file without students', () => assertRejectsWithReason(previewLines([]), 'roster-empty'));

test('denies a teacher a preview', async () => {
  await assertRejectsWithReason(previewLines([STUDENT_LINE], await createUser(db, 'teacher')), 'permission-denied');
});

test('denies a teacher an import', async () => {
  const rows = await previewLines([STUDENT_LINE]);

  await assertRejectsWithReason(importRows(rows, await createUser(db, 'teacher')), 'permission-denied');
});
