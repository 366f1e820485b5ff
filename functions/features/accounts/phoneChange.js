import { buildSearchTerms, userPhoneSchema } from '../../domain/accounts.js';
import { buildSessionRevocation } from '../../domain/sessions.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { revokeRefreshTokens } from './authUsers.js';
import { unlinkGoogleIdentity } from './googleLink.js';
import { assertCountryAllowed } from './otpChallenges.js';
import { assertPhoneAccepts } from './sharedPhones.js';
import { assertVisible, listUsersByPhone } from './userQueries.js';

/** The holder of the previous number can be a stranger, so every session and the Google link end with it. */
export async function updateUserPhone(context, input) {
  const { db, auth, caller, now } = context;
  const { userId, phone } = parseInput(userPhoneSchema, input);
  assertRole(caller, 'admin');
  assertCountryAllowed(context, phone);

  await db.runTransaction(async (transaction) => {
    const user = await getRequiredDocument(db, 'users', userId, transaction);
    assertVisible(user);
    if (user.phone === phone) {
      return;
    }
    assertPhoneAccepts(await listUsersByPhone(db, phone, transaction), user);

    const searchTerms = buildSearchTerms({ name: user.name, phone });
    transaction.update(db.doc(`users/${userId}`), { phone, searchTerms, ...buildSessionRevocation(now) });
    addAuditEntry(transaction, context, { category: 'access', action: 'phoneChanged', target: user });
  });

  // These steps also run for an unchanged phone, so that a retry completes an interrupted call.
  await unlinkGoogleIdentity(auth, userId);
  await revokeRefreshTokens(auth, userId);
}
