import type { DeviceLock } from '../../types/device';
import type { Session } from '../../types/session';
import { getSignedInPhase, updateSessionRecord } from './session';

export type UnlockOutcome = Awaited<ReturnType<DeviceLock['authenticate']>>;

/** A platform error counts as a failure, so the lock fails closed. */
function authenticateUser({ platform }: Session, prompt: string): Promise<UnlockOutcome> {
  return platform.deviceLock.authenticate(prompt).catch(() => 'failed');
}

/** Locks the diary and stops sync, if quick unlock is enabled. */
export function lockDiary(session: Session): void {
  const phase = getSignedInPhase(session);
  if (!phase?.record.isQuickUnlockEnabled) return;
  phase.account.sync.stop();
  session.store.setState({ isLocked: true });
}

/** Unlocks without a prompt. Sync reads the stored tokens, so it starts here and no earlier. */
export function releaseLock(session: Session): void {
  session.store.setState({ isLocked: false, isSignInRequested: false });
  getSignedInPhase(session)?.account.sync.start();
}

export async function unlockDiary(session: Session): Promise<UnlockOutcome> {
  const outcome = await authenticateUser(session, 'Unlock Daytide');
  if (outcome === 'success') releaseLock(session);
  return outcome;
}

/** Prompts first, so that a lock which the user cannot open is never enabled. */
export async function enableQuickUnlock(
  session: Session,
): Promise<UnlockOutcome | 'storage-failure'> {
  const outcome = await authenticateUser(session, 'Turn on quick unlock');
  if (outcome !== 'success') return outcome;
  const isStored = await updateSessionRecord(session, { isQuickUnlockEnabled: true });
  return isStored ? 'success' : 'storage-failure';
}

/** Returns false if the change was not stored. */
export function disableQuickUnlock(session: Session): Promise<boolean> {
  return updateSessionRecord(session, {
    isQuickUnlockEnabled: false,
    isLockScreenCardEnabled: false,
  });
}

export function dismissUnlockOffer({ store }: Session): void {
  store.setState({ isUnlockOfferPending: false });
}
