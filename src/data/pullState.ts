import type { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { ENTITY_NAMES } from '../domain/records/entities';
import { EVENT_ENTITIES } from './partition';
import type { ValueStore } from './valueStore';

export const PULL_STATE_KEY = 'pull';

const positionSchema = z.object({ value: z.number(), id: z.string() }).nullable();

/** How far a collection has been read, in `syncedAt` order. */
const cursorSchema = z.object({
  /** No write can still commit at or before this position. */
  settled: positionSchema,
  /** The last document read. The range after `settled` through `latest` is the overlap. */
  latest: positionSchema,
  /** The checksum of the documents read in the overlap. */
  overlap: z.object({ count: z.int(), updatedAtSum: z.number() }),
  /** The device time at which `latest` was first read. */
  readAt: z.number(),
});

const restoreSchema = z.object({
  hasReferenceData: z.boolean(),
  /** The unfinished collections, each with its oldest restored event (`null` before any). */
  remaining: z.array(z.object({ entity: z.enum(EVENT_ENTITIES), after: positionSchema })),
  restoredCount: z.int(),
  /** `null` until `remaining` and the event cursors are initialised. */
  totalCount: z.int().nullable(),
});

const pullStateSchema = z.object({
  cursors: z.partialRecord(z.enum(ENTITY_NAMES), cursorSchema),
  restore: restoreSchema.nullable(),
  /** Server documents that this release's schemas reject. */
  unreadable: z.array(z.object({ entity: z.enum(ENTITY_NAMES), id: z.string() })),
  lastSyncedAt: z.number().nullable(),
  isAccountDeleted: z.boolean(),
});

export type Cursor = z.infer<typeof cursorSchema>;
export type RestoreState = z.infer<typeof restoreSchema>;
type PullState = z.infer<typeof pullStateSchema>;

const INITIAL_STATE: PullState = {
  cursors: {},
  restore: { hasReferenceData: false, remaining: [], restoredCount: 0, totalCount: null },
  unreadable: [],
  lastSyncedAt: null,
  isAccountDeleted: false,
};

/**
 * `needsRestore`, or an absent or damaged state, starts a full restore, which keeps every newer
 * local record.
 */
export async function openPullState(
  values: ValueStore,
  writeMutex: Mutex,
  { needsRestore }: { needsRestore: boolean },
) {
  const result = await values.read(PULL_STATE_KEY, (data) => pullStateSchema.parse(data));
  const store = createStore(() =>
    result.status === 'intact' && !needsRestore ? result.data : INITIAL_STATE,
  );

  /** Persists the fields that `getPatch` returns, then publishes them. */
  function update(getPatch: (state: PullState) => Partial<PullState>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const state = store.getState();
      const nextState = { ...state, ...getPatch(state) };
      if (JSON.stringify(nextState) === JSON.stringify(state)) return;
      await values.write(PULL_STATE_KEY, nextState);
      store.setState(nextState);
    });
  }

  return { getState: store.getState, subscribe: store.subscribe, update };
}
