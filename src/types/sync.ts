import type { StoreApi } from 'zustand/vanilla';

import type { EntityName } from '../domain/records/entities';
import type { Instant, MonthKey } from '../domain/time/calendar';

/** Why sync is not making progress. */
export type SyncBlocker =
  | 'unreachable'
  | 'sign-in-required'
  | 'account-deleted'
  | 'storage-failure'
  /** The server holds records written by a newer release. */
  | 'newer-format';

export interface RestoreProgress {
  /** False until the profile, card, medications, contacts and questions have arrived. */
  hasReferenceData: boolean;
  /** This month and all later months are complete; `null` when none is. */
  completeFromMonth: MonthKey | null;
  restoredCount: number;
  /** `null` until the server has counted the records. */
  totalCount: number | null;
}

export interface SyncState {
  /** Records waiting for upload, including refused ones. */
  pendingCount: number;
  pendingCountByEntity: Readonly<Partial<Record<EntityName, number>>>;
  /** Pending records that the server refused. They stay queued. */
  refusedCount: number;
  isSyncing: boolean;
  blocker: SyncBlocker | null;
  /** The last time that a sync finished with nothing left to upload. */
  lastSyncedAt: Instant | null;
  /** `null` once this device holds the whole diary. */
  restore: RestoreProgress | null;
  /** Months whose damaged partition was set aside and is not yet refilled from the server. */
  damagedMonths: readonly MonthKey[];
}

export interface SyncController {
  store: StoreApi<SyncState>;
  /** Starts syncing: now, after each save, on foreground, on reconnect and on the backoff timer. */
  start: () => void;
  /** Stops all automatic syncing until `start` is called again. */
  stop: () => void;
  /** Pushes and pulls now, whatever the backoff or blocker. Never rejects: see `blocker`. */
  syncNow: () => Promise<void>;
}
