import { EVENT_ENTITIES, REFERENCE_ENTITIES } from '../../data/partition';
import type { RestoreState } from '../../data/pullState';
import { ENTITY_NAMES } from '../../domain/records/entities';
import type { EventEntity } from '../../domain/records/events';
import { MAX_INSTANT, MAX_OFFSET_MINUTES } from '../../domain/records/limits';
import { addMonths, getMonthKey } from '../../domain/time/calendar';
import type { PageQuery, Position } from '../../types/remote';
import type { RestoreProgress } from '../../types/sync';
import { fetchEndCursor, saveCursor } from './cursor';
import { PAGE_SIZE, pullChanges } from './pull';
import { storeDocuments } from './storeDocuments';
import { waitForAll, type SyncContext } from './syncContext';

const EVENT_TIME_FIELDS: Record<EventEntity, PageQuery['orderBy']> = {
  doseLogs: 'takenAt',
  offPeriods: 'startAt',
  symptoms: 'at',
  noOffDays: 'at',
};

/** Stores one page of the events older than `after`. `next` is `null` after the last page. */
export async function restoreEventPage(
  context: SyncContext,
  entity: EventEntity,
  after: Position | null,
): Promise<{ documentCount: number; next: Position | null }> {
  const page = await context.remote.listDocuments(context.userId, {
    entity,
    orderBy: EVENT_TIME_FIELDS[entity],
    direction: 'desc',
    after,
    limit: PAGE_SIZE,
  });
  await storeDocuments(context, entity, page);
  return { documentCount: page.length, next: page[PAGE_SIZE - 1]?.position ?? null };
}

/** Sets the cursors before any page is read, so that a pull finds what changes meanwhile. */
async function planEventRestore(context: SyncContext): Promise<RestoreState> {
  const counts = new Map<EventEntity, number>();
  await waitForAll(
    EVENT_ENTITIES.map(async (entity) => {
      const cursor = await fetchEndCursor(context, entity);
      await saveCursor(context, entity, cursor);
      if (cursor.latest === null) return;
      counts.set(entity, await context.remote.countDocuments(context.userId, entity));
    }),
  );
  const entities = EVENT_ENTITIES.filter((entity) => counts.has(entity));
  return {
    hasReferenceData: true,
    remaining: entities.map((entity) => ({ entity, after: null })),
    restoredCount: 0,
    totalCount: [...counts.values()].reduce((sum, count) => sum + count, 0),
  };
}

/** Returns the collection whose next page holds the most recent events. */
function findNextCollection({ remaining }: RestoreState) {
  const getTime = (after: Position | null) => after?.value ?? MAX_INSTANT;
  return [...remaining].sort((first, second) => getTime(second.after) - getTime(first.after))[0];
}

export function getRestoreProgress(restore: RestoreState): RestoreProgress {
  const { hasReferenceData, restoredCount, totalCount } = restore;
  const after = findNextCollection(restore)?.after;
  const lastIncompleteMonth = after ? getMonthKey(after.value, MAX_OFFSET_MINUTES) : null;
  const completeFromMonth = lastIncompleteMonth && addMonths(lastIncompleteMonth, 1);
  return { hasReferenceData, completeFromMonth, restoredCount, totalCount };
}

/** Fetches the reference data, then the events from newest to oldest, resuming from `saved`. */
export async function restoreDiary(
  context: SyncContext,
  saved: RestoreState,
  beforeEachPage: () => Promise<void>,
): Promise<void> {
  const saveState = (restore: RestoreState | null) =>
    context.deviceCopy.pullState.update(() => ({ restore }));

  let state = saved;
  if (saved.totalCount === null) {
    await pullChanges(context, REFERENCE_ENTITIES);
    await saveState({ ...saved, hasReferenceData: true });
    state = await planEventRestore(context);
  } else {
    await pullChanges(context, ENTITY_NAMES);
  }

  for (let current = findNextCollection(state); current; current = findNextCollection(state)) {
    await saveState(state);
    await beforeEachPage();
    const { entity, after } = current;
    const { documentCount, next } = await restoreEventPage(context, entity, after);
    const others = state.remaining.filter((collection) => collection.entity !== entity);
    state = {
      ...state,
      remaining: next ? [...others, { entity, after: next }] : others,
      restoredCount: state.restoredCount + documentCount,
    };
  }
  await saveState(null);
}
