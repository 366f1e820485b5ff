/** Returns the Auth user `userId`, and creates it first for a profile that has never signed in. */
export async function ensureAuthUser(auth, userId) {
  try {
    return await auth.getUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
    return auth.createUser({ uid: userId });
  }
}

export async function writeRoleClaim(auth, { id, role }) {
  await ensureAuthUser(auth, id);
  await auth.setCustomUserClaims(id, { role });
}

/** Returns a custom token for `user`, after aligning the role claim with the user document. */
export async function createSignInToken(auth, user) {
  await writeRoleClaim(auth, user);
  return auth.createCustomToken(user.id);
}
