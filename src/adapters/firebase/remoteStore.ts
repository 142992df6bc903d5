import {
  collection,
  count,
  doc,
  documentId,
  getAggregate,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  startAfter,
  sum,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { EntityName } from '../../domain/records/entities';
import {
  RemoteError,
  type ListedDocument,
  type PageQuery,
  type Position,
  type RemoteDocument,
  type RemoteStore,
} from '../../types/remote';
import { fetchAccountStatus } from './accountStatus';
import type { FirebaseConnection } from './connection';
import { sendRequest } from './remoteStoreRequest';

const MICROSECONDS_PER_SECOND = 1_000_000;

function getDocumentRef(firestore: Firestore, userId: string, entity: EntityName, id: string) {
  if (entity === 'profile') return doc(firestore, 'users', userId);
  return doc(firestore, 'users', userId, entity, id);
}

function toTimestamp(microseconds: number): Timestamp {
  const seconds = Math.floor(microseconds / MICROSECONDS_PER_SECOND);
  return new Timestamp(seconds, (microseconds % MICROSECONDS_PER_SECOND) * 1000);
}

function toCursorValues(field: PageQuery['orderBy'], { value, id }: Position): unknown[] {
  return [field === 'syncedAt' ? toTimestamp(value) : value, id];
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

function selectPage(source: Query, page: PageQuery): Query {
  const { orderBy: field, direction, after } = page;
  const firstPage = query(
    source,
    orderBy(field, direction),
    orderBy(documentId(), direction),
    limit(page.limit),
  );
  return after ? query(firstPage, startAfter(...toCursorValues(field, after))) : firstPage;
}

/** Uses Firestore Lite, which fails at once when offline. The full SDK's writes would hang. */
export function createRemoteStore(connection: FirebaseConnection): RemoteStore {
  // By default the SDK logs the body of every failed request, which holds health data.
  setLogLevel('silent');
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
        const { docs } = await getDocs(selectPage(source, page));
        return docs.map((snapshot) => toListedDocument(snapshot, page.orderBy));
      }),
    countDocuments: (userId, entity) =>
      sendRequest(connection, userId, async (firestore) => {
        const snapshot = await getCount(collection(firestore, 'users', userId, entity));
        return snapshot.data().count;
      }),
    getChecksum: (userId, entity, { after, through }) =>
      sendRequest(connection, userId, async (firestore) => {
        const range = query(
          collection(firestore, 'users', userId, entity),
          where('syncedAt', '>', toTimestamp(after)),
          where('syncedAt', '<=', toTimestamp(through)),
        );
        const fields = { count: count(), updatedAtSum: sum('updatedAt') };
        return (await getAggregate(range, fields)).data();
      }),
  };
}
