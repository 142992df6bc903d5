import { RemoteError } from '../../types/remote';
import type { SyncBlocker } from '../../types/sync';
import { isDenied, throwIfAccountDeleted, type SyncContext } from './syncContext';

function toBlocker(error: unknown): SyncBlocker {
  if (!(error instanceof RemoteError)) return 'storage-failure';
  return error.code === 'denied' ? 'unreachable' : error.code;
}

/** Persists the result of a completed pass, and returns the blocker that remains. */
export async function recordSuccess({
  deviceCopy,
  clock,
}: SyncContext): Promise<SyncBlocker | null> {
  const { status, pullState } = deviceCopy;
  const isOutboxEmpty = Object.keys(status.getState().pendingCountByEntity).length === 0;
  await pullState.update(({ lastSyncedAt }) => ({
    lastSyncedAt: isOutboxEmpty ? clock.now() : lastSyncedAt,
    isAccountDeleted: false,
  }));
  return pullState.getState().unreadable.length > 0 ? 'newer-format' : null;
}

/** Returns the blocker for `error`. A known account deletion outranks any later failure. */
export async function recordFailure(context: SyncContext, error: unknown): Promise<SyncBlocker> {
  const { pullState } = context.deviceCopy;
  let blocker = toBlocker(error);
  if (isDenied(error)) {
    await throwIfAccountDeleted(context).catch((cause: unknown) => {
      blocker = toBlocker(cause);
    });
  }
  if (blocker === 'account-deleted') {
    // If this write fails, the next launch learns of the deletion from the server again.
    await pullState.update(() => ({ isAccountDeleted: true })).catch(() => undefined);
  }
  return pullState.getState().isAccountDeleted ? 'account-deleted' : blocker;
}
