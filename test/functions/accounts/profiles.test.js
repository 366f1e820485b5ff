import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProfile } from '../../../functions/features/accounts/signIn.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createUser } from '../../support/factories.js';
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
