import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createSignIn } from './signIn';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      nodeCrypto.createHash('sha256').update(text).digest('base64'),
  };
});

const REDIRECT_URI = 'councilbook://auth';
const signIn = createSignIn('https://api.test', REDIRECT_URI);
const openAuthSession = jest.mocked(openAuthSessionAsync);

function mockRedirect(parameters: Record<string, string>) {
  openAuthSession.mockImplementation(async (url) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return { type: 'success', url: `${REDIRECT_URI}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

test('opens the authorization page in an ephemeral session', async () => {
  mockRedirect({ code: 'abc' });
  await signIn.authorize();

  expect(openAuthSession).toHaveBeenLastCalledWith(
    expect.stringMatching(/^https:\/\/api\.test\/auth\/authorize\?.*client_id=councilbook-app/),
    REDIRECT_URI,
    { preferEphemeralSession: true },
  );
});

test('returns the code with the verifier of the S256 challenge', async () => {
  mockRedirect({ code: 'abc' });
  const grant = await signIn.authorize();

  const challenge = new URL(String(openAuthSession.mock.lastCall?.[0])).searchParams.get('code_challenge');
  expect(grant).toMatchObject({ code: 'abc', redirectUri: REDIRECT_URI });
  expect(createHash('sha256').update(String(grant?.codeVerifier)).digest('base64url')).toBe(challenge);
});

test('closing the browser resolves to null', async () => {
  openAuthSession.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await signIn.authorize()).toBeNull();
});

test('declining on the page resolves to null', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await signIn.authorize()).toBeNull();
});

test('a mismatched state rejects', async () => {
  mockRedirect({ code: 'abc', state: 'other' });

  await expect(signIn.authorize()).rejects.toThrow('state_mismatch');
});
