import { getEntryInstant } from '../domain/medications/status';
import {
  ENTITY_NAMES,
  type EntityName,
  type EntityRecord,
  type RecordByEntity,
} from '../domain/records/entities';
import { EMPTY_EVENTS, getEventInstant, type EventEntity } from '../domain/records/events';
import { findLowerBound } from '../domain/records/findLowerBound';
import { getMonthKey } from '../domain/time/calendar';

/** A month ("YYYY-MM"), the name of a reference entity, or `OPEN_OFF_PERIODS`. */
export type PartitionName = string;
export type StoredRecord = RecordByEntity[EntityName];

/** The records stored under one key, tombstones included. Each list is in display order. */
export type Partition = { readonly [Name in EntityName]?: readonly RecordByEntity[Name][] };

/** One version of a record, and the partitions that it changes. */
export interface PartitionChange {
  change: EntityRecord;
  addTo: readonly PartitionName[];
  removeFrom: readonly PartitionName[];
}

export const OPEN_OFF_PERIODS = 'openOffPeriods';
export const EVENT_ENTITIES = Object.keys(EMPTY_EVENTS) as EventEntity[];
export const REFERENCE_ENTITIES = ENTITY_NAMES.filter((entity) => !(entity in EMPTY_EVENTS));

export function isMonthPartition(name: PartitionName): boolean {
  return /^\d{4}-\d{2}$/.test(name);
}

export function getRecordKey({ entity, record }: EntityRecord): string {
  return `${entity}/${record.id}`;
}

/**
 * Lists the partitions that hold this version of a record. An event always stays in its origin
 * month as well, where any later version can find it.
 */
export function listPartitionNames({ entity, record }: EntityRecord): PartitionName[] {
  if (!('originMonth' in record)) return [entity];
  const month = getMonthKey(getEventInstant(record), record.offsetMinutes);
  const names = month === record.originMonth ? [month] : [record.originMonth, month];
  const isOpenOffPeriod = 'endAt' in record && record.endAt === null && !record.deleted;
  return isOpenOffPeriod ? [...names, OPEN_OFF_PERIODS] : names;
}

export function getRecords(partition: Partition, entity: EntityName): readonly StoredRecord[] {
  return partition[entity] ?? [];
}

export function listEntityRecords(partition: Partition): EntityRecord[] {
  return ENTITY_NAMES.flatMap((entity) =>
    getRecords(partition, entity).map((record) => ({ entity, record }) as EntityRecord),
  );
}

function getSortValue(record: StoredRecord): number {
  if ('originMonth' in record) return getEventInstant(record);
  if ('scheduleHistory' in record) return getEntryInstant(record);
  return 'order' in record ? record.order : 0;
}

function compareRecords(first: StoredRecord, second: StoredRecord): number {
  return getSortValue(first) - getSortValue(second) || (first.id < second.id ? -1 : 1);
}

export function isSameVersion(first: StoredRecord, second: StoredRecord): boolean {
  return first.updatedAt === second.updatedAt && JSON.stringify(first) === JSON.stringify(second);
}

function insertSorted(records: StoredRecord[], record: StoredRecord): void {
  const index = findLowerBound(records, (other) => compareRecords(other, record) < 0);
  records.splice(index, 0, record);
}

function applyToRecords(
  name: PartitionName,
  records: readonly StoredRecord[],
  changes: readonly PartitionChange[],
): readonly StoredRecord[] {
  const changedIds = new Set(changes.map(({ change }) => change.record.id));
  const recordsById = new Map<string, StoredRecord>();
  const result: StoredRecord[] = [];
  for (const record of records) {
    if (changedIds.has(record.id)) recordsById.set(record.id, record);
    else result.push(record);
  }

  let hasChanged = false;
  for (const { change, addTo } of changes) {
    const { record } = change;
    const stored = recordsById.get(record.id);
    if (stored && stored.updatedAt > record.updatedAt) continue;
    if (!addTo.includes(name)) {
      if (recordsById.delete(record.id)) hasChanged = true;
    } else if (!stored || !isSameVersion(stored, record)) {
      recordsById.set(record.id, record);
      hasChanged = true;
    }
  }
  if (!hasChanged) return records;

  for (const record of recordsById.values()) insertSorted(result, record);
  return result;
}

/** Idempotent, so that a journal can be replayed. Returns `partition` itself if nothing changes. */
export function applyChanges(
  name: PartitionName,
  partition: Partition,
  changes: readonly PartitionChange[],
): Partition {
  const relevantChanges = changes.filter(
    ({ addTo, removeFrom }) => addTo.includes(name) || removeFrom.includes(name),
  );
  let result = partition;
  for (const entity of new Set(relevantChanges.map(({ change }) => change.entity))) {
    const records = getRecords(partition, entity);
    const entityChanges = relevantChanges.filter(({ change }) => change.entity === entity);
    const updatedRecords = applyToRecords(name, records, entityChanges);
    if (updatedRecords !== records) result = { ...result, [entity]: updatedRecords };
  }
  return result;
}

/** Checks only the fields that storage depends on. The full schema ran before the write. */
export function isStoredRecord(value: unknown): value is StoredRecord {
  const record = value as StoredRecord | null;
  return (
    typeof record?.id === 'string' &&
    typeof record.updatedAt === 'number' &&
    typeof record.deleted === 'boolean' &&
    typeof getSortValue(record) === 'number'
  );
}

export function parsePartition(data: unknown): Partition {
  for (const [entity, records] of Object.entries(data as object)) {
    const isKnownEntity = ENTITY_NAMES.some((name) => name === entity);
    if (!isKnownEntity || !Array.isArray(records) || !records.every(isStoredRecord)) {
      throw new TypeError(`Partition field "${entity}" is not a list of records`);
    }
  }
  return data as Partition;
}
