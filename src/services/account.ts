import { Mutex } from 'async-mutex';

import { openDeviceCopy } from '../data/deviceCopy';
import { migrateDeviceCopy } from '../data/migrations';
import { PULL_STATE_KEY } from '../data/pullState';
import { openRepository } from '../data/repository';
import { getAccountPrefix } from '../data/valueStore';
import type { EntityRecord } from '../domain/records/entities';
import type { OpenAccountResult } from '../types/account';
import type { Platform } from '../types/platform';
import type { KeyValueStore } from '../types/storage';
import { createSyncController } from './sync/syncController';

/** Lets the screen draw a save's feedback before its month is rewritten and uploaded. */
const CHECKPOINT_DELAY_MS = 300;
/** A journal this long is checkpointed at once, so that each save stays a small write. */
const MAX_JOURNAL_ENTRIES = 50;

type AccountPlatform = Pick<Platform, 'storage' | 'clock' | 'remote' | 'network' | 'lifecycle'>;

/** Opens the device copy of `userId`, without starting sync. Rejects if storage cannot be read. */
export async function openAccount(
  platform: AccountPlatform,
  userId: string,
): Promise<OpenAccountResult> {
  const { storage, clock } = platform;
  const format = await migrateDeviceCopy(storage, userId);
  if (format === 'newer-format') return { status: 'newer-format' };

  const deviceCopy = await openDeviceCopy(storage, userId);
  const repository = await openRepository(userId, deviceCopy, clock);
  const { requestPush, ...sync } = createSyncController(platform, userId, deviceCopy);
  const saveMutex = new Mutex();
  let checkpointTimer: ReturnType<typeof setTimeout> | undefined;

  function flushSaves(): void {
    // After a failure the journal keeps the saves. Sync retries the checkpoint and reports it.
    deviceCopy.checkpoint().catch(() => undefined);
    requestPush();
  }

  function save(changes: readonly EntityRecord[]): Promise<void> {
    return saveMutex.runExclusive(async () => {
      await repository.save(changes);
      clearTimeout(checkpointTimer);
      if (deviceCopy.getJournalState().entries.length >= MAX_JOURNAL_ENTRIES) flushSaves();
      else checkpointTimer = setTimeout(flushSaves, CHECKPOINT_DELAY_MS);
    });
  }

  async function close(): Promise<void> {
    sync.stop();
    await saveMutex.runExclusive(deviceCopy.close);
    clearTimeout(checkpointTimer);
  }

  const account = { userId, repository: { ...repository, save }, sync, close };
  return { status: 'opened', account };
}

/** Removes the device copy of `userId`, whose account must be closed. */
export async function eraseAccountData(storage: KeyValueStore, userId: string): Promise<void> {
  const prefix = getAccountPrefix(userId);
  // The cursors go first: if erasing is interrupted, the next sign-in restores everything.
  await storage.removeMany([prefix + PULL_STATE_KEY]);
  const keys = await storage.listKeys();
  await storage.removeMany(keys.filter((key) => key.startsWith(prefix)));
}
