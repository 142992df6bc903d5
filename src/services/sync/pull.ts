import type { EntityName } from '../../domain/records/entities';
import type { CollectionName } from '../../types/remote';
import { advanceCursor, resumeCursor, saveCursor } from './cursor';
import { storeDocuments } from './storeDocuments';
import { throwIfAccountDeleted, waitForAll, type SyncContext } from './syncContext';

export const PAGE_SIZE = 200;

async function pullCollection(context: SyncContext, entity: CollectionName): Promise<void> {
  const { remote, userId, clock } = context;
  const start = await resumeCursor(context, entity);
  let { cursor } = start;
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
    for (const document of page) cursor = advanceCursor(cursor, document, start, now);
    await storeDocuments(context, entity, page);
    await saveCursor(context, entity, cursor);
    hasMore = page.length === PAGE_SIZE;
  }
}

async function pullProfile(context: SyncContext): Promise<void> {
  const { remote, userId } = context;
  // A deletion that stopped part-way leaves the profile, but not a complete backup.
  await throwIfAccountDeleted(context);
  const document = await remote.readDocument(userId, 'profile', userId);
  if (document) await storeDocuments(context, 'profile', [document]);
}

export function pullChanges(context: SyncContext, entities: readonly EntityName[]): Promise<void> {
  return waitForAll(
    entities.map((entity) =>
      entity === 'profile' ? pullProfile(context) : pullCollection(context, entity),
    ),
  );
}
