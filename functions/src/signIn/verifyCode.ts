import { getCollection, type AttemptDocument } from '../collections';
import { areSecretsEqual } from '../hashing';
import type { SignInServices } from '../services';
import { computeCodeHash, getAttemptRef, isCodeExpired } from './attempt';
import type { AuthorizationRequest } from './authorizationRequest';
import {
  appendTime,
  getDocumentExpiry,
  getRetryDelay,
  MAX_TRIES_PER_CODE,
  WRONG_CODES_PER_DAY,
} from './limits';

export type CodeRejection =
  | { status: 'wrong'; remainingTries: number }
  | { status: 'expired' }
  | { status: 'limited'; retryDelayMs: number };

export interface VerifiedCode {
  status: 'verified';
  attempt: AttemptDocument;
  email: string;
}

/** Counts each distinct wrong code once, in a transaction, so that a double submit costs no try. */
export function verifyCode(
  { firestore, hashKey, getTime }: SignInServices,
  request: AuthorizationRequest,
  code: string,
): Promise<VerifiedCode | CodeRejection> {
  const attemptRef = getAttemptRef(firestore, request);

  return firestore.runTransaction(async (transaction): Promise<VerifiedCode | CodeRejection> => {
    const now = getTime();
    const attempt = (await transaction.get(attemptRef)).data();
    if (!attempt || isCodeExpired(attempt, now)) return { status: 'expired' };
    const remainingTries = MAX_TRIES_PER_CODE - attempt.wrongCodeHashes.length;
    if (remainingTries === 0) return { status: 'wrong', remainingTries };

    const limitRef = getCollection(firestore, 'signInLimits').doc(attempt.limitId);
    const limit = (await transaction.get(limitRef)).data();
    const retryDelayMs = getRetryDelay(limit?.wrongCodeTimes, WRONG_CODES_PER_DAY, now);
    if (retryDelayMs > 0) return { status: 'limited', retryDelayMs };

    const codeHash = computeCodeHash(hashKey, attempt.nonce, code);
    if (attempt.wrongCodeHashes.includes(codeHash)) return { status: 'wrong', remainingTries };

    function writeCounts(wrongCodeHashes: string[], wrongCodeTimes: number[]): void {
      transaction.update(attemptRef, { wrongCodeHashes });
      transaction.set(limitRef, { ...limit, wrongCodeTimes, expiresAt: getDocumentExpiry(now) });
    }

    if (areSecretsEqual(codeHash, attempt.codeHash) && attempt.email !== null) {
      // Read locks are shared, so without a write the correct code would commit ahead of any
      // number of concurrent wrong ones. Rewriting the counts makes it contend as they do.
      writeCounts(attempt.wrongCodeHashes, limit?.wrongCodeTimes ?? []);
      return { status: 'verified', attempt, email: attempt.email };
    }
    writeCounts(
      [...attempt.wrongCodeHashes, codeHash],
      appendTime(limit?.wrongCodeTimes, WRONG_CODES_PER_DAY, now),
    );
    return { status: 'wrong', remainingTries: remainingTries - 1 };
  });
}
