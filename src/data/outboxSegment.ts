import { z } from 'zod';

import { ENTITY_NAMES, type EntityName, type EntityRecord } from '../domain/records/entities';
import { getRecordKey, isStoredRecord, type StoredRecord } from './partition';
import type { ValueStore } from './valueStore';

export const SEGMENT_KEY_PREFIX = 'outbox/';

/** The `lastError` of an item that the server rejected as invalid. */
export const REFUSED_ERROR = 'refused';

const outboxItemSchema = z.object({
  /** Identifies one version of one record. */
  id: z.string(),
  entity: z.enum(ENTITY_NAMES),
  recordId: z.string(),
  op: z.enum(['put', 'delete']),
  payload: z.custom<StoredRecord>(isStoredRecord),
  attempts: z.int(),
  lastError: z.string().nullable(),
});

/** Kept in the journal, so that launch reads no segment. */
export const segmentSummarySchema = z.object({
  index: z.int(),
  countByEntity: z.partialRecord(z.enum(ENTITY_NAMES), z.int()),
  refusedCount: z.int(),
  /** If the segment is damaged, every record from this `updatedAt` onward is queued again. */
  minUpdatedAt: z.number(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type SegmentSummary = z.infer<typeof segmentSummarySchema>;

export function createOutboxItem(change: EntityRecord): OutboxItem {
  const { entity, record } = change;
  return {
    id: `${getRecordKey(change)}@${record.updatedAt}`,
    entity,
    recordId: record.id,
    op: record.deleted ? 'delete' : 'put',
    payload: record,
    attempts: 0,
    lastError: null,
  };
}

export function getItemChange({ entity, payload }: OutboxItem): EntityRecord {
  return { entity, record: payload } as EntityRecord;
}

export function summarizeSegment(index: number, items: readonly OutboxItem[]): SegmentSummary {
  const countByEntity: Partial<Record<EntityName, number>> = {};
  for (const { entity } of items) countByEntity[entity] = (countByEntity[entity] ?? 0) + 1;
  const updateTimes = items.map((item) => item.payload.updatedAt);
  return {
    index,
    countByEntity,
    refusedCount: items.filter((item) => item.lastError === REFUSED_ERROR).length,
    minUpdatedAt: items.length > 0 ? Math.min(...updateTimes) : 0,
  };
}

export function readSegment(values: ValueStore, index: number) {
  return values.read(SEGMENT_KEY_PREFIX + index, (data) => outboxItemSchema.array().parse(data));
}
