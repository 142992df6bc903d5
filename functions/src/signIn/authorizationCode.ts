import { z } from 'zod';

import { findAccountByUserId } from '../accounts/findAccount';
import { getCollection } from '../collections';
import { areSecretsEqual, computeHash, computeKeyedHash } from '../hashing';
import type { SignInServices } from '../services';
import { getAttemptRef } from './attempt';
import type { AuthorizationRequest } from './authorizationRequest';
import { AUTHORIZATION_CODE_LIFETIME_MS } from './limits';

const tokenRequestSchema = z.object({
  code: z.string().regex(/^[\w-]{43}\.[\w-]{43}$/),
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

interface TokenResponse {
  customToken: string;
  identity: { userId: string; accountId: string; displayName: string };
}

/** Derived, not random, so that both responses to a double submit carry the same value. */
function deriveAuthorizationCode(hashKey: string, attemptId: string, nonce: string): string {
  return `${attemptId}.${computeKeyedHash(hashKey, 'authorization-code', nonce)}`;
}

/** `nonce` is that of the verified attempt; a code requested since then invalidates the result. */
export async function issueAuthorizationCode(
  { firestore, hashKey, getTime }: SignInServices,
  request: AuthorizationRequest,
  nonce: string,
  userId: string,
): Promise<string> {
  const attemptRef = getAttemptRef(firestore, request);
  await attemptRef.update({ grant: { userId, issuedAt: getTime() } });
  return deriveAuthorizationCode(hashKey, attemptRef.id, nonce);
}

/** Returns the user ID. Deletes the attempt, even for a wrong verifier, which ends both codes. */
function redeemAuthorizationCode(
  { firestore, hashKey, getTime }: SignInServices,
  code: string,
  codeVerifier: string,
): Promise<string | null> {
  const attemptRef = getCollection(firestore, 'signInAttempts').doc(
    code.slice(0, code.indexOf('.')),
  );
  return firestore.runTransaction(async (transaction) => {
    const attempt = (await transaction.get(attemptRef)).data();
    if (!attempt?.grant) return null;
    const expectedCode = deriveAuthorizationCode(hashKey, attemptRef.id, attempt.nonce);
    if (!areSecretsEqual(code, expectedCode)) return null;
    if (getTime() >= attempt.grant.issuedAt + AUTHORIZATION_CODE_LIFETIME_MS) return null;

    transaction.delete(attemptRef);
    const isVerifierValid = areSecretsEqual(computeHash(codeVerifier), attempt.codeChallenge);
    return isVerifierValid ? attempt.grant.userId : null;
  });
}

/** Returns `null` for every invalid request, without distinguishing the cause. */
export async function exchangeAuthorizationCode(
  services: SignInServices,
  form: unknown,
): Promise<TokenResponse | null> {
  const request = tokenRequestSchema.safeParse(form).data;
  if (!request) return null;
  const userId = await redeemAuthorizationCode(services, request.code, request.code_verifier);
  if (userId === null) return null;
  const account = await findAccountByUserId(services.firestore, userId);
  if (account?.status !== 'active') return null;

  return {
    customToken: await services.auth.createCustomToken(userId),
    identity: { userId, accountId: account.accountId, displayName: account.displayName },
  };
}
