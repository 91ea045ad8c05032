import { ApiClient } from '../api/client';
import type { Services } from '../services/types';

const CREDENTIALS_KEY = 'credentials.v1';
const CLIENT_ID = 'councilbook-app';

export interface Credentials {
  token: string;
  accountId: string;
}

/** Rejects when the keychain is unreadable, which must never count as signed out. */
export async function loadCredentials({ secureStore }: Services): Promise<Credentials | null> {
  const json = await secureStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : JSON.parse(json);
}

export function deleteCredentials({ secureStore }: Services): Promise<void> {
  return secureStore.removeItem(CREDENTIALS_KEY);
}

/** Signs in on the server's page and stores the token. Resolves to null when the user cancels. */
export async function requestCredentials({
  config,
  signIn,
  secureStore,
}: Services): Promise<Credentials | null> {
  const anonymousApi = new ApiClient({ baseUrl: config.apiUrl });
  // An unreachable server gets the app's message and Retry, not the browser's error page.
  await anonymousApi.call('GET /health/ready', {});
  const grant = await signIn.authorize();
  if (!grant) return null;

  const { access_token: token } = await anonymousApi.call(
    'POST /auth/session',
    {
      body: {
        grant_type: 'authorization_code',
        client_id: CLIENT_ID,
        code: grant.code,
        code_verifier: grant.codeVerifier,
        redirect_uri: grant.redirectUri,
      },
    },
    { headers: { 'Content-Type': 'application/x-www-form-urlencoded' } },
  );
  const { accountId } = await new ApiClient({ baseUrl: config.apiUrl, token }).call('GET /me', {});
  const credentials = { token, accountId };
  await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  return credentials;
}
