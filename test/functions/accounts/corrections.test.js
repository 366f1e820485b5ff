import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateUserName } from '../../../functions/features/accounts/displayNames.js';
import { requestUserDeletion } from '../../../functions/features/privacy/deletionRequests.js';
import { getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

async function createAdminContext() {
  return createContext({ caller: await createUser(db, 'admin') });
}

test("an admin corrects a person's name", async () => {
  const student = await createUser(db, 'student', { name: 'Kabir Sinhg' });

  await updateUserName(await createAdminContext(), { userId: student.id, name: 'Kabir Singh' });

  assert.equal((await getDocument(db, 'users', student.id)).name, 'Kabir Singh');
});

test('a corrected name cannot equal that of a sibling on the same number', async () => {
  const student = await createUser(db, 'student');
  const sibling = await createUser(db, 'student', { phone: student.phone });

  const updatePromise = updateUserName(await createAdminContext(), { userId: student.id, name: sibling.name });

  await assertRejectsWithReason(updatePromise, 'profile-exists');
});

test("an admin's deletion request hides the person and not the admin", async () => {
  const context = await createAdminContext();
  const student = await createUser(db, 'student');

  await requestUserDeletion(context, { userId: student.id });

  assert.deepEqual((await getDocument(db, 'users', student.id)).deletionRequestedAt, context.now);
  assert.equal((await getDocument(db, 'users', context.caller.id)).deletionRequestedAt, null);
});

test("an admin's deletion request is audited as the admin's action", async () => {
  const context = await createAdminContext();
  const student = await createUser(db, 'student');

  await requestUserDeletion(context, { userId: student.id });

  const [{ action, actorId, targetId }] = await listDocuments(db.collection('auditLog'));
  assert.deepEqual([action, actorId, targetId], ['deletionStarted', context.caller.id, student.id]);
});

test('the last admin cannot request their own deletion by id', async () => {
  const context = await createAdminContext();

  await assertRejectsWithReason(requestUserDeletion(context, { userId: context.caller.id }), 'last-admin');
});
