import assert from 'node:assert/strict';
import { test } from 'node:test';
import { propagateUserName } from '../../../functions/features/accounts/displayNames.js';
import { createProfile } from '../../../functions/features/accounts/signIn.js';
import { assertActiveStudent, loadCaller } from '../../../functions/runtime/authorization.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createBatch, createBatchWithMembers, createEnrolledStudent, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, auth, createContext, db } from '../../support/functions.js';

const signUpToken = { uid: 'new-user', verifiedPhone: '+919000000001' };

function submitProfile(profile, token = signUpToken) {
  return createProfile(createContext({ token }), { name: 'Ananya Rao', role: 'student', ...profile });
}

for (const name of ['Om', "D'Souza", 'अनन्या राव']) {
  test(`accepts the name ${name}`, async () => {
    await submitProfile({ name });

    assert.equal((await getDocument(db, 'users', 'new-user')).name, name);
  });
}

test('writes the role claim of a new profile', async () => {
  await submitProfile({ role: 'parent' });

  assert.deepEqual((await auth.getUser('new-user')).customClaims, { role: 'parent' });
});

test('refuses a staff role at sign-up', () =>
  assertRejectsWithReason(submitProfile({ role: 'admin' }), 'invalid-input'));

test('refuses a token without a verified phone', () =>
  assertRejectsWithReason(submitProfile({}, { uid: 'new-user' }), 'permission-denied'));

test('never changes an existing role', async () => {
  await submitProfile({ role: 'student' });

  await submitProfile({ role: 'parent' });

  assert.equal((await getDocument(db, 'users', 'new-user')).role, 'student');
});

test('refuses a phone that a teacher received after the verification', async () => {
  await createUser(db, 'teacher', { phone: signUpToken.verifiedPhone });

  await assertRejectsWithReason(submitProfile({}), 'phone-registered-meanwhile');
});

test("denies a demoted teacher's unexpired token", async () => {
  const user = await createUser(db, 'student');

  await assertRejectsWithReason(loadCaller(db, { uid: user.id, role: 'teacher' }), 'permission-denied');
});

test("denies a hidden account's unexpired token", async () => {
  const user = await createUser(db, 'student', { deletionRequestedAt: new Date() });

  await assertRejectsWithReason(loadCaller(db, { uid: user.id, role: 'student' }), 'permission-denied');
});

test('denies a suspended student', async () => {
  const batch = await createBatch(db);
  const student = await createEnrolledStudent(db, batch, { status: 'suspended' });

  await assertRejectsWithReason(assertActiveStudent(db, student, batch.id), 'not-enrolled');
});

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
