import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { setUserRole } from '../../../functions/features/accounts/roles.js';
import { listUsersByPhone, listVisibleAdmins } from '../../../functions/features/accounts/userQueries.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createBatchWithMembers, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, auth, createContext, db, projectId } from '../../support/functions.js';

async function changeRole(user, role, caller) {
  return setUserRole(createContext({ caller: caller ?? (await createUser(db, 'admin')) }), { userId: user.id, role });
}

function runFirstAdminScript() {
  const scriptArguments = ['--project', projectId, '--name', 'Nisha Varma', '--phone', '+91 90000 00901'];
  return promisify(execFile)(process.execPath, ['deploy/createFirstAdmin.js', ...scriptArguments]);
}

test('writes the role to the document and the claim', async () => {
  const user = await createUser(db, 'student');

  await changeRole(user, 'teacher');

  assert.equal((await getDocument(db, 'users', user.id)).role, 'teacher');
  assert.equal((await auth.getUser(user.id)).customClaims.role, 'teacher');
});

test('denies a teacher changing a role', async () => {
  const teacher = await createUser(db, 'teacher');

  await assertRejectsWithReason(changeRole(teacher, 'admin', teacher), 'permission-denied');
});

test('refuses to demote the last admin', async () => {
  const admin = await createUser(db, 'admin');

  await assertRejectsWithReason(changeRole(admin, 'teacher', admin), 'last-admin');
});

test('leaves one admin when two admins demote each other concurrently', async () => {
  const [firstAdmin, secondAdmin] = [await createUser(db, 'admin'), await createUser(db, 'admin')];

  await Promise.allSettled([
    changeRole(firstAdmin, 'teacher', secondAdmin),
    changeRole(secondAdmin, 'teacher', firstAdmin),
  ]);

  assert.equal((await listVisibleAdmins(db, 2)).length, 1);
});

test('refuses a staff role on a shared phone', async () => {
  const student = await createUser(db, 'student');
  const parent = await createUser(db, 'parent', { phone: student.phone });

  await assertRejectsWithReason(changeRole(parent, 'teacher'), 'staff-phone-shared');
});

test('removes a demoted teacher from their batches', async () => {
  const { teacher, batch } = await createBatchWithMembers(db);

  await changeRole(teacher, 'parent');

  assert.deepEqual((await getDocument(db, 'batches', batch.id)).teacherIds, []);
});

test('creates the first admin from the command line', async () => {
  await runFirstAdminScript();

  const [admin] = await listUsersByPhone(db, '+919000000901');
  assert.equal(admin.role, 'admin');
});

test('refuses the first-admin script once an admin exists', async () => {
  await createUser(db, 'admin');

  await assert.rejects(runFirstAdminScript(), /An admin exists/);
});
