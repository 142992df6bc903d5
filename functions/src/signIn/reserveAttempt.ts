import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import { getCollection, type AttemptDocument } from '../collections';
import { computeKeyedHash } from '../hashing';
import type { SignInServices } from '../services';
import {
  appendTime,
  getRetryDelay,
  HOUR_MS,
  MAILS_PER_HOUR,
  MAILS_PER_MINUTE,
  WRONG_CODES_PER_DAY,
} from './limits';

type Reservation =
  { status: 'reserved' | 'duplicate' } | { status: 'limited'; retryDelayMs: number };

function isDuplicate(previous: AttemptDocument, attempt: AttemptDocument): boolean {
  return (
    previous.applicant.kind === attempt.applicant.kind &&
    previous.applicant.identifier === attempt.applicant.identifier &&
    attempt.requestedAt - previous.requestedAt < MAILS_PER_MINUTE.windowMs
  );
}

/** In one transaction, checks every rate limit, counts the request and stores `attempt`. */
export function reserveAttempt(
  { firestore, hashKey, codesPerCallerPerHour }: SignInServices,
  attemptRef: DocumentReference<AttemptDocument>,
  attempt: AttemptDocument,
  callerAddress: string,
): Promise<Reservation> {
  const { requestedAt: now, expiresAt } = attempt;
  const limits = getCollection(firestore, 'signInLimits');
  const addressRef = limits.doc(attempt.limitId);
  const callerRef = limits.doc(computeKeyedHash(hashKey, 'caller', callerAddress));
  const callerLimit = { count: codesPerCallerPerHour, windowMs: HOUR_MS };

  return firestore.runTransaction(async (transaction): Promise<Reservation> => {
    const previous = (await transaction.get(attemptRef)).data();
    if (previous && isDuplicate(previous, attempt)) {
      // The repeated form may carry a corrected name.
      transaction.update(attemptRef, { applicant: attempt.applicant });
      return { status: 'duplicate' };
    }

    const address = (await transaction.get(addressRef)).data();
    const caller = (await transaction.get(callerRef)).data();
    const retryDelayMs = Math.max(
      getRetryDelay(address?.requestTimes, MAILS_PER_MINUTE, now),
      getRetryDelay(address?.requestTimes, MAILS_PER_HOUR, now),
      getRetryDelay(address?.wrongCodeTimes, WRONG_CODES_PER_DAY, now),
      getRetryDelay(caller?.requestTimes, callerLimit, now),
    );
    if (retryDelayMs > 0) return { status: 'limited', retryDelayMs };

    transaction.set(attemptRef, attempt);
    transaction.set(addressRef, {
      ...address,
      requestTimes: appendTime(address?.requestTimes, MAILS_PER_HOUR, now),
      expiresAt,
    });
    transaction.set(callerRef, {
      requestTimes: appendTime(caller?.requestTimes, callerLimit, now),
      expiresAt,
    });
    return { status: 'reserved' };
  });
}

/** Reverts a reservation whose mail was not sent. The caller's count remains. */
export async function releaseAttempt(
  { firestore }: SignInServices,
  attemptRef: DocumentReference<AttemptDocument>,
  { limitId, requestedAt }: AttemptDocument,
): Promise<void> {
  await firestore
    .batch()
    .delete(attemptRef)
    .update(getCollection(firestore, 'signInLimits').doc(limitId), {
      requestTimes: FieldValue.arrayRemove(requestedAt),
    })
    .commit();
}
