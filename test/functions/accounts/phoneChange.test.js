import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { createSignInToken } from '../../../functions/features/accounts/authUsers.js';
import { updateUserPhone } from '../../../functions/features/accounts/phoneChange.js';
import { verifyOtp } from '../../../functions/features/accounts/signIn.js';
import { loadCaller } from '../../../functions/runtime/authorization.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createUser, generatePhoneNumber } from '../../support/factories.js';
import { assertRejectsWithReason, auth, createContext, db } from '../../support/functions.js';
import { createGoogleUser } from '../../support/googleUsers.js';
import { requestCode } from '../../support/otp.js';

async function changePhone(user, phone = generatePhoneNumber(), callerRole = 'admin') {
  const caller = await createUser(db, callerRole);
  await updateUserPhone(createContext({ caller }), { userId: user.id, phone });
  return phone;
}

/** Returns the decoded ID token that exchanging `customToken` a second from now would give. */
function buildIdToken(customToken) {
  const { uid, claims } = decodeJwt(customToken);
  return { uid, role: 'student', auth_time: Math.ceil(Date.now() / SECOND_MS) + 1, ...claims };
}

test('the new number signs in to the same profile', async () => {
  const student = await createUser(db, 'student');
  const phone = await changePhone(student);
  const code = await requestCode(phone);

  const { token } = await verifyOtp(createContext(), { phone, code });

  assert.equal((await loadCaller(db, buildIdToken(token))).id, student.id);
});

test("denies every callable to the previous holder's token, even if it is exchanged after the change", async () => {
  const student = await createUser(db, 'student');
  const customToken = await createSignInToken(auth, student);

  await changePhone(student);

  await assertRejectsWithReason(loadCaller(db, buildIdToken(customToken)), 'permission-denied');
});

test("denies the previous holder's Google session", async () => {
  const student = await createUser(db, 'student');
  const idToken = { uid: student.id, role: 'student', auth_time: Math.floor(Date.now() / SECOND_MS) };

  await changePhone(student);

  await assertRejectsWithReason(loadCaller(db, idToken), 'permission-denied');
});

test('revokes the refresh tokens', async (testContext) => {
  const student = await createUser(db, 'student');
  await auth.createUser({ uid: student.id });
  const { mock } = testContext.mock.method(auth, 'revokeRefreshTokens');

  await changePhone(student);

  assert.deepEqual(mock.calls[0].arguments, [student.id]);
});

test("unlinks the previous holder's Google identity", async () => {
  const student = await createUser(db, 'student');
  await createGoogleUser(auth, student.id);

  await changePhone(student);

  assert.deepEqual((await auth.getUser(student.id)).providerData, []);
});

test("removes the previous holder's push token", async () => {
  const student = await createUser(db, 'student', { pushId: 'token', pushPlatform: 'android' });

  await changePhone(student);

  assert.equal((await getDocument(db, 'users', student.id)).pushId, null);
});

for (const [role, holderRole] of [
  ['student', 'teacher'],
  ['teacher', 'student'],
]) {
  test(`refuses to give a ${role} the number of a ${holderRole}`, async () => {
    const { phone } = await createUser(db, holderRole);

    await assertRejectsWithReason(changePhone(await createUser(db, role), phone), 'staff-phone-shared');
  });
}

test('refuses a number that cannot receive an OTP', async () => {
  await assertRejectsWithReason(changePhone(await createUser(db, 'student'), '+12025550123'), 'country-not-allowed');
});

test('refuses a hidden profile', async () => {
  await assertRejectsWithReason(
    changePhone(await createUser(db, 'student', { deletionRequestedAt: new Date() })),
    'user-hidden',
  );
});

test('denies a teacher changing a number', async () => {
  const student = await createUser(db, 'student');

  await assertRejectsWithReason(changePhone(student, generatePhoneNumber(), 'teacher'), 'permission-denied');
});
