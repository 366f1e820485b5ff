import { pushTokenSchema } from '../../domain/notifications.js';
import { parseInput } from '../../runtime/input.js';

const NO_PUSH_TOKEN = { pushId: null, pushPlatform: null };

function buildTokenHoldersQuery(db, token) {
  return db.collection('users').where('pushId', '==', token);
}

function clearPushTokens(db, usersQuery) {
  return db.runTransaction(async (transaction) => {
    const users = await transaction.get(usersQuery);
    users.forEach(({ ref }) => transaction.update(ref, NO_PUSH_TOKEN));
  });
}

export function detachPushToken(db, token) {
  return clearPushTokens(db, buildTokenHoldersQuery(db, token));
}

/** Stores the token and removes it from the profiles of every other phone number, which covers an offline sign-out. */
export async function registerPushToken({ db, caller }, input) {
  const { token, platform } = parseInput(pushTokenSchema, input);

  await db.runTransaction(async (transaction) => {
    const holders = await transaction.get(buildTokenHoldersQuery(db, token));
    holders.docs
      .filter((holder) => holder.get('phone') !== caller.phone)
      .forEach(({ ref }) => transaction.update(ref, NO_PUSH_TOKEN));
    if (caller.pushId !== token) {
      transaction.update(db.doc(`users/${caller.id}`), { pushId: token, pushPlatform: platform });
    }
  });
}

/** Removes the token from every profile of the caller's phone number. */
export async function unregisterPushToken({ db, caller }, input) {
  const { token } = parseInput(pushTokenSchema, input);
  await clearPushTokens(db, buildTokenHoldersQuery(db, token).where('phone', '==', caller.phone));
}
