import type { EntityName, EntityRecord } from '../../src/domain/records/entities';
import {
  RemoteError,
  type ListedDocument,
  type PageQuery,
  type Position,
  type RemoteDocument,
  type RemoteStore,
} from '../../src/types/remote';

export interface ServerDocument extends RemoteDocument {
  /** In microseconds. */
  syncedAt: number;
}

export interface MemoryDatabase {
  isReachable: boolean;
  /** Increases with every change, which invalidates the sorted lists. */
  version: number;
  isAccountActive: (userId: string) => boolean;
  getCollection: (userId: string, entity: EntityName) => ReadonlyMap<string, ServerDocument>;
  commitWrite: (userId: string, change: EntityRecord) => void;
}

function comparePositions(first: Position, second: Position): number {
  if (first.value !== second.value) return first.value - second.value;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** A client of the memory server. */
export function createMemoryRemote(
  database: MemoryDatabase,
  isSignedIn: (userId: string) => boolean,
): RemoteStore {
  const sortedLists = new Map<string, { version: number; documents: ListedDocument[] }>();

  function checkAccess(userId: string): void {
    if (!isSignedIn(userId)) throw new RemoteError('sign-in-required');
    if (!database.isReachable) throw new RemoteError('unreachable');
  }

  function listAscending(userId: string, entity: EntityName, orderBy: PageQuery['orderBy']) {
    checkAccess(userId);
    const key = `${userId}/${entity}/${orderBy}`;
    const cached = sortedLists.get(key);
    if (cached?.version === database.version) return cached.documents;

    const documents = [...database.getCollection(userId, entity).values()]
      .map(({ id, data, syncedAt }) => {
        const value = orderBy === 'syncedAt' ? syncedAt : Number(data[orderBy]);
        return { id, data, position: { value, id } };
      })
      .sort((first, second) => comparePositions(first.position, second.position));
    sortedLists.set(key, { version: database.version, documents });
    return documents;
  }

  return {
    async isAccountActive(userId) {
      checkAccess(userId);
      return database.isAccountActive(userId);
    },
    async writeRecord(userId, change) {
      checkAccess(userId);
      database.commitWrite(userId, change);
    },
    async readDocument(userId, entity, id) {
      checkAccess(userId);
      const document = database.getCollection(userId, entity).get(id);
      return document ? { id, data: document.data } : null;
    },
    async listDocuments(userId, { entity, orderBy, direction, after, limit }) {
      const ascending = listAscending(userId, entity, orderBy);
      const documents = direction === 'asc' ? ascending : ascending.slice().reverse();
      const sign = direction === 'asc' ? 1 : -1;
      const start = documents.findIndex(
        ({ position }) => !after || sign * comparePositions(position, after) > 0,
      );
      return start === -1 ? [] : documents.slice(start, start + limit);
    },
    async countDocuments(userId, entity) {
      checkAccess(userId);
      return database.getCollection(userId, entity).size;
    },
    async getChecksum(userId, entity, { after, through }) {
      const documents = listAscending(userId, entity, 'syncedAt').filter(
        ({ position }) => position.value > after && position.value <= through,
      );
      const updatedAtSum = documents.reduce((sum, { data }) => sum + Number(data.updatedAt), 0);
      return { count: documents.length, updatedAtSum };
    },
  };
}
