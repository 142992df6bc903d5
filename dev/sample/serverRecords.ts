import { FieldValue } from 'firebase-admin/firestore';

import type { EntityName, EntityRecord } from '../../src/domain/records/entities';
import type { Profile } from '../../src/domain/records/profile';
import { adminFirestore } from '../backend/admin';

const BATCH_SIZE = 500;

/** Writes `records` straight to Firestore, as another phone's sync would. */
export async function writeServerRecords(records: readonly EntityRecord[]): Promise<void> {
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = adminFirestore.batch();
    for (const { entity, record } of records.slice(start, start + BATCH_SIZE)) {
      const user = adminFirestore.doc(`users/${record.userId}`);
      const document = entity === 'profile' ? user : user.collection(entity).doc(record.id);
      batch.set(document, { ...record, syncedAt: FieldValue.serverTimestamp() });
    }
    await batch.commit();
  }
}

export async function updateServerProfile(
  userId: string,
  changes: Partial<Profile>,
): Promise<void> {
  await adminFirestore.doc(`users/${userId}`).update({
    ...changes,
    updatedAt: FieldValue.increment(1),
    syncedAt: FieldValue.serverTimestamp(),
  });
}

/** Includes deleted records. */
export async function readServerRecords(userId: string, entity: Exclude<EntityName, 'profile'>) {
  const snapshot = await adminFirestore.collection(`users/${userId}/${entity}`).get();
  return snapshot.docs.map((document) => document.data());
}
