import { getItemChange, REFUSED_ERROR, type OutboxItem } from '../../data/outboxSegment';
import { requeueSegment } from '../../data/repair';
import type { EntityName } from '../../domain/records/entities';
import { RemoteError } from '../../types/remote';
import { isUnreadable, storeDocuments } from './storeDocuments';
import {
  isDenied,
  throwIfAccountDeleted,
  throwIfStopped,
  waitForAll,
  type SyncContext,
} from './syncContext';

const MAX_CONCURRENT_UPLOADS = 10;

/** Reads the server's copy to tell a superseded or repeated write from a refused one. */
async function resolveDenial(context: SyncContext, item: OutboxItem): Promise<string | null> {
  const document = await context.remote.readDocument(context.userId, item.entity, item.recordId);
  if (document && Number(document.data.updatedAt) >= item.payload.updatedAt) {
    await storeDocuments(context, item.entity, [document]);
    return null;
  }
  await throwIfAccountDeleted(context);
  return REFUSED_ERROR;
}

/** Returns `null` once the server holds this version or a newer one, and otherwise the error. */
async function uploadItem(context: SyncContext, item: OutboxItem): Promise<string | null> {
  try {
    await context.remote.writeRecord(context.userId, getItemChange(item));
    return null;
  } catch (error) {
    if (isDenied(error)) return resolveDenial(context, item);
    throw error;
  }
}

async function pushSegment(
  context: SyncContext,
  index: number,
  items: readonly OutboxItem[],
): Promise<void> {
  const results = new Map<string, string | null>();

  async function attemptUpload(item: OutboxItem): Promise<void> {
    try {
      results.set(item.id, await uploadItem(context, item));
    } catch (error) {
      if (error instanceof RemoteError) results.set(item.id, error.code);
      throw error;
    }
  }

  try {
    for (let start = 0; start < items.length; start += MAX_CONCURRENT_UPLOADS) {
      throwIfStopped(context);
      await waitForAll(items.slice(start, start + MAX_CONCURRENT_UPLOADS).map(attemptUpload));
    }
  } finally {
    await context.deviceCopy.accessOutbox((outbox) => outbox.recordResults(index, results));
  }
}

/** Tries every queued item once, oldest segment first. Returns the entities that it sent. */
export async function pushOutbox(context: SyncContext): Promise<EntityName[]> {
  const { deviceCopy } = context;
  const findSegmentAfter = (index: number) =>
    deviceCopy.getJournalState().segments.find((segment) => segment.index > index);
  const sentEntities = new Set<EntityName>();

  await deviceCopy.checkpoint();
  for (let segment = findSegmentAfter(-1); segment; segment = findSegmentAfter(segment.index)) {
    const { index } = segment;
    const items = await deviceCopy.accessOutbox((outbox) => outbox.readItems(index));
    if (!items) {
      await requeueSegment(deviceCopy, segment);
      continue;
    }
    // An edit of an outdated copy must not overwrite a document from a newer release.
    const sendable = items.filter((item) => !isUnreadable(context, item.entity, item.recordId));
    await pushSegment(context, index, sendable);
    for (const item of sendable) sentEntities.add(item.entity);
  }
  return [...sentEntities];
}
