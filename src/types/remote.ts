import type { EntityName, EntityRecord } from '../domain/records/entities';

/** `denied` covers a stale write, a repeated write and an invalid write alike. */
type RemoteErrorCode = 'unreachable' | 'denied' | 'sign-in-required' | 'account-deleted';

export class RemoteError extends Error {
  readonly code: RemoteErrorCode;

  constructor(code: RemoteErrorCode, options?: ErrorOptions) {
    super(`Remote request failed: ${code}`, options);
    this.code = code;
  }
}

/** The entities stored as collections. The profile is a single document. */
export type CollectionName = Exclude<EntityName, 'profile'>;

/** A document's sort key: the value of the ordered field (`syncedAt` in microseconds), then ID. */
export interface Position {
  value: number;
  id: string;
}

export interface RemoteDocument {
  id: string;
  /** Not validated: a newer release may have written it. Excludes `syncedAt`. */
  data: Record<string, unknown>;
}

export interface ListedDocument extends RemoteDocument {
  position: Position;
}

export interface PageQuery {
  entity: CollectionName;
  orderBy: 'syncedAt' | 'takenAt' | 'startAt' | 'at';
  direction: 'asc' | 'desc';
  /** Exclusive; `null` requests the first page. */
  after: Position | null;
  limit: number;
}

/** A range of `syncedAt` in microseconds. `after` is exclusive and `through` is inclusive. */
interface SyncedRange {
  after: number;
  through: number;
}

/** Changes when a document enters a range, leaves it, or is edited within it. */
export interface Checksum {
  count: number;
  updatedAtSum: number;
}

/**
 * The server's copy of the diary. Every method settles within a timeout, and rejects only with a
 * `RemoteError`. A `userId` other than the signed-in user's rejects with `sign-in-required`.
 */
export interface RemoteStore {
  /** False once deletion of the account has begun. */
  isAccountActive: (userId: string) => Promise<boolean>;
  /** Rejects with `denied` unless `updatedAt` is greater than that of the server's copy. */
  writeRecord: (userId: string, change: EntityRecord) => Promise<void>;
  readDocument: (userId: string, entity: EntityName, id: string) => Promise<RemoteDocument | null>;
  listDocuments: (userId: string, query: PageQuery) => Promise<ListedDocument[]>;
  countDocuments: (userId: string, entity: CollectionName) => Promise<number>;
  getChecksum: (userId: string, entity: CollectionName, range: SyncedRange) => Promise<Checksum>;
}
