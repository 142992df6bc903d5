import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, type AccountDocument } from '../collections';
import { computeHash } from '../hashing';

export interface Account extends AccountDocument {
  userId: string;
}

export async function findAccountByUserId(
  firestore: Firestore,
  userId: string,
): Promise<Account | null> {
  const account = (await getCollection(firestore, 'accounts').doc(userId).get()).data();
  return account ? { ...account, userId } : null;
}

export async function findAccountByEmail(
  firestore: Firestore,
  email: string,
): Promise<Account | null> {
  const lookup = (
    await getCollection(firestore, 'accountEmails').doc(computeHash(email)).get()
  ).data();
  return lookup ? findAccountByUserId(firestore, lookup.userId) : null;
}

export async function findAccountByAccountId(
  firestore: Firestore,
  accountId: string,
): Promise<Account | null> {
  const lookup = (await getCollection(firestore, 'accountIds').doc(accountId).get()).data();
  return lookup ? findAccountByUserId(firestore, lookup.userId) : null;
}
