import { httpsCallableFromURL } from 'firebase/functions';
import pTimeout from 'p-timeout';

import type { AuthGateway } from '../../types/auth';
import { fetchAccountStatus } from './accountStatus';
import type { FirebaseConnection } from './connection';
import { hasFirebaseCode } from './firebaseErrors';

const STATUS_TIMEOUT_MS = 20_000;
/**
 * The server deletes 500 documents a second, so 90,000 records take 180 s. It continues after this
 * timeout, and a retry completes whatever remains.
 */
const DELETION_TIMEOUT_MS = 300_000;

/** Returns `false` if the stored tokens are missing, revoked or those of another user. */
async function callDeleteAccount(connection: FirebaseConnection, userId: string): Promise<boolean> {
  const auth = connection.getAuth();
  await pTimeout(auth.authStateReady(), { milliseconds: STATUS_TIMEOUT_MS });
  if (auth.currentUser?.uid !== userId) return false;

  const url = `${connection.functionsUrl}/deleteAccount`;
  try {
    await httpsCallableFromURL(connection.getFunctions(), url, { timeout: DELETION_TIMEOUT_MS })();
    return true;
  } catch (error) {
    if (hasFirebaseCode(error, 'functions/unauthenticated')) return false;
    throw error;
  }
}

export async function requestAccountDeletion(
  connection: FirebaseConnection,
  userId: string,
): ReturnType<AuthGateway['deleteAccount']> {
  try {
    if (await callDeleteAccount(connection, userId)) return 'deleted';
    // An earlier deletion whose response was lost also invalidates the tokens.
    const status = await pTimeout(fetchAccountStatus(connection, userId), {
      milliseconds: STATUS_TIMEOUT_MS,
    });
    return status === 'deleted' ? 'deleted' : 'sign-in-required';
  } catch {
    return 'failed';
  }
}
