import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { EntityRecord } from '../domain/records/entities';
import type { KeyValueStore } from '../types/storage';
import { createDiaryStore } from './diaryStore';
import { openJournal, type JournalEntry } from './journal';
import { createOutbox, type Outbox } from './outbox';
import { listPartitionNames, type Partition, type PartitionName } from './partition';
import { createPartitionCache } from './partitionCache';
import { openPullState } from './pullState';
import { createValueStore } from './valueStore';

/** A change to a single partition is atomic without the journal, and can be pulled again. */
function needsJournal({ needsUpload, addTo, removeFrom }: JournalEntry): boolean {
  return needsUpload || addTo.length + removeFrom.length > 1;
}

/**
 * Coordinates one account's journal, partitions and outbox. A commit takes only the journal's
 * mutex, so it does not wait for the large writes, which run under `checkpointMutex`. Code that
 * needs both takes `checkpointMutex` first.
 */
export async function openDeviceCopy(storage: KeyValueStore, userId: string) {
  const values = createValueStore(storage, userId);
  const checkpointMutex = new Mutex();
  const journal = await openJournal(values);
  const pullState = await openPullState(values, checkpointMutex, {
    needsRestore: journal.wasDamaged,
  });
  const outbox = createOutbox(values, journal);
  const cache = createPartitionCache({
    values,
    getJournalEntries: () => journal.getState().entries,
    onDamage: publishStatus,
  });
  const diary = createDiaryStore(cache);
  const status = createStore(getStatus);

  function getStatus() {
    const { segments, damagedPartitions } = journal.getState();
    return {
      pendingCountByEntity: outbox.countByEntity(),
      refusedCount: segments.reduce((sum, segment) => sum + segment.refusedCount, 0),
      damagedPartitions: [...new Set([...damagedPartitions, ...cache.listDamagedNames()])].sort(),
    };
  }

  function publishStatus(): void {
    status.setState(getStatus());
  }

  /** Makes `changes` visible. `plan` decides, under the journal's mutex, what each one does. */
  async function commit(
    changes: readonly EntityRecord[],
    plan: (change: EntityRecord, index: number) => JournalEntry,
  ): Promise<void> {
    const names = [...new Set(changes.flatMap(listPartitionNames))];
    await cache.load(names);
    await journal.mutex.runExclusive(async () => {
      // Reads only if a partition was evicted while this commit waited for the mutex.
      await cache.load(names);
      const entries = changes.map(plan);
      const journalEntries = entries.filter(needsJournal);
      if (journalEntries.length > 0 || journal.hasFailedWrite()) {
        await journal.write({ entries: journal.getState().entries.concat(journalEntries) });
      }
      diary.publishPartitions(cache.apply(entries));
      publishStatus();
    });
  }

  async function quarantineDamagedPartitions(): Promise<void> {
    const names = cache.listDamagedNames();
    if (names.length === 0) return;
    const { damagedPartitions } = getStatus();
    await journal.mutex.runExclusive(() => journal.write({ damagedPartitions }));
    for (const name of names) await cache.quarantine(name);
  }

  async function writeCheckpoint(): Promise<void> {
    const { entries } = await journal.mutex.runExclusive(journal.getState);
    await cache.load(entries.flatMap(({ addTo, removeFrom }) => [...addTo, ...removeFrom]));
    await quarantineDamagedPartitions();
    const uploads = entries.filter((entry) => entry.needsUpload).map((entry) => entry.change);
    const segments = await outbox.append(uploads);
    await cache.writeDirty();
    await journal.mutex.runExclusive(async () => {
      const laterEntries = journal.getState().entries.slice(entries.length);
      if (entries.length > 0) await journal.write({ entries: laterEntries, segments });
      cache.evictUnpinned();
    });
    publishStatus();
  }

  return {
    cache,
    diary,
    status,
    pullState,
    commit,
    getJournalState: journal.getState,
    /** Moves the journal's entries to the outbox, and writes every changed partition. */
    checkpoint: () => checkpointMutex.runExclusive(writeCheckpoint),
    /** Reads a partition without keeping it in memory. */
    async readPartition(name: PartitionName): Promise<Partition> {
      await cache.load([name]);
      return journal.mutex.runExclusive(async () => {
        await cache.load([name]);
        const partition = cache.get(name);
        cache.evictUnpinned();
        return partition;
      });
    },
    accessOutbox<Value>(operation: (outbox: Outbox) => Promise<Value>): Promise<Value> {
      return checkpointMutex.runExclusive(() => operation(outbox)).finally(publishStatus);
    },
    async markRefilled(name: PartitionName): Promise<void> {
      await checkpointMutex.runExclusive(async () => {
        await writeCheckpoint();
        const damagedPartitions = getStatus().damagedPartitions.filter((other) => other !== name);
        await journal.mutex.runExclusive(() => journal.write({ damagedPartitions }));
      });
      publishStatus();
    },
    close: () =>
      checkpointMutex.runExclusive(() => journal.mutex.runExclusive(() => values.close())),
  };
}

export type DeviceCopy = Awaited<ReturnType<typeof openDeviceCopy>>;
