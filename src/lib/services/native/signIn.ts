import { AuthRequest, CodeChallengeMethod } from 'expo-auth-session';

import type { SignInService } from '../types';

const CLIENT_ID = 'councilbook-app';

export function createSignIn(apiUrl: string, redirectUri: string): SignInService {
  return {
    async authorize() {
      const request = new AuthRequest({
        clientId: CLIENT_ID,
        redirectUri,
        usePKCE: true,
        codeChallengeMethod: CodeChallengeMethod.S256,
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: `${apiUrl}/auth/authorize` },
        { preferEphemeralSession: true },
      );

      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Authorization failed with error "${result.error?.code}"`);
      }
      if (result.type !== 'success') {
        return null;
      }
      const { code } = result.params;
      const { codeVerifier } = request;
      if (!code || !codeVerifier) {
        throw new Error('Authorization finished without a code or a PKCE code verifier');
      }
      return { code, codeVerifier, redirectUri };
    },
  };
}
