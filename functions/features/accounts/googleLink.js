import { HttpsError } from 'firebase-functions/v2/https';
import { getDocument } from '../../runtime/documents.js';
import { ensureAuthUser } from './authUsers.js';

const GOOGLE_PROVIDER_ID = 'google.com';

/** True if `token` comes from a Google sign-in whose Auth user has no profile. */
export async function isUnlinkedGoogleUser({ db, token }) {
  return token?.firebase?.sign_in_provider === GOOGLE_PROVIDER_ID && !(await getDocument(db, 'users', token.uid));
}

/** Moves the Google identity in `token` from its temporary Auth user to `profile`. */
export async function linkGoogleIdentity({ auth, token }, profile) {
  const authUser = await ensureAuthUser(auth, profile.id);
  if (authUser.providerData.some(({ providerId }) => providerId === GOOGLE_PROVIDER_ID)) {
    throw new HttpsError('already-exists', `User ${profile.id} is linked to another Google identity`, {
      reason: 'google-already-linked',
    });
  }

  const [googleUserId] = token.firebase.identities[GOOGLE_PROVIDER_ID];
  await auth.deleteUser(token.uid);
  await auth.updateUser(profile.id, { providerToLink: { providerId: GOOGLE_PROVIDER_ID, uid: googleUserId } });
}
