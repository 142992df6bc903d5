import { randomUUID } from 'node:crypto';

import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../collections';
import { computeHash } from '../hashing';
import { generateAccountId } from './accountId';

const ALREADY_EXISTS_STATUS = 6;

/**
 * Atomically creates the account, its look-ups and its profile. Returns `false`, with nothing
 * written, if `email` already has an account.
 */
export async function createAccount(
  firestore: Firestore,
  { email, displayName }: { email: string; displayName: string },
  now: number,
): Promise<boolean> {
  const userId = randomUUID();
  const accountId = generateAccountId();
  const batch = firestore.batch();
  batch.create(getCollection(firestore, 'accountEmails').doc(computeHash(email)), { userId });
  batch.create(getCollection(firestore, 'accountIds').doc(accountId), { userId });
  batch.create(getCollection(firestore, 'accounts').doc(userId), {
    accountId,
    email,
    displayName,
    status: 'active',
    role: 'patient',
    createdAt: now,
  });
  batch.create(firestore.collection('users').doc(userId), {
    id: userId,
    userId,
    accountSubject: accountId,
    displayName,
    createdAt: now,
    textScale: 1,
    quickUnlock: false,
    theme: 'system',
    phoneRegion: null,
    timingMedicationIds: null,
    updatedAt: now,
    deleted: false,
    syncedAt: FieldValue.serverTimestamp(),
  });

  try {
    await batch.commit();
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === ALREADY_EXISTS_STATUS) return false;
    throw error;
  }
}
