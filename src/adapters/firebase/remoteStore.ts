import {
  collection,
  doc,
  documentId,
  endAt,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import { fetchAccountStatus } from './accountStatus';
import type { FirebaseConnection } from './connection';
import { sendRequest } from './remoteStoreRequest';
import type { EntityName } from '../../domain/records/entities';
import {
  RemoteError,
  type ListedDocument,
  type PageQuery,
  type Position,
  type RemoteDocument,
  type RemoteStore,
  type SyncedRange,
} from '../../types/remote';

const MICROSECONDS_PER_SECOND = 1_000_000;

function getDocumentRef(firestore: Firestore, userId: string, entity: EntityName, id: string) {
  if (entity === 'profile') return doc(firestore, 'users', userId);
  return doc(firestore, 'users', userId, entity, id);
}

function toCursorValues(field: PageQuery['orderBy'], { value, id }: Position): unknown[] {
  if (field !== 'syncedAt') return [value, id];
  const seconds = Math.floor(value / MICROSECONDS_PER_SECOND);
  return [new Timestamp(seconds, (value % MICROSECONDS_PER_SECOND) * 1000), id];
}

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { syncedAt, ...data } = snapshot.data();
  return { id: snapshot.id, data };
}

function toListedDocument(snapshot: QueryDocumentSnapshot, field: string): ListedDocument {
  const fieldValue: unknown = snapshot.get(field);
  const value =
    fieldValue instanceof Timestamp
      ? fieldValue.seconds * MICROSECONDS_PER_SECOND + Math.floor(fieldValue.nanoseconds / 1000)
      : Number(fieldValue);
  return { ...toRemoteDocument(snapshot), position: { value, id: snapshot.id } };
}

function applyOrder(
  source: Query,
  order: Pick<PageQuery, 'orderBy' | 'direction' | 'after'>,
): Query {
  const { orderBy: field, direction, after } = order;
  const ordered = query(source, orderBy(field, direction), orderBy(documentId(), direction));
  return after ? query(ordered, startAfter(...toCursorValues(field, after))) : ordered;
}

function applyRange(source: Query, { after, through }: SyncedRange): Query {
  const ordered = applyOrder(source, { orderBy: 'syncedAt', direction: 'asc', after });
  return query(ordered, endAt(...toCursorValues('syncedAt', through)));
}

/** Uses Firestore Lite, which fails at once when offline. The full SDK's writes would hang. */
export function createRemoteStore(connection: FirebaseConnection): RemoteStore {
  return {
    isAccountActive: (userId) =>
      sendRequest(connection, userId, async () => {
        const status = await fetchAccountStatus(connection, userId);
        if (status === 'sign-in-required') throw new RemoteError(status);
        return status === 'active';
      }),
    writeRecord: (userId, { entity, record }) =>
      sendRequest(connection, userId, (firestore) => {
        const data = { ...record, syncedAt: serverTimestamp() };
        return setDoc(getDocumentRef(firestore, userId, entity, record.id), data, { merge: true });
      }),
    readDocument: (userId, entity, id) =>
      sendRequest(connection, userId, async (firestore) => {
        const snapshot = await getDoc(getDocumentRef(firestore, userId, entity, id));
        return snapshot.exists() ? toRemoteDocument(snapshot) : null;
      }),
    listDocuments: (userId, page) =>
      sendRequest(connection, userId, async (firestore) => {
        const source = collection(firestore, 'users', userId, page.entity);
        const { docs } = await getDocs(query(applyOrder(source, page), limit(page.limit)));
        return docs.map((snapshot) => toListedDocument(snapshot, page.orderBy));
      }),
    countDocuments: (userId, entity, range) =>
      sendRequest(connection, userId, async (firestore) => {
        const source = collection(firestore, 'users', userId, entity);
        const snapshot = await getCount(range ? applyRange(source, range) : source);
        return snapshot.data().count;
      }),
  };
}
