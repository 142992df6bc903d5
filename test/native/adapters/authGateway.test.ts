// Runs expo-auth-session and Firebase Auth's React Native build over a mocked browser and network.

import { createHash, randomUUID } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createMemorySecretStore } from '../../../dev/backend/memorySecretStore';
import { createAuthGateway } from '../../../src/adapters/firebase/authGateway';
import { createFirebaseConnection } from '../../../src/adapters/firebase/connection';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const REDIRECT_URI = 'daytide://sign-in';
const SETTINGS = {
  apiKey: 'test-key',
  projectId: 'demo-daytide',
  functionsUrl: 'https://127.0.0.1',
};
const IDENTITY = { userId: 'user-1', accountId: 'ACDE-3479-WXYH', displayName: 'Ann Lee' };
const REFRESH_TOKEN = 'test-refresh-token';

let storedSecrets;
let endpoints;
let appName;
let connection;
let gateway;

function createJsonResponse(body, status = 200) {
  return { ok: status < 300, status, json: async () => body };
}

function createEndpoint(body) {
  return jest.fn(async () => createJsonResponse(body));
}

/** Creates the adapters over `storedSecrets`, as a launch of the app does. */
function createAdapters() {
  const secrets = createMemorySecretStore(storedSecrets);
  connection = createFirebaseConnection({ settings: SETTINGS, secrets, appName });
  gateway = createAuthGateway(connection, REDIRECT_URI);
}

async function relaunchAdapters() {
  storedSecrets = new Map(storedSecrets);
  await connection.clearSession();
  createAdapters();
}

function getPageQuery(callIndex) {
  return new URL(openAuthSessionAsync.mock.calls[callIndex][0]).searchParams;
}

beforeEach(() => {
  jest.useFakeTimers();
  endpoints = {
    health: createEndpoint(null),
    token: createEndpoint({ customToken: 'test-custom-token', identity: IDENTITY }),
    deleteAccount: createEndpoint({ result: null }),
    signInWithCustomToken: createEndpoint({
      idToken: 'e30.e30.e30',
      refreshToken: REFRESH_TOKEN,
      expiresIn: '3600',
    }),
    lookup: createEndpoint({ users: [{ localId: IDENTITY.userId }] }),
  };
  globalThis.fetch = (url, init) => endpoints[new URL(url).pathname.split(/[/:]/).at(-1)](init);
  openAuthSessionAsync.mockReset().mockImplementation(async (url) => ({
    type: 'success',
    url: `${REDIRECT_URI}?code=test-code&state=${new URL(url).searchParams.get('state')}`,
  }));
  storedSecrets = new Map();
  appName = randomUUID();
  createAdapters();
});

afterEach(() => jest.useRealTimers());

describe('signIn', () => {
  test('returns the identity', async () => {
    expect(await gateway.signIn('sign-in')).toEqual({ status: 'signed-in', identity: IDENTITY });
  });

  test("sends the verifier that matches the page's challenge", async () => {
    await gateway.signIn('sign-in');
    const verifier = new URLSearchParams(endpoints.token.mock.calls[0][0].body).get(
      'code_verifier',
    );
    expect(createHash('sha256').update(verifier).digest('base64url')).toBe(
      getPageQuery(0).get('code_challenge'),
    );
  });

  test('stores tokens that a relaunch restores', async () => {
    await gateway.signIn('sign-in');
    await relaunchAdapters();
    await connection.getAuth().authStateReady();
    expect(connection.getAuth().currentUser.uid).toBe(IDENTITY.userId);
  });

  test.each(['cancel', 'dismiss'])('is cancelled by the browser result "%s"', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await gateway.signIn('sign-in')).toEqual({ status: 'cancelled' });
  });

  test('refuses a redirect with the wrong state, without an exchange', async () => {
    openAuthSessionAsync.mockResolvedValue({
      type: 'success',
      url: `${REDIRECT_URI}?code=test-code&state=forged`,
    });
    expect(await gateway.signIn('sign-in')).toEqual({ status: 'refused' });
    expect(endpoints.token).not.toHaveBeenCalled();
  });

  test('is refused when the browser throws', async () => {
    openAuthSessionAsync.mockRejectedValue(new Error('No browser is installed'));
    expect(await gateway.signIn('sign-in')).toEqual({ status: 'refused' });
  });

  test('is refused when the secret store cannot be written', async () => {
    jest.spyOn(connection.secrets, 'setItem').mockRejectedValue(new Error('Keystore failure'));
    expect(await gateway.signIn('sign-in')).toEqual({ status: 'refused' });
  });

  test.each(['token', 'signInWithCustomToken'])('is refused when %s returns 400', async (name) => {
    endpoints[name].mockResolvedValue(
      createJsonResponse({ error: { message: 'INVALID_CUSTOM_TOKEN' } }, 400),
    );
    expect(await gateway.signIn('sign-in')).toEqual({ status: 'refused' });
  });

  describe.each(['health', 'token', 'signInWithCustomToken'])('is unreachable when %s', (name) => {
    test('has a network error', async () => {
      endpoints[name].mockRejectedValue(new TypeError('Network request failed'));
      expect(await gateway.signIn('sign-in')).toEqual({ status: 'unreachable' });
    });

    test('never responds', async () => {
      endpoints[name].mockReturnValue(new Promise(() => {}));
      const result = gateway.signIn('sign-in');
      await jest.advanceTimersByTimeAsync(20_000);
      expect(await result).toEqual({ status: 'unreachable' });
    });
  });

  test('reopens the same page after a cancellation and a signed-out relaunch', async () => {
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' });
    await gateway.signIn('sign-in');
    await relaunchAdapters();
    await gateway.signOut();
    await gateway.signIn('sign-in');
    expect(getPageQuery(1).toString()).toBe(getPageQuery(0).toString());
  });

  test('uses a new challenge after a completed sign-in', async () => {
    await gateway.signIn('sign-in');
    await gateway.signIn('sign-in');
    expect(getPageQuery(1).get('code_challenge')).not.toBe(getPageQuery(0).get('code_challenge'));
  });
});

describe('after a relaunch with stored tokens', () => {
  beforeEach(async () => {
    await gateway.signIn('sign-in');
    await relaunchAdapters();
  });

  test('signOut removes them without starting the SDK', async () => {
    expect([...storedSecrets.values()].join()).toContain(REFRESH_TOKEN);
    await gateway.signOut();
    expect(storedSecrets.size).toBe(0);
  });

  test('a start-up response that arrives after signOut does not store them again', async () => {
    const response = await endpoints.lookup();
    const pendingLookup = new Promise((onRequest) => {
      endpoints.lookup.mockImplementation(() => new Promise(onRequest));
    });
    connection.getAuth();
    const resolveLookup = await pendingLookup;

    await gateway.signOut();
    resolveLookup(response);
    await jest.advanceTimersByTimeAsync(0);

    expect(storedSecrets.size).toBe(0);
  });

  test('signIn works after signOut has stopped the SDK', async () => {
    await connection.getAuth().authStateReady();
    await gateway.signOut();
    await gateway.signIn('sign-in');
    expect([...storedSecrets.values()].join()).toContain(REFRESH_TOKEN);
  });

  test('deleteAccount sends the ID token', async () => {
    expect(await gateway.deleteAccount(IDENTITY.userId)).toBe('deleted');
    expect(endpoints.deleteAccount.mock.calls[0][0].headers.Authorization).toBe(
      'Bearer e30.e30.e30',
    );
  });

  test('deleteAccount fails on a network error', async () => {
    endpoints.deleteAccount.mockRejectedValue(new TypeError('Network request failed'));
    expect(await gateway.deleteAccount(IDENTITY.userId)).toBe('failed');
  });
});
