import { validateRecord } from '../../src/data/changePlanner';
import type { EntityName, EntityRecord } from '../../src/domain/records/entities';
import type { AccountIdentity } from '../../src/types/auth';
import { RemoteError, type RemoteDocument } from '../../src/types/remote';
import { createRecordFactory } from '../sample/recordFactory';
import { createMemoryRemote, type MemoryDatabase, type ServerDocument } from './memoryRemote';

function createInitialProfile({ userId, accountId, displayName }: AccountIdentity): EntityRecord {
  const { buildProfile } = createRecordFactory(userId, () => userId);
  return buildProfile({ accountSubject: accountId, displayName, createdAt: 0, updatedAt: 0 });
}

/** Stands in for Firestore and its rules. One contract suite runs against both. */
export function createMemoryServer(getTime: () => number = Date.now) {
  const activeUserIds = new Set<string>();
  const collections = new Map<string, Map<string, ServerDocument>>();

  function getCollection(userId: string, entity: EntityName): Map<string, ServerDocument> {
    const path = `${userId}/${entity}`;
    const collection = collections.get(path) ?? new Map<string, ServerDocument>();
    collections.set(path, collection);
    return collection;
  }

  /** Merges a document without applying the rules, as the Admin SDK does. */
  function putDocument(
    userId: string,
    entity: EntityName,
    { id, data }: RemoteDocument,
    requestTime = getTime(),
  ): void {
    const collection = getCollection(userId, entity);
    const mergedData = { ...collection.get(id)?.data, ...data };
    collection.set(id, { id, data: mergedData, syncedAt: requestTime * 1000 });
    database.version += 1;
  }

  /** Applies the rules. An earlier `requestTime` models a write that commits late. */
  function commitWrite(userId: string, { entity, record }: EntityRecord, requestTime = getTime()) {
    const stored = getCollection(userId, entity).get(record.id);
    const isNewer = !stored || record.updatedAt > Number(stored.data.updatedAt);
    if (!activeUserIds.has(userId) || !isNewer || !validateRecord(userId, entity, record).isValid) {
      throw new RemoteError('denied');
    }
    putDocument(userId, entity, { id: record.id, data: record }, requestTime);
  }

  function seedRecords(userId: string, changes: readonly EntityRecord[]): void {
    const requestTime = getTime();
    for (const { entity, record } of changes) {
      putDocument(userId, entity, { id: record.id, data: record }, requestTime);
    }
  }

  const database: MemoryDatabase = {
    isReachable: true,
    version: 0,
    isAccountActive: (userId) => activeUserIds.has(userId),
    getCollection,
    commitWrite,
  };

  return {
    /** A client that is signed in as whichever user it is asked about. */
    remote: createMemoryRemote(database, () => true),
    /** Returns a client that is signed in as the user that `getSignedInUserId` returns. */
    connect: (getSignedInUserId: () => string | null) =>
      createMemoryRemote(database, (userId) => userId === getSignedInUserId()),
    putDocument,
    commitWrite,
    seedRecords,
    /** Activates the account and creates its profile, as `issueToken` does. */
    createAccount(identity: AccountIdentity): void {
      activeUserIds.add(identity.userId);
      seedRecords(identity.userId, [createInitialProfile(identity)]);
    },
    deleteAccount(userId: string): void {
      activeUserIds.delete(userId);
      database.version += 1;
      for (const path of collections.keys()) {
        if (path.startsWith(`${userId}/`)) collections.delete(path);
      }
    },
    listRecords: (userId: string, entity: EntityName) =>
      [...getCollection(userId, entity).values()].map(({ data }) => data),
    setReachable(isReachable: boolean): void {
      database.isReachable = isReachable;
    },
  };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
