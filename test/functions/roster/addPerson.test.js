import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPerson } from '../../../functions/features/roster/addPerson.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { createBatch, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

const phone = '+919000000111';

async function submitPerson(fields, callerRole = 'admin') {
  const caller = await createUser(db, callerRole);
  return addPerson(createContext({ caller }), { role: 'student', name: 'Ira Menon', phone, ...fields });
}

test('adds a teacher', async () => {
  const { userId } = await submitPerson({ role: 'teacher' });

  assert.equal((await getDocument(db, 'users', userId)).role, 'teacher');
});

test('adding a student twice records the paid amount once', async () => {
  const fields = { batchId: (await createBatch(db, { feeAmount: 500_000 })).id, paidAmount: 100_000 };

  await submitPerson(fields);
  await submitPerson(fields);

  assert.deepEqual(
    (await listDocuments(db.collection('invoices'))).map(({ amount }) => amount).sort(),
    [100_000, 400_000],
  );
});

test("refuses a teacher on a family's number", async () => {
  await createUser(db, 'parent', { phone });

  await assertRejectsWithReason(submitPerson({ role: 'teacher' }), 'staff-phone-shared');
});

test('refuses a number that has only hidden profiles', async () => {
  await createUser(db, 'student', { phone, deletionRequestedAt: new Date() });

  await assertRejectsWithReason(submitPerson(), 'phone-hidden');
});

test('refuses a paid amount above the fee', async () => {
  const batch = await createBatch(db);

  await assertRejectsWithReason(submitPerson({ batchId: batch.id, paidAmount: batch.feeAmount + 1 }), 'paid-above-fee');
});

test('refuses the admin role', () => assertRejectsWithReason(submitPerson({ role: 'admin' }), 'invalid-input'));

test('denies a teacher', () => assertRejectsWithReason(submitPerson({}, 'teacher'), 'permission-denied'));
