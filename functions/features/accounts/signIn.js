import { HttpsError } from 'firebase-functions/v2/https';
import { buildUserDocument, newProfileSchema, requestOtpSchema, verifyOtpSchema } from '../../domain/accounts.js';
import { HOUR_MS, SECOND_MS } from '../../domain/durations.js';
import { getPhoneCountry } from '../../domain/phone.js';
import { createPermissionError } from '../../runtime/authorization.js';
import { getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { logError } from '../../runtime/logger.js';
import { consumeRateLimits } from '../../runtime/rateLimit.js';
import { createSignInToken, writeRoleClaim } from './authUsers.js';
import { isUnlinkedGoogleUser, linkGoogleIdentity } from './googleLink.js';
import {
  assertCodeCanBeSent,
  computeHmac,
  consumeCode,
  issueCode,
  RESEND_DELAY_MS,
  revokeCode,
} from './otpChallenges.js';
import { listUsersByPhone } from './userQueries.js';

export async function requestOtp(context, input) {
  const { otpSettings, smsSender, ipAddress } = context;
  const { phone } = parseInput(requestOtpSchema, input);

  const country = getPhoneCountry(phone);
  if (!otpSettings.allowedCountries.includes(country)) {
    throw new HttpsError('invalid-argument', `The country of phone (${country}) is not in allowedCountries`, {
      reason: 'country-not-allowed',
    });
  }
  await assertCodeCanBeSent(context, phone);
  const limits = otpSettings.hourlySendLimits;
  await consumeRateLimits(context, [
    { key: `otp-phone-${computeHmac(context, phone)}`, limit: limits.phone, windowMs: HOUR_MS },
    { key: `otp-ip-${computeHmac(context, ipAddress)}`, limit: limits.ipAddress, windowMs: HOUR_MS },
    { key: 'otp-total', limit: limits.total, windowMs: HOUR_MS },
  ]);

  const code = await issueCode(context, phone);
  try {
    await smsSender.sendSms({ phone, text: `${code} is your Marigold code. It works for 5 minutes. Do not share it.` });
  } catch (error) {
    logError('smsSender.sendSms failed', error);
    await revokeCode(context, phone);
    throw new HttpsError('unavailable', 'The SMS gateway did not accept the message', { reason: 'sms-unavailable' });
  }
  return { resendAfterSeconds: RESEND_DELAY_MS / SECOND_MS };
}

/** Returns a custom token whose `verifiedPhone` claim authorizes `createProfile` and nothing else. */
async function createSignUpToken({ auth, token }, { phone, isGoogleUser }) {
  const userId = isGoogleUser ? token.uid : (await auth.createUser({})).uid;
  await auth.setCustomUserClaims(userId, { verifiedPhone: phone });
  return auth.createCustomToken(userId);
}

export async function verifyOtp(context, input) {
  const { phone, code } = parseInput(verifyOtpSchema, input);
  await consumeCode(context, phone, code);

  const profiles = await listUsersByPhone(context.db, phone);
  const isGoogleUser = await isUnlinkedGoogleUser(context);
  if (profiles.length === 0) {
    return { token: await createSignUpToken(context, { phone, isGoogleUser }) };
  }

  const profile = profiles.find(({ deletionRequestedAt }) => !deletionRequestedAt);
  if (!profile) {
    throw createPermissionError('Every profile with this phone has deletionRequestedAt', 'account-hidden');
  }
  if (isGoogleUser) {
    await linkGoogleIdentity(context, profile);
  }
  return { token: await createSignInToken(context.auth, profile) };
}

/** Idempotent: a repeated call keeps the stored name and role. */
export async function createProfile({ db, auth, token, now }, input) {
  const { name, role } = parseInput(newProfileSchema, input);
  if (!token?.verifiedPhone) {
    throw createPermissionError('The ID token has no verifiedPhone claim');
  }
  const phone = token.verifiedPhone;

  const profile = await db.runTransaction(async (transaction) => {
    const storedProfile = await getDocument(db, 'users', token.uid, transaction);
    if (storedProfile) {
      return storedProfile;
    }
    if ((await listUsersByPhone(db, phone, transaction)).length > 0) {
      throw new HttpsError('already-exists', 'verifiedPhone was registered after its verification', {
        reason: 'phone-registered-meanwhile',
      });
    }
    const user = buildUserDocument({ role, name, phone, email: token.email ?? null, now });
    transaction.create(db.doc(`users/${token.uid}`), user);
    return { id: token.uid, ...user };
  });

  await writeRoleClaim(auth, profile);
}
