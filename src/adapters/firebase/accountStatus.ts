import { doc, getDoc } from 'firebase/firestore/lite';

import type { FirebaseConnection } from './connection';
import { hasFirebaseCode } from './firebaseErrors';

/**
 * Needs no sign-in to report `deleted`, because the rules let any caller who knows `userId` see
 * that its account document is absent. Rejects when the server is unreachable.
 */
export async function fetchAccountStatus(
  connection: FirebaseConnection,
  userId: string,
): Promise<'active' | 'deleting' | 'deleted' | 'sign-in-required'> {
  try {
    const snapshot = await getDoc(doc(connection.getFirestore(), 'accounts', userId));
    if (!snapshot.exists()) return 'deleted';
    return snapshot.get('status') === 'active' ? 'active' : 'deleting';
  } catch (error) {
    if (hasFirebaseCode(error, 'permission-denied')) {
      return 'sign-in-required';
    }
    throw error;
  }
}
