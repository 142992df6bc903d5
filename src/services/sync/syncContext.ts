import type { DeviceCopy } from '../../data/deviceCopy';
import type { Clock } from '../../types/clock';
import { RemoteError, type RemoteStore } from '../../types/remote';

/** What one sync pass works with. */
export interface SyncContext {
  userId: string;
  deviceCopy: DeviceCopy;
  remote: RemoteStore;
  clock: Clock;
  /** Aborted when sync is stopped. */
  signal: AbortSignal;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfStopped({ signal }: SyncContext): void {
  if (signal.aborted) throw new Error('The sync pass was stopped');
}

export async function throwIfAccountDeleted({ remote, userId }: SyncContext): Promise<void> {
  if (!(await remote.isAccountActive(userId))) throw new RemoteError('account-deleted');
}

export function isDenied(error: unknown): boolean {
  return error instanceof RemoteError && error.code === 'denied';
}

/** Like `Promise.all`, but rejects only after every task has settled, so none outlives its pass. */
export async function waitForAll(tasks: readonly Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
