import { signInWithCustomToken } from 'firebase/auth';
import pTimeout, { TimeoutError } from 'p-timeout';
import { z } from 'zod';

import type { AuthGateway, SignInMode, SignInResult } from '../../types/auth';
import type { FirebaseConnection } from './connection';
import { hasFirebaseCode } from './firebaseErrors';
import { clearAuthRequest, loadAuthRequest } from './pendingAuthRequest';
import { requestAccountDeletion } from './requestAccountDeletion';

const APP_REDIRECT_URI = 'daytide://sign-in';
/** Allows for a cold start of the function. */
const REQUEST_TIMEOUT_MS = 20_000;
const AUTH_NETWORK_ERROR_CODES = ['auth/network-request-failed', 'auth/timeout'];

const BROWSER_OPTIONS = {
  // Otherwise Android closes the tab when the user switches to the mail app.
  showInRecents: true,
  // The page uses no cookies, and an ephemeral session skips iOS's consent alert.
  preferEphemeralSession: true,
};

const tokenResponseSchema = z.object({
  customToken: z.string(),
  identity: z.object({ userId: z.string(), accountId: z.string(), displayName: z.string() }),
});

/** Returns `null` after a network error, a timeout or a 5xx status. */
async function fetchIfReachable(url: string, init: RequestInit): Promise<Response | null> {
  try {
    const response = await pTimeout(fetch(url, init), { milliseconds: REQUEST_TIMEOUT_MS });
    return response.status < 500 ? response : null;
  } catch {
    return null;
  }
}

function isNetworkError(error: unknown): boolean {
  return error instanceof TimeoutError || hasFirebaseCode(error, ...AUTH_NETWORK_ERROR_CODES);
}

/** `redirectUri` must be in the server's ALLOWED_REDIRECT_URIS. */
export function createAuthGateway(
  connection: FirebaseConnection,
  redirectUri = APP_REDIRECT_URI,
): AuthGateway {
  const { secrets } = connection;
  const authorizationEndpoint = `${connection.functionsUrl}/issueToken`;

  async function exchangeAuthorizationCode(
    code: string,
    codeVerifier: string,
  ): Promise<SignInResult> {
    const response = await fetchIfReachable(`${authorizationEndpoint}/token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ code, code_verifier: codeVerifier }).toString(),
    });
    if (!response) return { status: 'unreachable' };
    if (!response.ok) return { status: 'refused' };

    const timeout = { milliseconds: REQUEST_TIMEOUT_MS };
    const { customToken, identity } = tokenResponseSchema.parse(
      await pTimeout(response.json(), timeout),
    );
    await clearAuthRequest(secrets);
    await pTimeout(signInWithCustomToken(connection.getAuth(), customToken), timeout);
    return { status: 'signed-in', identity };
  }

  async function runHostedSignIn(mode: SignInMode): Promise<SignInResult> {
    // The browser reports a page that failed to load as a cancellation, so check beforehand.
    const health = await fetchIfReachable(`${authorizationEndpoint}/health`, { method: 'GET' });
    if (!health?.ok) return { status: 'unreachable' };

    const request = await loadAuthRequest(secrets, mode, redirectUri);
    const result = await request.promptAsync({ authorizationEndpoint }, BROWSER_OPTIONS);
    if (result.type === 'error') return { status: 'refused' };
    if (result.type !== 'success') return { status: 'cancelled' };
    if (!result.params.code || !request.codeVerifier) return { status: 'refused' };
    return exchangeAuthorizationCode(result.params.code, request.codeVerifier);
  }

  return {
    signIn: async (mode) => {
      try {
        return await runHostedSignIn(mode);
      } catch (error) {
        return { status: isNetworkError(error) ? 'unreachable' : 'refused' };
      }
    },
    // Keeps the unfinished request, because every signed-out launch calls this.
    signOut: () => connection.clearSession(),
    deleteAccount: (userId) => requestAccountDeletion(connection, userId),
  };
}
