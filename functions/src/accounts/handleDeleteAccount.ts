import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import { logFailure } from '../logFailure';
import type { AccountServices } from '../services';
import { eraseAccount } from './eraseAccount';

type CallerToken = Pick<DecodedIdToken, 'uid' | 'auth_time'>;

/** A missing auth user does not count as revoked, because a retried deletion has none. */
async function isTokenRevoked(auth: AccountServices['auth'], token: CallerToken): Promise<boolean> {
  const [user] = (await auth.getUsers([{ uid: token.uid }])).users;
  if (!user) return false;
  const validSince = user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  return user.disabled || token.auth_time * 1000 < validSince;
}

/** Replaces `error`, which the callable framework would log together with its message. */
function throwUnavailable(error: unknown): never {
  logFailure('Account deletion', error);
  throw new HttpsError('unavailable', 'The deletion is incomplete. Repeat the call.');
}

/** The callable framework verifies the token's signature and expiry, but not its revocation. */
export async function handleDeleteAccount(
  services: AccountServices,
  token: CallerToken | undefined,
): Promise<void> {
  if (!token || (await isTokenRevoked(services.auth, token).catch(throwUnavailable))) {
    throw new HttpsError('unauthenticated', 'The ID token is missing or revoked.');
  }
  await eraseAccount(services, token.uid).catch(throwUnavailable);
}
