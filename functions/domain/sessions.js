import { SECOND_MS } from './durations.js';

/**
 * True if the session of the decoded ID token `token` began before `user.sessionsRevokedAt`.
 * A custom token can be exchanged for an hour after it is issued, so `auth_time` is used only for a Google sign-in.
 * The `lastRevocationMs` claim of a custom token is the `sessionsRevokedAt` that its issuer read.
 */
export function isSessionRevoked(token, user) {
  const sessionTimeMs = token.lastRevocationMs ?? token.auth_time * SECOND_MS;
  return Boolean(user.sessionsRevokedAt) && sessionTimeMs < user.sessionsRevokedAt.getTime();
}

/** Returns the `users` fields that end every current session and stop pushes to its phone. */
export function buildSessionRevocation(now) {
  return { sessionsRevokedAt: now, pushId: null, pushPlatform: null };
}
