import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestDeletion, restoreUser } from '../../../functions/features/privacy/deletionRequests.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createBatch, createEnrolledStudent, createUser } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';

const UNREACHABLE_AUTH = { getUsers: () => Promise.reject(new Error('Auth is unreachable')) };

async function createCountedStudent() {
  const batch = await createBatch(db);
  const student = await createEnrolledStudent(db, batch);
  await db.doc(`batches/${batch.id}`).update({ studentCount: 1 });
  return { batch, student };
}

// A hidden account cannot repeat its request, so nothing that matters can follow the first commit.
test('requestDeletion has lowered studentCount when it stops after hiding the account', async () => {
  const { batch, student } = await createCountedStudent();

  await assert.rejects(requestDeletion(createContext({ caller: student, auth: UNREACHABLE_AUTH })), /unreachable/);

  assert.equal((await getDocument(db, 'batches', batch.id)).studentCount, 0);
});

test('restoreUser leaves the request pending when it cannot enable the sign-in', async () => {
  const { student } = await createCountedStudent();
  await requestDeletion(createContext({ caller: student }));
  const context = createContext({ caller: await createUser(db, 'admin'), auth: UNREACHABLE_AUTH });

  await assert.rejects(restoreUser(context, { userId: student.id }), /unreachable/);

  assert.notEqual((await getDocument(db, 'users', student.id)).deletionRequestedAt, null);
});
