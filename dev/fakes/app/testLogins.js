import { signInWithCustomToken } from 'firebase/auth';
import { signOutUser } from '../../../src/services/session.js';
import { requestJson } from '../../requestJson.js';

export async function signInAsTestUser({ backend, standInUrl }, userId) {
  const { token } = await requestJson(`${standInUrl}/logins/token`, { userId });
  await backend.auth.authStateReady();
  if (backend.auth.currentUser) {
    await signOutUser(backend);
  }
  await signInWithCustomToken(backend.auth, token);
}

/** Resolves to `{ phone, code }` of the latest SMS, optionally to `phone` only, or to null. */
export function fetchLatestOtp({ standInUrl }, phone = '') {
  return requestJson(`${standInUrl}/sms/latest?phone=${encodeURIComponent(phone)}`);
}
