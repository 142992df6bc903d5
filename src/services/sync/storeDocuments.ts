import { validateRecord } from '../../data/changePlanner';
import { mergeRecords } from '../../data/mergeRecords';
import type { EntityName, EntityRecord } from '../../domain/records/entities';
import type { RemoteDocument } from '../../types/remote';
import { throwIfStopped, type SyncContext } from './syncContext';

const MAX_FAILED_RECHECKS = 10;

/**
 * Validates `documents` and stores them durably. One that fails validation is listed as
 * unreadable, so that the cursor can pass it and a later release still fetches it.
 */
export async function storeDocuments(
  context: SyncContext,
  entity: EntityName,
  documents: readonly RemoteDocument[],
): Promise<void> {
  throwIfStopped(context);
  if (documents.length === 0) return;
  const changes: EntityRecord[] = [];
  const invalidIds: string[] = [];
  for (const { id, data } of documents) {
    const validation = validateRecord(context.userId, entity, data);
    if (validation.isValid) changes.push(validation.change);
    else invalidIds.push(id);
  }
  await mergeRecords(context.deviceCopy, changes);

  const receivedIds = new Set(documents.map(({ id }) => id));
  await context.deviceCopy.pullState.update(({ unreadable }) => ({
    unreadable: [
      ...unreadable.filter((other) => other.entity !== entity || !receivedIds.has(other.id)),
      ...invalidIds.map((id) => ({ entity, id })),
    ],
  }));
}

export function isUnreadable({ deviceCopy }: SyncContext, entity: EntityName, id: string): boolean {
  const { unreadable } = deviceCopy.pullState.getState();
  return unreadable.some((other) => other.entity === entity && other.id === id);
}

/**
 * Fetches the unreadable documents again, in case the app was updated. Those that still fail
 * move to the end of the list, so successive calls reach all of them.
 */
export async function recheckUnreadable(context: SyncContext): Promise<void> {
  const { remote, userId, deviceCopy } = context;
  let failureCount = 0;
  for (const { entity, id } of deviceCopy.pullState.getState().unreadable) {
    const document = await remote.readDocument(userId, entity, id);
    if (document) await storeDocuments(context, entity, [document]);
    if (isUnreadable(context, entity, id)) failureCount += 1;
    if (failureCount === MAX_FAILED_RECHECKS) return;
  }
}
