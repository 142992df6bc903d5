// Decides what a saved or received record changes. The partitions of each record must be loaded.

import { ENTITIES, type EntityName, type EntityRecord } from '../domain/records/entities';
import type { Instant } from '../domain/time/calendar';
import type { JournalEntry } from './journal';
import { getRecords, isSameVersion, listPartitionNames } from './partition';
import type { PartitionCache } from './partitionCache';

type Validation = { isValid: true; change: EntityRecord } | { isValid: false; error: Error };

/** Runs the entity's schema, which also drops unknown fields and fixes the order of the rest. */
export function validateRecord(userId: string, entity: EntityName, data: unknown): Validation {
  const result = ENTITIES[entity].schema.safeParse(data);
  if (!result.success) return { isValid: false, error: result.error };
  if (result.data.userId !== userId) {
    const error = new Error(`${entity}/${result.data.id} has the userId of another account`);
    return { isValid: false, error };
  }
  return { isValid: true, change: { entity, record: result.data } as EntityRecord };
}

function findStoredVersion(cache: PartitionCache, change: EntityRecord): EntityRecord | null {
  const { entity } = change;
  for (const name of listPartitionNames(change)) {
    const record = getRecords(cache.get(name), entity).find(({ id }) => id === change.record.id);
    if (record) return { entity, record } as EntityRecord;
  }
  return null;
}

function createEntry(
  change: EntityRecord,
  stored: EntityRecord | null,
  needsUpload: boolean,
): JournalEntry {
  const addTo = listPartitionNames(change);
  const storedIn = stored ? listPartitionNames(stored) : [];
  const removeFrom = storedIn.filter((name) => !addTo.includes(name));
  return { change, addTo, removeFrom, needsUpload };
}

/** Stamps a local edit later than the version that it replaces, whatever `now` is. */
export function planSave(cache: PartitionCache, change: EntityRecord, now: Instant): JournalEntry {
  const stored = findStoredVersion(cache, change);
  if (stored && isSameVersion(stored.record, change.record)) {
    // A new stamp would replace an edit on another device that this one has not pulled yet.
    return createEntry(stored, stored, false);
  }
  const updatedAt = stored ? Math.max(now, stored.record.updatedAt + 1) : now;
  const stamped = { ...change, record: { ...change.record, updatedAt } } as EntityRecord;
  return createEntry(stamped, stored, true);
}

/** The greater `updatedAt` wins. On a tie the received version replaces the stored one. */
export function planMerge(
  cache: PartitionCache,
  change: EntityRecord,
  needsUpload: boolean,
): JournalEntry {
  const stored = findStoredVersion(cache, change);
  const isStale = stored !== null && stored.record.updatedAt > change.record.updatedAt;
  // Damage to an origin month can leave a stale version in another month, which this removes.
  return isStale ? createEntry(stored, change, false) : createEntry(change, stored, needsUpload);
}
