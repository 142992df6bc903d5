// A write can commit after another one with a later `syncedAt`. A cursor therefore keeps an
// overlap, which each pull checks again until `MAX_COMMIT_DELAY_MS` has passed.

import type { Cursor } from '../../data/pullState';
import type { EntityName } from '../../domain/records/entities';
import { MINUTE_MS, type Instant } from '../../domain/time/calendar';
import type { Checksum, CollectionName, ListedDocument, Position } from '../../types/remote';
import { isDenied, type SyncContext } from './syncContext';

/** The longest that a write is assumed to take between its `syncedAt` stamp and its commit. */
const MAX_COMMIT_DELAY_MS = MINUTE_MS;
/** A larger overlap is compared by checksum instead of being read again. */
const MAX_REREAD_COUNT = 10;

const EMPTY_CHECKSUM: Checksum = { count: 0, updatedAtSum: 0 };

export const INITIAL_CURSOR: Cursor = {
  settled: null,
  latest: null,
  overlap: EMPTY_CHECKSUM,
  readAt: 0,
};

interface PullStart {
  cursor: Cursor;
  previousLatest: Position | null;
  /** True when every write up to `previousLatest` has had time to commit. */
  isFinalCheck: boolean;
}

function isAfter(position: Position, other: Position | null): boolean {
  if (other === null) return true;
  return position.value === other.value ? position.id > other.id : position.value > other.value;
}

/** Returns `EMPTY_CHECKSUM`, which causes a re-read, while Firestore lacks the composite index. */
async function fetchChecksum(
  { remote, userId }: SyncContext,
  entity: CollectionName,
  settled: Position | null,
  latest: Position,
): Promise<Checksum> {
  try {
    const range = { after: settled?.value ?? 0, through: latest.value };
    return await remote.getChecksum(userId, entity, range);
  } catch (error) {
    if (isDenied(error)) return EMPTY_CHECKSUM;
    throw error;
  }
}

async function canSkipOverlap(
  context: SyncContext,
  entity: CollectionName,
  { settled, latest, overlap }: Cursor,
): Promise<boolean> {
  if (latest === null || overlap.count <= MAX_REREAD_COUNT) return false;
  const { count, updatedAtSum } = await fetchChecksum(context, entity, settled, latest);
  const isSumExact = Number.isSafeInteger(updatedAtSum);
  return count === overlap.count && (!isSumExact || updatedAtSum === overlap.updatedAtSum);
}

/** Returns the cursor to pull from: before the overlap, unless its checksum is unchanged. */
export async function resumeCursor(
  context: SyncContext,
  entity: CollectionName,
): Promise<PullStart> {
  const saved = context.deviceCopy.pullState.getState().cursors[entity] ?? INITIAL_CURSOR;
  const isFinalCheck = Math.abs(context.clock.now() - saved.readAt) >= MAX_COMMIT_DELAY_MS;
  let cursor = saved;
  if (!(await canSkipOverlap(context, entity, saved))) {
    cursor = { ...saved, latest: saved.settled, overlap: EMPTY_CHECKSUM };
  } else if (isFinalCheck) {
    cursor = { ...saved, settled: saved.latest, overlap: EMPTY_CHECKSUM };
  }
  return { cursor, previousLatest: saved.latest, isFinalCheck };
}

export function advanceCursor(
  cursor: Cursor,
  { position, data }: ListedDocument,
  { previousLatest, isFinalCheck }: PullStart,
  now: Instant,
): Cursor {
  const isFirstRead = isAfter(position, previousLatest);
  if (isFinalCheck && !isFirstRead) return { ...cursor, settled: position, latest: position };
  const overlap = {
    count: cursor.overlap.count + 1,
    updatedAtSum: cursor.overlap.updatedAtSum + Number(data.updatedAt),
  };
  return { ...cursor, latest: position, overlap, readAt: isFirstRead ? now : cursor.readAt };
}

/** Returns a cursor at the end of a collection, for a restore that reads everything before it. */
export async function fetchEndCursor(
  context: SyncContext,
  entity: CollectionName,
): Promise<Cursor> {
  const { remote, userId, clock } = context;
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
  const overlap = await fetchChecksum(context, entity, settled, latest);
  return { settled, latest, overlap, readAt: clock.now() };
}

export function saveCursor(
  context: SyncContext,
  entity: EntityName,
  cursor: Cursor,
): Promise<void> {
  return context.deviceCopy.pullState.update(({ cursors }) => ({
    cursors: { ...cursors, [entity]: cursor },
  }));
}
