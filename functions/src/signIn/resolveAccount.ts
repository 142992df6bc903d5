import { createAccount } from '../accounts/createAccount';
import { eraseAccount } from '../accounts/eraseAccount';
import { findAccountByEmail, type Account } from '../accounts/findAccount';
import { logFailure } from '../logFailure';
import { composeAccountIdMail } from '../mail/messages';
import type { SignInServices } from '../services';
import type { VerifiedCode } from './verifyCode';

/**
 * Returns the account of a verified address, after creating it if the applicant asked for one.
 * Returns `null` if the account has been deleted.
 */
export async function resolveAccount(
  services: SignInServices,
  { attempt: { applicant }, email }: VerifiedCode,
): Promise<Account | null> {
  const { firestore, mailer, getTime } = services;
  const isCreated =
    applicant.kind === 'new-account' &&
    (await createAccount(firestore, { email, displayName: applicant.displayName }, getTime()));

  const account = await findAccountByEmail(firestore, email);
  if (account?.status === 'deleting') {
    // The owner's tokens may no longer be valid, so this is their way to repeat the deletion.
    await eraseAccount(services, account.userId);
    return null;
  }
  if (account && isCreated) {
    // The page and the app also show the ID, so a mail failure does not fail the sign-in.
    await mailer
      .sendMail(email, composeAccountIdMail(account.accountId))
      .catch((error: unknown) => logFailure('Sending the account ID', error));
  }
  return account;
}
