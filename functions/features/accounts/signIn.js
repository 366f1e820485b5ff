import { HttpsError } from 'firebase-functions/v2/https';
import { buildUserDocument, newProfileSchema, requestOtpSchema, verifyOtpSchema } from '../../domain/accounts.js';
import { HOUR_MS, SECOND_MS } from '../../domain/durations.js';
import { chooseProfileSchema } from '../../domain/family.js';
import { createPermissionError } from '../../runtime/authorization.js';
import { getDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { logError } from '../../runtime/logger.js';
import { consumeRateLimits } from '../../runtime/rateLimit.js';
import { createSignInToken, deleteAuthUser, writeRoleClaim } from './authUsers.js';
import { describeFamilyProfiles, getFamilyProfile } from './familyProfiles.js';
import { isUnlinkedGoogleUser, linkGoogleIdentity } from './googleLink.js';
import {
  assertCodeCanBeSent,
  assertCountryAllowed,
  computeHmac,
  consumeCode,
  issueCode,
  RESEND_DELAY_MS,
  revokeCode,
} from './otpChallenges.js';
import { hasPin, savePin, verifyPin } from './parentPins.js';
import { issueTicket, verifyTicket } from './signInTickets.js';
import { listUsersByPhone } from './userQueries.js';

export async function requestOtp(context, input) {
  const { otpSettings, smsSender, ipAddress } = context;
  const { phone } = parseInput(requestOtpSchema, input);

  assertCountryAllowed(context, phone);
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
async function createSignUpToken(context, phone) {
  const { auth, token } = context;
  const userId = (await isUnlinkedGoogleUser(context)) ? token.uid : (await auth.createUser({})).uid;
  await auth.setCustomUserClaims(userId, { verifiedPhone: phone });
  return auth.createCustomToken(userId);
}

async function completeSignIn(context, profile, { canLinkGoogle }) {
  const { auth, token } = context;
  const isGoogleUser = await isUnlinkedGoogleUser(context);
  if (isGoogleUser) {
    await (canLinkGoogle ? linkGoogleIdentity(context, profile) : deleteAuthUser(auth, token.uid));
  }
  return { token: await createSignInToken(auth, profile), isGoogleLinkRefused: isGoogleUser && !canLinkGoogle };
}

/** Returns `{ token }`, or for a shared number `{ profiles, ticket }`, which `chooseProfile` completes. */
export async function verifyOtp(context, input) {
  const { phone, code } = parseInput(verifyOtpSchema, input);
  await consumeCode(context, phone, code);

  const profiles = await listUsersByPhone(context.db, phone);
  if (profiles.length === 0) {
    return { token: await createSignUpToken(context, phone) };
  }
  if (profiles.every(({ deletionRequestedAt }) => deletionRequestedAt)) {
    throw createPermissionError('Every profile with this phone has deletionRequestedAt', 'account-hidden');
  }
  if (profiles.length === 1) {
    return completeSignIn(context, profiles[0], { canLinkGoogle: true });
  }
  return { profiles: await describeFamilyProfiles(context.db, profiles), ticket: await issueTicket(context, phone) };
}

export async function chooseProfile(context, input) {
  const { ticket, userId, pin } = parseInput(chooseProfileSchema, input);
  const phone = await verifyTicket(context, ticket);
  const profile = await getFamilyProfile(context.db, { userId, phone });

  const isParent = profile.role === 'parent';
  if (isParent) {
    await ((await hasPin(context.db, userId)) ? verifyPin(context, userId, pin) : savePin(context, userId, pin));
  }
  // The Google account of a shared phone would open a parent's profile without the PIN.
  return completeSignIn(context, profile, { canLinkGoogle: !isParent });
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
