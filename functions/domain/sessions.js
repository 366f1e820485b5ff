import { SECOND_MS } from './durations.js';

/**
 * True if the session of the decoded ID token `token` began before `user.sessionsRevokedAt`. A custom token can be
 * exchanged for an hour after it is issued, so its `signedInAtMs` claim takes precedence over `auth_time`.
 */
export function isSessionRevoked(token, user) {
  const signedInAtMs = token.signedInAtMs ?? token.auth_time * SECOND_MS;
  return Boolean(user.sessionsRevokedAt) && signedInAtMs <= user.sessionsRevokedAt.getTime();
}

/** Returns the `users` fields that end every current session and stop pushes to its phone. */
export function buildSessionRevocation(now) {
  return { sessionsRevokedAt: now, pushId: null, pushPlatform: null };
}
