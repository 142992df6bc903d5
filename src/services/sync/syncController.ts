import { Mutex } from 'async-mutex';

import type { DeviceCopy } from '../../data/deviceCopy';
import { MINUTE_MS } from '../../domain/time/calendar';
import type { Unsubscribe } from '../../types/device';
import type { Platform } from '../../types/platform';
import type { SyncController } from '../../types/sync';
import { createSyncPass } from './syncPass';
import { createSyncStore } from './syncStore';
import { subscribeToSyncTriggers } from './syncTriggers';

const FIRST_RETRY_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS];
const LATER_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Decides when a sync pass runs. Passes run one at a time, with at most one more queued. */
export function createSyncController(
  platform: Pick<Platform, 'clock' | 'remote' | 'network' | 'lifecycle'>,
  userId: string,
  deviceCopy: DeviceCopy,
): SyncController & { requestPush: () => void } {
  const { clock, remote } = platform;
  const store = createSyncStore(deviceCopy);
  const pass = createSyncPass();
  const passMutex = new Mutex();
  let abortController = new AbortController();
  let queuedPass: Promise<void> | null = null;
  let isFullPullRequested = false;
  let unsubscribe: Unsubscribe | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function canSyncAutomatically(): boolean {
    const { blocker } = store.getState();
    return unsubscribe !== null && blocker !== 'sign-in-required' && blocker !== 'account-deleted';
  }

  function scheduleRetry(): void {
    const { blocker, pendingCount, refusedCount } = store.getState();
    if (blocker === null && refusedCount === 0) retryCount = 0;
    const hasWork = blocker === null ? pendingCount > 0 : blocker !== 'newer-format';
    if (!hasWork || !canSyncAutomatically()) return;
    const delayMs = FIRST_RETRY_DELAYS_MS[retryCount++] ?? LATER_RETRY_DELAY_MS;
    retryTimer = setTimeout(requestSync, delayMs);
  }

  async function runPass(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const needsFullPull = isFullPullRequested;
    isFullPullRequested = false;
    queuedPass = null;
    clearTimeout(retryTimer);
    store.setState({ isSyncing: true });
    const context = { userId, deviceCopy, remote, clock, signal };
    const blocker = await pass.run(context, needsFullPull);
    store.setState(signal.aborted ? { isSyncing: false } : { isSyncing: false, blocker });
    scheduleRetry();
  }

  function queuePass(): Promise<void> {
    const { signal } = abortController;
    queuedPass ??= passMutex.runExclusive(() => runPass(signal));
    return queuedPass;
  }

  function syncNow(): Promise<void> {
    isFullPullRequested = true;
    return queuePass();
  }

  function requestSync(): void {
    if (canSyncAutomatically()) void syncNow();
  }

  return {
    store,
    syncNow,
    start: () => {
      const isUnreachable = () => store.getState().blocker === 'unreachable';
      unsubscribe ??= subscribeToSyncTriggers(platform, deviceCopy, isUnreachable, () => {
        // A connection that has just returned often fails once, so the backoff starts again.
        retryCount = 0;
        requestSync();
      });
      void syncNow();
    },
    stop: () => {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(retryTimer);
      abortController.abort();
      abortController = new AbortController();
      queuedPass = null;
    },
    requestPush: () => {
      pass.notifySave();
      if (canSyncAutomatically()) void queuePass();
    },
  };
}
