import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { HttpsError } from 'firebase-functions/v2/https';
import { OTP_LENGTH } from '../../domain/accounts.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/durations.js';
import { getPhoneCountry } from '../../domain/phone.js';
import { getDocument } from '../../runtime/documents.js';

export const RESEND_DELAY_MS = 30 * SECOND_MS;

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

/** Codes, phone numbers and IP addresses are stored only as this keyed hash. */
export function computeHmac({ otpSettings }, text) {
  return createHmac('sha256', otpSettings.secret).update(text).digest('hex');
}

export function assertCountryAllowed({ otpSettings }, phone) {
  const country = getPhoneCountry(phone);
  if (!otpSettings.allowedCountries.includes(country)) {
    throw new HttpsError('invalid-argument', `The country of phone (${country}) is not in allowedCountries`, {
      reason: 'country-not-allowed',
    });
  }
}

function getAttemptCount(challenge, now) {
  return challenge?.attemptWindowEndsAt > now ? challenge.attemptCount : 0;
}

function assertAttemptsRemain(challenge, now) {
  if (getAttemptCount(challenge, now) >= MAX_ATTEMPT_COUNT) {
    throw new HttpsError('resource-exhausted', `attemptCount reached ${MAX_ATTEMPT_COUNT}`, {
      reason: 'otp-attempts-exceeded',
      retryAfterMinutes: Math.ceil((challenge.attemptWindowEndsAt - now) / MINUTE_MS),
    });
  }
}

/** Throws while `phone` is locked out or inside the resend delay. */
export async function assertCodeCanBeSent(context, phone, transaction) {
  const { db, now } = context;
  const challenge = await getDocument(db, 'otpChallenges', computeHmac(context, phone), transaction);
  assertAttemptsRemain(challenge, now);

  if (challenge?.codeHash && now - challenge.sentAt < RESEND_DELAY_MS) {
    const retryAfterSeconds = Math.ceil((RESEND_DELAY_MS - (now - challenge.sentAt)) / SECOND_MS);
    throw new HttpsError('resource-exhausted', `The resend delay ends in ${retryAfterSeconds} s`, {
      reason: 'otp-already-sent',
      retryAfterSeconds,
    });
  }
}

/** Stores the hash of a new code and returns the code. The attempt count is preserved. */
export async function issueCode(context, phone) {
  const { db, now } = context;
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');

  await db.runTransaction(async (transaction) => {
    await assertCodeCanBeSent(context, phone, transaction);
    transaction.set(
      db.doc(`otpChallenges/${computeHmac(context, phone)}`),
      { codeHash: computeHmac(context, `${phone}:${code}`), sentAt: now, expiresAt: new Date(now.getTime() + HOUR_MS) },
      { merge: true },
    );
  });
  return code;
}

export async function revokeCode(context, phone) {
  await context.db.doc(`otpChallenges/${computeHmac(context, phone)}`).update({ codeHash: null });
}

/** Invalidates the stored code if `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeCode(context, phone, code) {
  const { db, now } = context;
  const challengeReference = db.doc(`otpChallenges/${computeHmac(context, phone)}`);
  const codeHash = computeHmac(context, `${phone}:${code}`);

  const { isMatch, attemptCount } = await db.runTransaction(async (transaction) => {
    const challenge = await getDocument(db, 'otpChallenges', challengeReference.id, transaction);
    assertAttemptsRemain(challenge, now);
    if (!challenge?.codeHash || now - challenge.sentAt >= CODE_LIFETIME_MS) {
      throw new HttpsError('failed-precondition', 'phone has no unexpired, unused code', { reason: 'otp-expired' });
    }
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash))) {
      transaction.update(challengeReference, { codeHash: null });
      return { isMatch: true };
    }
    const nextAttemptCount = getAttemptCount(challenge, now) + 1;
    transaction.update(challengeReference, {
      attemptCount: nextAttemptCount,
      attemptWindowEndsAt: new Date(now.getTime() + ATTEMPT_WINDOW_MS),
    });
    return { isMatch: false, attemptCount: nextAttemptCount };
  });

  // Thrown after the commit, because a throw inside the transaction rolls back attemptCount.
  if (!isMatch) {
    throw new HttpsError('permission-denied', `code does not match (attempt ${attemptCount} of ${MAX_ATTEMPT_COUNT})`, {
      reason: 'otp-mismatch',
      count: MAX_ATTEMPT_COUNT - attemptCount,
    });
  }
}
