import { ENTITY_NAMES, type EntityName, type EntityRecord } from '../domain/records/entities';
import type { Journal } from './journal';
import {
  createOutboxItem,
  getItemChange,
  readSegment,
  SEGMENT_KEY_PREFIX,
  summarizeSegment,
  type OutboxItem,
  type SegmentSummary,
} from './outboxSegment';
import { getRecordKey } from './partition';
import type { ValueStore } from './valueStore';

const SEGMENT_CAPACITY = 100;

/** The result of each attempted upload by item ID: its error, or `null` if the item is done. */
type UploadResults = ReadonlyMap<string, string | null>;

function getItemKey(item: OutboxItem): string {
  return getRecordKey(getItemChange(item));
}

/** The upload queue, in segments of bounded size. The caller runs one method at a time. */
export function createOutbox(values: ValueStore, journal: Journal) {
  /** The records in the last segment, where a new version replaces the queued one. */
  let lastSegment = { index: -1, recordKeys: new Set<string>() };

  function cacheRecordKeys(index: number, items: readonly OutboxItem[]): void {
    if (index < (journal.getState().segments.at(-1)?.index ?? 0)) return;
    lastSegment = { index, recordKeys: new Set(items.map(getItemKey)) };
  }

  /** Returns `null` if the segment is damaged or missing. */
  async function readItems(index: number): Promise<OutboxItem[] | null> {
    const result = await readSegment(values, index);
    if (result.status !== 'intact') return null;
    cacheRecordKeys(index, result.data);
    return result.data;
  }

  async function writeItems(index: number, items: readonly OutboxItem[]): Promise<SegmentSummary> {
    await values.write(SEGMENT_KEY_PREFIX + index, items);
    cacheRecordKeys(index, items);
    return summarizeSegment(index, items);
  }

  async function replaceItems(index: number, items: readonly OutboxItem[]): Promise<void> {
    const replacement = items.length > 0 ? [await writeItems(index, items)] : [];
    const segments = journal
      .getState()
      .segments.flatMap((segment) => (segment.index === index ? replacement : [segment]));
    await journal.mutex.runExclusive(() => journal.write({ segments }));
    if (items.length === 0) await values.remove(SEGMENT_KEY_PREFIX + index);
  }

  return {
    readItems,
    /** Writes `changes` to segments, and returns the summaries for the caller to commit. */
    async append(changes: readonly EntityRecord[]): Promise<SegmentSummary[]> {
      const { segments } = journal.getState();
      if (changes.length === 0) return segments;
      const lastIndex = segments.at(-1)?.index ?? -1;
      const lastItems = lastIndex >= 0 ? await readItems(lastIndex) : null;
      const allItems = [...(lastItems ?? []), ...changes.map(createOutboxItem)];
      const items = [...new Map(allItems.map((item) => [getItemKey(item), item])).values()];

      const summaries = lastItems ? segments.slice(0, -1) : [...segments];
      let index = lastItems ? lastIndex : lastIndex + 1;
      for (let start = 0; start < items.length; start += SEGMENT_CAPACITY) {
        summaries.push(await writeItems(index++, items.slice(start, start + SEGMENT_CAPACITY)));
      }
      return summaries;
    },
    /** An item that was replaced during its upload has a new ID, so it stays queued. */
    async recordResults(index: number, results: UploadResults): Promise<void> {
      const items = await readItems(index);
      if (!items) return;
      const remainingItems = items.flatMap((item) => {
        const lastError = results.get(item.id);
        if (lastError === undefined) return [item];
        return lastError === null ? [] : [{ ...item, attempts: item.attempts + 1, lastError }];
      });
      await replaceItems(index, remainingItems);
    },
    async quarantineSegment(index: number): Promise<void> {
      const result = await readSegment(values, index);
      if (result.status === 'intact') return;
      if (result.status === 'damaged') {
        await values.quarantine(SEGMENT_KEY_PREFIX + index, result.text);
      }
      await replaceItems(index, []);
    },
    /** Counts the queued items, including those that are still only in the journal. */
    countByEntity(): Partial<Record<EntityName, number>> {
      const { entries, segments } = journal.getState();
      const isLastSegmentCached = lastSegment.index === segments.at(-1)?.index;
      const countedKeys = new Set(isLastSegmentCached ? lastSegment.recordKeys : []);
      const counts: Partial<Record<EntityName, number>> = {};
      for (const entity of ENTITY_NAMES) {
        const count = segments.reduce(
          (sum, { countByEntity }) => sum + (countByEntity[entity] ?? 0),
          0,
        );
        if (count > 0) counts[entity] = count;
      }
      for (const { change, needsUpload } of entries) {
        if (!needsUpload || countedKeys.has(getRecordKey(change))) continue;
        countedKeys.add(getRecordKey(change));
        counts[change.entity] = (counts[change.entity] ?? 0) + 1;
      }
      return counts;
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
