/** Creates the Auth user `userId` with a Google identity, and returns the decoded ID token of its sign-in. */
export async function createGoogleUser(auth, userId) {
  const googleUserId = `google-${userId}`;
  await auth.createUser({ uid: userId });
  await auth.updateUser(userId, { providerToLink: { providerId: 'google.com', uid: googleUserId } });
  return { uid: userId, firebase: { sign_in_provider: 'google.com', identities: { 'google.com': [googleUserId] } } };
}
