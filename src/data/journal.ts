import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { ENTITY_NAMES, type EntityRecord } from '../domain/records/entities';
import {
  readSegment,
  SEGMENT_KEY_PREFIX,
  segmentSummarySchema,
  summarizeSegment,
} from './outboxSegment';
import { isStoredRecord, type StoredRecord } from './partition';
import { PULL_STATE_KEY } from './pullState';
import type { ValueStore } from './valueStore';

const JOURNAL_KEY = 'journal';

const journalEntrySchema = z.object({
  change: z
    .object({ entity: z.enum(ENTITY_NAMES), record: z.custom<StoredRecord>(isStoredRecord) })
    .transform((change) => change as EntityRecord),
  addTo: z.array(z.string()),
  removeFrom: z.array(z.string()),
  needsUpload: z.boolean(),
});

const journalStateSchema = z.object({
  /** Changes that the outbox segments and the partitions may not hold yet, oldest first. */
  entries: z.array(journalEntrySchema),
  /** The outbox segments, oldest first. */
  segments: z.array(segmentSummarySchema),
  /** Partitions that were quarantined and are not yet refilled. */
  damagedPartitions: z.array(z.string()),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
type JournalState = z.infer<typeof journalStateSchema>;

const EMPTY_STATE: JournalState = { entries: [], segments: [], damagedPartitions: [] };

/** Finds the outbox segments by key. A full restore replaces the lost `damagedPartitions`. */
async function rebuildState(values: ValueStore): Promise<JournalState> {
  const suffixes = await values.listSuffixes(SEGMENT_KEY_PREFIX);
  const indexes = suffixes.map(Number).filter(Number.isInteger);
  const state: JournalState = { ...EMPTY_STATE, segments: [] };
  for (const index of indexes.sort((first, second) => first - second)) {
    const segment = await readSegment(values, index);
    state.segments.push(summarizeSegment(index, segment.status === 'intact' ? segment.data : []));
  }
  return state;
}

/** The write-ahead log and head of the outbox: one small value whose write commits a change. */
export async function openJournal(values: ValueStore) {
  const result = await values.read(JOURNAL_KEY, (data) => journalStateSchema.parse(data));
  const wasDamaged = result.status === 'damaged';
  let state = result.status === 'intact' ? result.data : EMPTY_STATE;
  /** The stored text, while it is damaged and not yet quarantined. */
  let damagedText = wasDamaged ? result.text : null;
  let hasFailedWrite = false;

  async function write(patch: Partial<JournalState>): Promise<void> {
    const nextState = { ...state, ...patch };
    hasFailedWrite = true;
    if (damagedText !== null) {
      await values.quarantine(JOURNAL_KEY, damagedText);
      await values.remove(PULL_STATE_KEY);
      damagedText = null;
    }
    await values.write(JOURNAL_KEY, nextState);
    hasFailedWrite = false;
    state = nextState;
  }

  if (wasDamaged) {
    state = await rebuildState(values);
    // The emergency card must open on a full disk. The next write completes the repair.
    await write({}).catch(() => undefined);
  }

  return {
    /** Held from reading the state until `write` has resolved. */
    mutex: new Mutex(),
    getState: () => state,
    /** A write that reported failure may still have reached storage, until the next one does. */
    hasFailedWrite: () => hasFailedWrite,
    wasDamaged,
    write,
  };
}

export type Journal = Awaited<ReturnType<typeof openJournal>>;
