import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { MINUTE_MS, SECOND_MS } from '../../../functions/domain/durations.js';
import { verifyOtp } from '../../../functions/features/accounts/signIn.js';
import { listDocuments } from '../../../functions/runtime/documents.js';
import { createUser, generatePhoneNumber } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { requestCode } from '../../support/otp.js';

const phone = '+919000000001';

function getTimeAfter(minuteCount) {
  return new Date(Date.now() + minuteCount * MINUTE_MS);
}

function verifyCode(code, contextOverrides) {
  return verifyOtp(createContext(contextOverrides), { phone, code });
}

function verifyWrongCodes(correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.allSettled(Array.from({ length: attemptCount }, () => verifyCode(wrongCode)));
}

function buildOtpSettings(limits) {
  const { otpSettings } = createContext();
  return { ...otpSettings, hourlySendLimits: { ...otpSettings.hourlySendLimits, ...limits } };
}

test('returns a token for the profile with the phone', async () => {
  const student = await createUser(db, 'student', { phone });

  const { token } = await verifyCode(await requestCode('+91 90000 00001'));

  assert.equal(decodeJwt(token).uid, student.id);
});

test('stores neither the code nor the phone', async () => {
  const code = await requestCode(phone);

  const challenges = await listDocuments(db.collection('otpChallenges'));

  assert.equal(challenges.length, 1);
  assert.doesNotMatch(JSON.stringify(challenges), new RegExp(`\\b${code}\\b|9000000001`));
});

test('compares at most 5 of 20 concurrent wrong codes', async () => {
  const results = await verifyWrongCodes(await requestCode(phone), 20);

  const comparisonCount = results.filter(({ reason }) => reason.details?.reason === 'otp-mismatch').length;

  assert.ok(comparisonCount >= 1 && comparisonCount <= 5, `comparisonCount is ${comparisonCount}`);
});

test('rejects a code that was used', async () => {
  const code = await requestCode(phone);
  await verifyCode(code);

  await assertRejectsWithReason(verifyCode(code), 'otp-expired');
});

test('rejects a code after 5 minutes', async () => {
  const code = await requestCode(phone);

  await assertRejectsWithReason(verifyCode(code, { now: getTimeAfter(5) }), 'otp-expired');
});

test('preserves the attempt count across a resend', async () => {
  await verifyWrongCodes(await requestCode(phone), 1);

  const [result] = await verifyWrongCodes(await requestCode(phone, { now: getTimeAfter(1) }), 1);

  assert.equal(result.reason.details.count, 3);
});

async function exhaustAttempts() {
  const code = await requestCode(phone);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await verifyWrongCodes(code, 1);
  }
  return code;
}

test('rejects the correct code after 5 wrong codes', async () => {
  await assertRejectsWithReason(verifyCode(await exhaustAttempts()), 'otp-attempts-exceeded');
});

test('resets the attempt count after 15 minutes', async () => {
  await exhaustAttempts();
  const now = getTimeAfter(15);

  const { token } = await verifyCode(await requestCode(phone, { now }), { now });

  assert.ok(token);
});

test('refuses a resend within 30 seconds', async () => {
  const sentAt = new Date();
  await requestCode(phone, { now: sentAt });

  const resendPromise = requestCode(phone, { now: new Date(sentAt.getTime() + 29 * SECOND_MS) });

  await assertRejectsWithReason(resendPromise, 'otp-already-sent');
});

test('allows an immediate resend after a gateway failure', async () => {
  const smsSender = { sendSms: () => Promise.reject(new Error('Connection refused')) };
  await assertRejectsWithReason(requestCode(phone, { smsSender }), 'sms-unavailable');

  assert.match(await requestCode(phone), /^\d{6}$/);
});

test('limits sends per phone', async () => {
  const otpSettings = buildOtpSettings({ phone: 1 });
  await requestCode(phone, { otpSettings });

  await assertRejectsWithReason(requestCode(phone, { otpSettings, now: getTimeAfter(1) }), 'rate-limited');
});

for (const limitName of ['ipAddress', 'total']) {
  test(`applies the ${limitName} limit across phones`, async () => {
    const otpSettings = buildOtpSettings({ [limitName]: 1 });
    await requestCode(phone, { otpSettings });

    await assertRejectsWithReason(requestCode(generatePhoneNumber(), { otpSettings }), 'rate-limited');
  });
}

test('refuses a country that is not allowed', async () => {
  await assertRejectsWithReason(requestCode('+12025550123'), 'country-not-allowed');
});

test('refuses a hidden account', async () => {
  await createUser(db, 'student', { phone, deletionRequestedAt: new Date() });

  await assertRejectsWithReason(verifyCode(await requestCode(phone)), 'account-hidden');
});
