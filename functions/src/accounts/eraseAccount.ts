import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../collections';
import { computeHash } from '../hashing';
import type { AccountServices } from '../services';

/** From this write on, the rules refuse every client write for `userId`. */
function markAccountDeleting(firestore: Firestore, userId: string): Promise<void> {
  const accountRef = getCollection(firestore, 'accounts').doc(userId);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(accountRef)).exists) {
      transaction.update(accountRef, { status: 'deleting' });
    }
  });
}

/** Rereads the account, so that a late repeat cannot delete a newer account's e-mail look-up. */
function deleteAccountDocuments(firestore: Firestore, userId: string): Promise<void> {
  const accountRef = getCollection(firestore, 'accounts').doc(userId);
  return firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountRef)).data();
    if (!account) return;
    const emailHash = computeHash(account.email);
    const attempts = await transaction.get(
      getCollection(firestore, 'signInAttempts').where('limitId', '==', emailHash),
    );
    for (const attempt of attempts.docs) transaction.delete(attempt.ref);
    transaction.delete(getCollection(firestore, 'signInLimits').doc(emailHash));
    transaction.delete(getCollection(firestore, 'accountEmails').doc(emailHash));
    transaction.delete(getCollection(firestore, 'accountIds').doc(account.accountId));
    transaction.delete(accountRef);
  });
}

async function deleteAuthUser(auth: AccountServices['auth'], userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: unknown }).code !== 'auth/user-not-found') throw error;
  }
}

/** Deletes everything stored for `userId`. Each step is idempotent, so a failure can be retried. */
export async function eraseAccount(
  { auth, firestore }: AccountServices,
  userId: string,
): Promise<void> {
  const userRef = firestore.collection('users').doc(userId);
  await markAccountDeleting(firestore, userId);
  await firestore.recursiveDelete(userRef);
  await deleteAuthUser(auth, userId);
  // Removes any write that the rules admitted before the mark and that committed after it.
  await firestore.recursiveDelete(userRef);
  await deleteAccountDocuments(firestore, userId);
}
