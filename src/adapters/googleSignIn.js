import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { AppError } from '../services/errors.js';

/** Implements `GoogleSignIn` with the authorization code flow and PKCE. `clientId` is the platform's OAuth client. */
export function createGoogleSignIn({ clientId, applicationId }) {
  return {
    isAvailable: Boolean(clientId),

    /** Resolves to a Google ID token, or to null if the user cancels. */
    async getIdToken() {
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        prompt: 'select_account',
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error') {
        throw new AppError('google-failed', `Google authorization failed with code ${result.error?.code}`);
      }
      if (result.type !== 'success') {
        return null;
      }

      const extraParams = { code_verifier: request.codeVerifier };
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code, extraParams },
        discovery,
      );
      return idToken;
    },
  };
}
