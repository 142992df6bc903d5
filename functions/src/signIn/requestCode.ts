import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { findAccountByAccountId, findAccountByEmail } from '../accounts/findAccount';
import type { Applicant, AttemptDocument } from '../collections';
import { computeHash } from '../hashing';
import { logFailure } from '../logFailure';
import type { Mailer } from '../mail/mailer';
import { composeCodeMail, NO_ACCOUNT_MAIL } from '../mail/messages';
import type { SignInServices } from '../services';
import { computeCodeHash, getAttemptRef, readAttempt } from './attempt';
import type { AuthorizationRequest } from './authorizationRequest';
import { CODE_LENGTH, getDocumentExpiry } from './limits';
import { releaseAttempt, reserveAttempt } from './reserveAttempt';

/** An unknown account ID causes no mail. This minimum hides the shorter response time. */
const ACCOUNT_ID_RESPONSE_MS = 2500;
const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 80;

export type CodeRequestResult =
  { status: 'sent' | 'already-sent' | 'mail-failed' } | { status: 'limited'; retryDelayMs: number };

async function findRecipient(
  { firestore }: SignInServices,
  applicant: Applicant,
): Promise<string | null> {
  if (applicant.kind === 'new-account') return applicant.identifier;
  const findAccount = applicant.kind === 'email' ? findAccountByEmail : findAccountByAccountId;
  return (await findAccount(firestore, applicant.identifier))?.email ?? null;
}

/** Uses the SMTP server in every case, so that an outage does not reveal which accounts exist. */
function deliverCode(
  mailer: Mailer,
  { applicant, email }: AttemptDocument,
  code: string,
): Promise<void> {
  if (email !== null) return mailer.sendMail(email, composeCodeMail(code));
  if (applicant.kind === 'email') return mailer.sendMail(applicant.identifier, NO_ACCOUNT_MAIL);
  return mailer.verifyConnection();
}

/** After a double submit the browser shows the second response, which needs the first's result. */
async function waitForDelivery(
  { firestore }: SignInServices,
  request: AuthorizationRequest,
): Promise<CodeRequestResult> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const attempt = await readAttempt(firestore, request);
    if (!attempt) break;
    if (attempt.isSent) return { status: 'already-sent' };
    await delay(POLL_INTERVAL_MS);
  }
  return { status: 'mail-failed' };
}

async function issueCode(
  services: SignInServices,
  request: AuthorizationRequest,
  applicant: Applicant,
  callerAddress: string,
): Promise<CodeRequestResult> {
  const email = await findRecipient(services, applicant);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const nonce = randomUUID();
  const now = services.getTime();
  const attemptRef = getAttemptRef(services.firestore, request);
  const attempt: AttemptDocument = {
    applicant,
    codeChallenge: request.code_challenge,
    email,
    limitId: computeHash(email ?? applicant.identifier),
    nonce,
    codeHash: computeCodeHash(services.hashKey, nonce, code),
    requestedAt: now,
    isSent: false,
    wrongCodeHashes: [],
    grant: null,
    expiresAt: getDocumentExpiry(now),
  };

  const reservation = await reserveAttempt(services, attemptRef, attempt, callerAddress);
  if (reservation.status === 'limited') return reservation;
  if (reservation.status === 'duplicate') return waitForDelivery(services, request);

  try {
    await deliverCode(services.mailer, attempt, code);
  } catch (error) {
    logFailure('Sending the sign-in code', error);
    await releaseAttempt(services, attemptRef, attempt);
    return { status: 'mail-failed' };
  }
  await attemptRef.update({ isSent: true });
  return { status: 'sent' };
}

/** Returns the same result whether or not `applicant` matches an account. */
export async function requestCode(
  services: SignInServices,
  request: AuthorizationRequest,
  applicant: Applicant,
  callerAddress: string,
): Promise<CodeRequestResult> {
  const [result] = await Promise.all([
    issueCode(services, request, applicant, callerAddress),
    delay(applicant.kind === 'account-id' ? ACCOUNT_ID_RESPONSE_MS : 0),
  ]);
  return result;
}
