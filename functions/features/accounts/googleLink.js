import { HttpsError } from 'firebase-functions/v2/https';
import { getDocument } from '../../runtime/documents.js';
import { ensureAuthUser, findAuthUser, GOOGLE_PROVIDER_ID, hasGoogleIdentity } from './authUsers.js';

/** True if `token` comes from a Google sign-in whose Auth user has no profile. */
export async function isUnlinkedGoogleUser({ db, token }) {
  return token?.firebase?.sign_in_provider === GOOGLE_PROVIDER_ID && !(await getDocument(db, 'users', token.uid));
}

/** Moves the Google identity in `token` from its temporary Auth user to `profile`. */
export async function linkGoogleIdentity({ auth, token }, profile) {
  if (hasGoogleIdentity(await ensureAuthUser(auth, profile.id))) {
    throw new HttpsError('already-exists', `User ${profile.id} is linked to another Google identity`, {
      reason: 'google-already-linked',
    });
  }

  const [googleUserId] = token.firebase.identities[GOOGLE_PROVIDER_ID];
  await auth.deleteUser(token.uid);
  await auth.updateUser(profile.id, { providerToLink: { providerId: GOOGLE_PROVIDER_ID, uid: googleUserId } });
}

export async function unlinkGoogleIdentity(auth, userId) {
  const authUser = await findAuthUser(auth, userId);
  if (authUser && hasGoogleIdentity(authUser)) {
    await auth.updateUser(userId, { providersToUnlink: [GOOGLE_PROVIDER_ID] });
  }
}
