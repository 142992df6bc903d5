import type { Cursor } from '../../data/pullState';
import type { EntityName } from '../../domain/records/entities';
import { MINUTE_MS } from '../../domain/time/calendar';
import type { CollectionName, Position } from '../../types/remote';
import { storeDocuments } from './storeDocuments';
import { throwIfAccountDeleted, waitForAll, type SyncContext } from './syncContext';

export const PAGE_SIZE = 200;

/** The longest that a write is assumed to take between its `syncedAt` stamp and its commit. */
const MAX_COMMIT_DELAY_MS = MINUTE_MS;
/** A larger overlap is counted by the server instead of being read again. */
const MAX_REREAD_COUNT = 10;

export const INITIAL_CURSOR: Cursor = { settled: null, latest: null, overlapCount: 0, readAt: 0 };

function isAfter(position: Position, other: Position | null): boolean {
  if (other === null) return true;
  return position.value === other.value ? position.id > other.id : position.value > other.value;
}

export function saveCursor(context: SyncContext, entity: EntityName, cursor: Cursor) {
  return context.deviceCopy.pullState.update(({ cursors }) => ({
    cursors: { ...cursors, [entity]: cursor },
  }));
}

/** Returns a cursor at the end of a collection, for a restore that reads everything before it. */
export async function fetchEndCursor(
  { remote, userId, clock }: SyncContext,
  entity: CollectionName,
): Promise<Cursor> {
  const [newest] = await remote.listDocuments(userId, {
    entity,
    orderBy: 'syncedAt',
    direction: 'desc',
    after: null,
    limit: 1,
  });
  if (!newest) return INITIAL_CURSOR;
  const latest = newest.position;
  const settled = { ...latest, value: latest.value - MAX_COMMIT_DELAY_MS * 1000 };
  const range = { after: settled, through: latest };
  const overlapCount = await remote.countDocuments(userId, entity, range);
  return { settled, latest, overlapCount, readAt: clock.now() };
}

async function canSkipOverlap(
  { remote, userId }: SyncContext,
  entity: CollectionName,
  { settled, latest, overlapCount }: Cursor,
): Promise<boolean> {
  if (latest === null || overlapCount <= MAX_REREAD_COUNT) return false;
  const range = { after: settled, through: latest };
  return (await remote.countDocuments(userId, entity, range)) === overlapCount;
}

/**
 * Reads the documents that changed since the last pull. A write can commit after one with a later
 * `syncedAt`, so the overlap is checked on each pull until `MAX_COMMIT_DELAY_MS` has passed.
 */
async function pullCollection(context: SyncContext, entity: CollectionName): Promise<void> {
  const { remote, userId, clock, deviceCopy } = context;
  const saved = deviceCopy.pullState.getState().cursors[entity] ?? INITIAL_CURSOR;
  const isLastCheck = Math.abs(clock.now() - saved.readAt) >= MAX_COMMIT_DELAY_MS;

  let cursor = saved;
  if (!(await canSkipOverlap(context, entity, saved))) {
    cursor = { ...saved, latest: saved.settled, overlapCount: 0 };
  } else if (isLastCheck) {
    cursor = { ...saved, settled: saved.latest, overlapCount: 0 };
  }

  let hasMore = true;
  while (hasMore) {
    const page = await remote.listDocuments(userId, {
      entity,
      orderBy: 'syncedAt',
      direction: 'asc',
      after: cursor.latest,
      limit: PAGE_SIZE,
    });
    const now = clock.now();
    for (const { position } of page) {
      const isFirstRead = isAfter(position, saved.latest);
      cursor = { ...cursor, latest: position, readAt: isFirstRead ? now : cursor.readAt };
      if (isLastCheck && !isFirstRead) cursor.settled = position;
      else cursor.overlapCount += 1;
    }
    await storeDocuments(context, entity, page);
    await saveCursor(context, entity, cursor);
    hasMore = page.length === PAGE_SIZE;
  }
}

async function pullProfile(context: SyncContext): Promise<void> {
  const { remote, userId } = context;
  const document = await remote.readDocument(userId, 'profile', userId);
  if (document) await storeDocuments(context, 'profile', [document]);
  else await throwIfAccountDeleted(context);
}

export function pullChanges(context: SyncContext, entities: readonly EntityName[]): Promise<void> {
  return waitForAll(
    entities.map((entity) =>
      entity === 'profile' ? pullProfile(context) : pullCollection(context, entity),
    ),
  );
}
