import { randomInt, timingSafeEqual } from 'node:crypto';
import { HttpsError } from 'firebase-functions/v2/https';
import { userIdSchema } from '../../domain/accounts.js';
import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { changePinSchema, PIN_LENGTH, pinSchema } from '../../domain/family.js';
import { buildSessionRevocation } from '../../domain/sessions.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole, createPermissionError } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { consumeRateLimits } from '../../runtime/rateLimit.js';
import { revokeRefreshTokens } from './authUsers.js';
import { unlinkGoogleIdentity } from './googleLink.js';
import { computeHmac } from './otpChallenges.js';
import { assertVisible } from './userQueries.js';

function listAttemptLimits(userId) {
  return [
    { key: `pin-daily-${userId}`, limit: 15, windowMs: DAY_MS },
    { key: `pin-${userId}`, limit: 5, windowMs: 15 * MINUTE_MS },
  ];
}

function clearAttempts(db, userId) {
  return Promise.all(listAttemptLimits(userId).map(({ key }) => db.doc(`rateLimits/${key}`).delete()));
}

function hashPin(context, userId, pin) {
  return computeHmac(context, `pin:${userId}:${parseInput(pinSchema, pin)}`);
}

export async function hasPin(db, userId) {
  return Boolean(await getDocument(db, 'parentPins', userId));
}

/** Throws unless `pin` matches. The attempt is counted first, so concurrent guesses cannot exceed the limits. */
export async function verifyPin(context, userId, pin) {
  const enteredHash = hashPin(context, userId, pin);
  await consumeRateLimits(context, listAttemptLimits(userId));

  const { pinHash } = await getRequiredDocument(context.db, 'parentPins', userId);
  if (!timingSafeEqual(Buffer.from(enteredHash), Buffer.from(pinHash))) {
    throw createPermissionError(`pin does not match the PIN of user ${userId}`, 'pin-mismatch');
  }
  await clearAttempts(context.db, userId);
}

/** Also unlinks Google, because a Google sign-in does not ask for the PIN. */
export async function savePin(context, userId, pin) {
  const { db, auth, now } = context;
  await db.doc(`parentPins/${userId}`).set({ pinHash: hashPin(context, userId, pin), updatedAt: now });
  await clearAttempts(db, userId);
  await unlinkGoogleIdentity(auth, userId);
}

export async function changeParentPin(context, input) {
  const { db, caller } = context;
  const { currentPin, pin } = parseInput(changePinSchema, input);
  assertRole(caller, 'parent');

  if (await hasPin(db, caller.id)) {
    await verifyPin(context, caller.id, currentPin);
  }
  await savePin(context, caller.id, pin);
}

/** Returns a random `{ pin }` for the admin to tell the parent. Clearing the PIN would let a child choose the next one. */
export async function resetParentPin(context, input) {
  const { db, auth, caller, now } = context;
  const { userId } = parseInput(userIdSchema, input);
  assertRole(caller, 'admin');
  const user = await getRequiredDocument(db, 'users', userId);
  assertVisible(user);
  if (user.role !== 'parent') {
    throw new HttpsError('invalid-argument', `The role of user ${userId} (${user.role}) is not parent`, {
      reason: 'invalid-input',
    });
  }

  const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
  await savePin(context, userId, pin);

  const writeBatch = db.batch().update(db.doc(`users/${userId}`), buildSessionRevocation(now));
  addAuditEntry(writeBatch, context, { category: 'access', action: 'pinReset', target: user });
  await writeBatch.commit();
  await revokeRefreshTokens(auth, userId);
  return { pin };
}
