import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, type AttemptDocument } from '../collections';
import { computeHash, computeKeyedHash } from '../hashing';
import type { AuthorizationRequest } from './authorizationRequest';
import { CODE_LIFETIME_MINUTES, MINUTE_MS } from './limits';

/** The document ID excludes `mode`, which the user can change on the page. */
export function getAttemptRef(firestore: Firestore, request: AuthorizationRequest) {
  const key = JSON.stringify([request.state, request.code_challenge, request.redirect_uri]);
  return getCollection(firestore, 'signInAttempts').doc(computeHash(key));
}

export async function readAttempt(
  firestore: Firestore,
  request: AuthorizationRequest,
): Promise<AttemptDocument | undefined> {
  return (await getAttemptRef(firestore, request).get()).data();
}

export function isCodeExpired(attempt: AttemptDocument, now: number): boolean {
  return now >= attempt.requestedAt + CODE_LIFETIME_MINUTES * MINUTE_MS;
}

export function computeCodeHash(hashKey: string, nonce: string, code: string): string {
  return computeKeyedHash(hashKey, 'sign-in-code', nonce, code);
}
