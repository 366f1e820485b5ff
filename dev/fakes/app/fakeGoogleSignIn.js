import { AppError } from '../../../src/services/errors.js';
import { getOutcome } from '../outcomes.js';

const DEMO_IDENTITY = { sub: 'demo-google-user', name: 'Aarohi Desai', email: 'aarohi@example.com' };

/** The Auth emulator accepts a JSON object in place of a signed Google ID token. */
export function createFakeGoogleSignIn(identity = DEMO_IDENTITY) {
  return {
    isAvailable: true,
    async getIdToken() {
      if (getOutcome('google') === 'failure') {
        throw new AppError('google-failed', 'The google outcome is "failure"');
      }
      return getOutcome('google') === 'cancel' ? null : JSON.stringify({ ...identity, email_verified: true });
    },
  };
}
