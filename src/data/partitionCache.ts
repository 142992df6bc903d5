import { Mutex } from 'async-mutex';

import {
  applyChanges,
  isMonthPartition,
  parsePartition,
  type Partition,
  type PartitionChange,
  type PartitionName,
} from './partition';
import type { ValueStore } from './valueStore';

const KEY_PREFIX = 'records/';

interface CacheEntry {
  partition: Partition;
  /** What storage is known to hold; `null` when that is damaged. */
  storedPartition: Partition | null;
  /** The stored text, while it is damaged and not yet quarantined. */
  damagedText: string | null;
}

interface PartitionCacheOptions {
  values: ValueStore;
  /** Returns the changes that storage may not hold yet. They are replayed on every load. */
  getJournalEntries: () => readonly PartitionChange[];
  onDamage: () => void;
}

/** A write-back cache. A partition changes only while it is loaded, and is evicted only clean. */
export function createPartitionCache({
  values,
  getJournalEntries,
  onDamage,
}: PartitionCacheOptions) {
  const entries = new Map<PartitionName, CacheEntry>();
  const pinnedNames = new Set<PartitionName>();
  const loadMutex = new Mutex();

  async function readMissing(names: readonly PartitionName[]): Promise<void> {
    const missingNames = [...new Set(names)].filter((name) => !entries.has(name));
    if (missingNames.length === 0) return;
    const keys = missingNames.map((name) => KEY_PREFIX + name);
    const results = await values.readMany(keys, parsePartition);
    missingNames.forEach((name, index) => {
      const result = results[index];
      const stored = result?.status === 'intact' ? result.data : {};
      const damagedText = result?.status === 'damaged' ? result.text : null;
      entries.set(name, {
        partition: applyChanges(name, stored, getJournalEntries()),
        storedPartition: damagedText === null ? stored : null,
        damagedText,
      });
    });
    if (results.some((result) => result.status === 'damaged')) onDamage();
  }

  return {
    /** Reads the partitions that are not cached, in one storage call. */
    async load(names: readonly PartitionName[]): Promise<void> {
      if (names.every((name) => entries.has(name))) return;
      await loadMutex.runExclusive(() => readMissing(names));
    },
    pin(names: readonly PartitionName[]): void {
      for (const name of names) pinnedNames.add(name);
    },
    get(name: PartitionName): Partition {
      const entry = entries.get(name);
      if (!entry) throw new Error(`Partition "${name}" is not loaded`);
      return entry.partition;
    },
    /** Applies `changes` to the loaded partitions, and lists the pinned ones that changed. */
    apply(changes: readonly PartitionChange[]): PartitionName[] {
      const changedNames: PartitionName[] = [];
      for (const [name, entry] of entries) {
        const partition = applyChanges(name, entry.partition, changes);
        if (partition !== entry.partition && pinnedNames.has(name)) changedNames.push(name);
        entry.partition = partition;
      }
      return changedNames;
    },
    listDamagedNames(): PartitionName[] {
      return [...entries].filter(([, entry]) => entry.damagedText !== null).map(([name]) => name);
    },
    async quarantine(name: PartitionName): Promise<void> {
      const entry = entries.get(name);
      if (!entry || entry.damagedText === null) return;
      await values.quarantine(KEY_PREFIX + name, entry.damagedText);
      entry.damagedText = null;
    },
    async writeDirty(): Promise<void> {
      for (const [name, entry] of [...entries]) {
        const { partition, storedPartition, damagedText } = entry;
        if (partition === storedPartition || damagedText !== null) continue;
        await values.write(KEY_PREFIX + name, partition);
        entry.storedPartition = partition;
      }
    },
    evictUnpinned(): void {
      for (const [name, { partition, storedPartition }] of entries) {
        if (partition === storedPartition && !pinnedNames.has(name)) entries.delete(name);
      }
    },
    async listMonths(): Promise<PartitionName[]> {
      const unwrittenNames = [
        ...getJournalEntries().flatMap((entry) => entry.addTo),
        ...[...entries]
          .filter(([, entry]) => entry.partition !== entry.storedPartition)
          .map(([name]) => name),
      ];
      const storedNames = await values.listSuffixes(KEY_PREFIX);
      return [...new Set([...unwrittenNames, ...storedNames])].filter(isMonthPartition).sort();
    },
  };
}

export type PartitionCache = ReturnType<typeof createPartitionCache>;
