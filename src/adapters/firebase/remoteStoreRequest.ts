import { signOut, type User } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';

import { RemoteError } from '../../types/remote';
import { fetchAccountStatus } from './accountStatus';
import type { FirebaseConnection } from './connection';
import { hasFirebaseCode } from './firebaseErrors';

const REQUEST_TIMEOUT_MS = 30_000;

/** Auth reports a deleted user and a revoked sign-in with the same codes. */
const INVALID_TOKEN_CODES = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
];
const DENIAL_CODES = ['permission-denied', 'failed-precondition', 'invalid-argument'];

/** Returns the signed-in user if that is `userId` and its ID token is valid or was refreshed. */
async function findSignedInUser(
  connection: FirebaseConnection,
  userId: string,
  forceRefresh: boolean,
): Promise<User | null> {
  const auth = connection.getAuth();
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user?.uid !== userId) return null;
  try {
    await user.getIdToken(forceRefresh);
    return user;
  } catch (error) {
    if (!hasFirebaseCode(error, ...INVALID_TOKEN_CODES)) throw error;
    // While Auth holds an invalid refresh token, Firestore cannot send any request.
    if (auth.currentUser === user) await signOut(auth);
    return null;
  }
}

/** Runs `request` as `userId` under a timeout, and converts every failure to a `RemoteError`. */
export async function sendRequest<Value>(
  connection: FirebaseConnection,
  userId: string,
  request: (firestore: Firestore) => Promise<Value>,
): Promise<Value> {
  async function sendAsUser({ forceRefresh }: { forceRefresh: boolean }): Promise<Value> {
    const firestore = connection.getFirestore();
    if (await findSignedInUser(connection, userId, forceRefresh)) return request(firestore);
    const status = await fetchAccountStatus(connection, userId).catch(() => null);
    const isDeleted = status === 'deleted' || status === 'deleting';
    throw new RemoteError(isDeleted ? 'account-deleted' : 'sign-in-required');
  }

  const response = sendAsUser({ forceRefresh: false }).catch((error: unknown) => {
    if (!hasFirebaseCode(error, 'unauthenticated')) throw error;
    // After the device clock is set back, Auth takes an expired ID token for a valid one.
    return sendAsUser({ forceRefresh: true });
  });

  try {
    return await pTimeout(response, { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof RemoteError) throw error;
    const code = hasFirebaseCode(error, ...DENIAL_CODES) ? 'denied' : 'unreachable';
    throw new RemoteError(code, { cause: error });
  }
}
