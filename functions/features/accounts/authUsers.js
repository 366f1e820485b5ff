export const GOOGLE_PROVIDER_ID = 'google.com';

/** Returns the Auth user `userId`, or null for a profile that has never signed in. */
export async function findAuthUser(auth, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users[0] ?? null;
}

export async function ensureAuthUser(auth, userId) {
  try {
    return (await findAuthUser(auth, userId)) ?? (await auth.createUser({ uid: userId }));
  } catch (error) {
    // A concurrent request created the user.
    if (error.code === 'auth/uid-already-exists') {
      return auth.getUser(userId);
    }
    throw error;
  }
}

export function hasGoogleIdentity(authUser) {
  return authUser.providerData.some(({ providerId }) => providerId === GOOGLE_PROVIDER_ID);
}

export async function writeRoleClaim(auth, { id, role }) {
  await ensureAuthUser(auth, id);
  await auth.setCustomUserClaims(id, { role });
}

/** Returns a custom token for `user`, after aligning the role claim with the user document. */
export async function createSignInToken(auth, user) {
  await writeRoleClaim(auth, user);
  return auth.createCustomToken(user.id, { lastRevocationMs: user.sessionsRevokedAt?.getTime() ?? 0 });
}

/** An unexpired ID token stays valid. Write `users.sessionsRevokedAt` to deny it too. */
export async function revokeRefreshTokens(auth, userId) {
  if (await findAuthUser(auth, userId)) {
    await auth.revokeRefreshTokens(userId);
  }
}

export async function setAuthUserDisabled(auth, userId, disabled) {
  if (await findAuthUser(auth, userId)) {
    await auth.updateUser(userId, { disabled });
  }
}

/** Succeeds for a missing Auth user too. */
export async function deleteAuthUser(auth, userId) {
  if (await findAuthUser(auth, userId)) {
    await auth.deleteUser(userId);
  }
}
