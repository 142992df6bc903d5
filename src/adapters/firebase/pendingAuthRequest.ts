import { AuthRequest } from 'expo-auth-session';
import { z } from 'zod';

import type { SignInMode } from '../../types/auth';
import type { SecretStore } from '../../types/storage';

const STORAGE_KEY = 'pending-auth-request';

const storedRequestSchema = z.object({
  mode: z.string(),
  state: z.string(),
  codeVerifier: z.string(),
  codeChallenge: z.string(),
});

async function readStoredRequest(secrets: SecretStore) {
  try {
    const json = await secrets.getItem(STORAGE_KEY);
    return json === null ? null : storedRequestSchema.parse(JSON.parse(json));
  } catch {
    // An unreadable entry must not block sign-in. The caller overwrites it.
    return null;
  }
}

/**
 * Returns the unfinished request for `mode`, or else stores a new one. The server identifies an
 * attempt by its state and challenge, so a repeated request resumes at the code field, even if
 * the system ended the app while the user was reading their mail.
 */
export async function loadAuthRequest(
  secrets: SecretStore,
  mode: SignInMode,
  redirectUri: string,
): Promise<AuthRequest> {
  const request = new AuthRequest({ clientId: 'daytide', redirectUri, extraParams: { mode } });
  const stored = await readStoredRequest(secrets);
  if (stored?.mode === mode) {
    request.state = stored.state;
    request.codeVerifier = stored.codeVerifier;
    request.codeChallenge = stored.codeChallenge;
    return request;
  }
  const { state, codeChallenge } = await request.getAuthRequestConfigAsync();
  const { codeVerifier } = request;
  await secrets.setItem(STORAGE_KEY, JSON.stringify({ mode, state, codeVerifier, codeChallenge }));
  return request;
}

export function clearAuthRequest(secrets: SecretStore): Promise<void> {
  return secrets.removeItem(STORAGE_KEY);
}
