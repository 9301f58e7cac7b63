import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { createPlatformSignIn } from '@/services/platformSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'com.example.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const NONCE_HASH = 'nonce-hash-1';
const API_URL = 'https://api.test';
const { apple, google } = createPlatformSignIn({
  apiUrl: API_URL,
  appleServicesId: 'services-id',
  googleAndroidClientId: 'android-client',
  googleIosClientId: 'ios-client',
});
const fetchMock = jest.fn();

function parseQuery(query: string) {
  return Object.fromEntries(new URLSearchParams(query));
}

/** The browser returns to the awaited URL with the request's `state` and these parameters. */
function mockRedirect(parameters: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${returnUrl}?${query}` };
  });
}

function mockTokenResponse(body: object) {
  fetchMock.mockResolvedValue({ headers: new Map(), json: async () => body });
}

function getAuthorizationRequest() {
  const [url, returnUrl] = jest.mocked(openAuthSessionAsync).mock.calls[0]!;
  const [endpoint, query] = url.split('?');
  return { endpoint, parameters: parseQuery(query!), returnUrl: returnUrl! };
}

describe('Google', () => {
  beforeEach(() => {
    globalThis.fetch = fetchMock;
    mockRedirect({ code: 'code-1' });
    mockTokenResponse({ access_token: 'access-token-1', id_token: 'id-token-1' });
  });

  test('resolves with the ID token', async () => {
    expect(await google!(NONCE_HASH)).toEqual({ identityToken: 'id-token-1' });
  });

  test("requests a code with the nonce hash and the platform's client ID", async () => {
    await google!(NONCE_HASH);

    expect(getAuthorizationRequest()).toMatchObject({
      endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      parameters: {
        client_id: `${Platform.OS}-client`,
        nonce: NONCE_HASH,
        redirect_uri: 'com.example.app:/oauthredirect',
        response_type: 'code',
        scope: 'openid email',
      },
    });
  });

  test('exchanges the code with the verifier of its PKCE challenge', async () => {
    await google!(NONCE_HASH);

    const form = parseQuery(fetchMock.mock.calls[0][1].body);
    expect(form.code).toBe('code-1');
    expect(getAuthorizationRequest().parameters).toMatchObject({
      code_challenge: createHash('sha256').update(form.code_verifier!).digest('base64url'),
      code_challenge_method: 'S256',
    });
  });

  test.each(['cancel', 'dismiss'])('the browser result "%s" is a cancellation', async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type } as never);

    expect(await google!(NONCE_HASH)).toBeNull();
  });

  test('declined consent is a cancellation', async () => {
    mockRedirect({ error: 'access_denied' });

    expect(await google!(NONCE_HASH)).toBeNull();
  });

  test('rejects a redirect with the state of another request', async () => {
    mockRedirect({ code: 'code-1', state: 'other-state' });

    await expect(google!(NONCE_HASH)).rejects.toThrow('state_mismatch');
  });

  test('rejects when Google refuses the code', async () => {
    mockTokenResponse({ error: 'invalid_grant' });

    await expect(google!(NONCE_HASH)).rejects.toMatchObject({ code: 'invalid_grant' });
  });

  test('is null without a client ID', () => {
    expect(createPlatformSignIn({ apiUrl: API_URL }).google).toBeNull();
  });
});

if (Platform.OS === 'ios') {
  describe('Apple on iOS', () => {
    const CREDENTIAL = { identityToken: 'id-token-1', authorizationCode: 'code-1' };

    beforeEach(() => jest.mocked(signInAsync).mockResolvedValue(CREDENTIAL as never));

    test('resolves with the identity token and the authorization code', async () => {
      expect(await apple!(NONCE_HASH)).toEqual(CREDENTIAL);
    });

    test('passes the nonce hash and requests only the address', async () => {
      await apple!(NONCE_HASH);

      expect(signInAsync).toHaveBeenCalledWith({ nonce: NONCE_HASH, requestedScopes: [1] });
    });

    test('a dismissed system sheet is a cancellation', async () => {
      jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

      expect(await apple!(NONCE_HASH)).toBeNull();
    });

    test('rejects on any other system error', async () => {
      jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

      await expect(apple!(NONCE_HASH)).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
    });
  });
} else {
  describe('Apple on Android', () => {
    beforeEach(() => mockRedirect({ id_token: 'id-token-1', code: 'code-1' }));

    test('resolves with the identity token and the authorization code', async () => {
      expect(await apple!(NONCE_HASH)).toEqual({
        identityToken: 'id-token-1',
        authorizationCode: 'code-1',
      });
    });

    test("has Apple post to the server, and waits for the server's redirect", async () => {
      await apple!(NONCE_HASH);

      expect(getAuthorizationRequest()).toMatchObject({
        endpoint: 'https://appleid.apple.com/auth/authorize',
        parameters: {
          client_id: 'services-id',
          nonce: NONCE_HASH,
          redirect_uri: 'https://api.test/auth/apple/callback',
          response_mode: 'form_post',
          response_type: 'code id_token',
        },
        returnUrl: 'truecrimestory://auth/apple',
      });
    });

    test("Apple's cancel button is a cancellation", async () => {
      mockRedirect({ error: 'user_cancelled_authorize' });

      expect(await apple!(NONCE_HASH)).toBeNull();
    });

    test('rejects a redirect without an authorization code', async () => {
      mockRedirect({ id_token: 'id-token-1' });

      await expect(apple!(NONCE_HASH)).rejects.toThrow('authorizationCode');
    });

    test('is null without a Services ID', () => {
      expect(createPlatformSignIn({ apiUrl: API_URL }).apple).toBeNull();
    });
  });
}

describe('the router', () => {
  const REDIRECT_URLS = [
    'truecrimestory://auth/apple?state=1&code=2',
    'com.example.app:/oauthredirect?state=1&code=2',
  ];

  test.each(REDIRECT_URLS)('ignores %s while the app runs', (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });

  test.each(REDIRECT_URLS)('opens Home when %s starts the app', (path) => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  test('follows any other link', () => {
    const path = 'truecrimestory://case/weekly-case';

    expect(redirectSystemPath({ path, initial: false })).toBe(path);
  });
});
