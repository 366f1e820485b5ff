import assert from 'node:assert/strict';
import { test } from 'node:test';
import { propagateUserName } from '../../../functions/features/accounts/displayNames.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createBatchWithMembers, createUser } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';

test("copies a teacher's new name to their batches", async () => {
  const { teacher, batch } = await createBatchWithMembers(db);
  await db.doc(`users/${teacher.id}`).update({ name: 'Ravi Iyer' });

  await propagateUserName(createContext(), { before: teacher, after: { ...teacher, name: 'Ravi Iyer' } });

  assert.deepEqual((await getDocument(db, 'batches', batch.id)).teacherNames, { [teacher.id]: 'Ravi Iyer' });
});

test("copies a student's new name to due invoices and not to paid ones", async () => {
  const student = await createUser(db, 'student', { name: 'Om Rao' });
  for (const status of ['due', 'paid']) {
    await db.doc(`invoices/${status}`).set({ status, studentId: student.id, studentName: 'Om' });
  }

  await propagateUserName(createContext(), { before: { ...student, name: 'Om' }, after: student });

  assert.equal((await getDocument(db, 'invoices', 'due')).studentName, 'Om Rao');
  assert.equal((await getDocument(db, 'invoices', 'paid')).studentName, 'Om');
});
