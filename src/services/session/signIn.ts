import type { AccountIdentity, SignInMode, SignInResult } from '../../types/auth';
import type { Session, SessionRecord } from '../../types/session';
import { getCurrentSession } from './currentSession';
import { openDiary } from './openDiary';
import { disableQuickUnlock, releaseLock } from './quickUnlock';
import { getSignedInPhase } from './session';
import { createSessionRecord, writeSessionRecord } from './sessionStorage';
import { closeAccount } from './signOut';

export type SignInFailure = 'cancelled' | 'unreachable' | 'refused' | 'storage-failure';

export type SignInOutcome =
  | { status: 'signed-in' }
  /** Another account is open. Follow with `switchAccount` or `discardTokens`. */
  | { status: 'different-account'; identity: AccountIdentity }
  | { status: 'failed'; failure: SignInFailure };

/** Shows the sign-in screen in place of the open diary, which stays on the device. */
export function requestSignIn({ store }: Session): void {
  store.setState({ isSignInRequested: true });
}

export function cancelSignInRequest({ store }: Session): void {
  store.setState({ isSignInRequested: false });
}

/** Opens the account of `identity`. The records of a previously open account stay in storage. */
export async function switchAccount(
  session: Session,
  identity: AccountIdentity,
): Promise<SignInOutcome> {
  const { storage, deviceLock, notifications, documents } = session.platform;
  const previousAccount = getSignedInPhase(session)?.account;
  const isUnlockOfferPending = await deviceLock.isAvailable().catch(() => false);
  const record = createSessionRecord(identity);
  try {
    await session.recordMutex.runExclusive(() => writeSessionRecord(storage, record));
  } catch (error) {
    console.warn('Session record write failed:', error);
    return { status: 'failed', failure: 'storage-failure' };
  }
  if (previousAccount) {
    await closeAccount(previousAccount);
    await Promise.allSettled([notifications.cancelAll(), documents.removeTemporaryFiles()]);
  }
  session.store.setState({ isUnlockOfferPending, isCardRequested: false });
  await openDiary(session, record, { isLocked: false });
  return { status: 'signed-in' };
}

async function resumeAccount(session: Session, record: SessionRecord): Promise<void> {
  // Without a device lock, quick unlock would demand a full sign-in at every launch.
  const hasDeviceLock = await session.platform.deviceLock.isAvailable().catch(() => true);
  if (record.isQuickUnlockEnabled && !hasDeviceLock) await disableQuickUnlock(session);
  releaseLock(session);
}

/** Calls `auth.signIn` before any `await`, so that the browser opens as part of the user's tap. */
export async function signIn(session: Session, mode: SignInMode): Promise<SignInOutcome> {
  const result = await session.platform.auth
    .signIn(mode)
    .catch((): SignInResult => ({ status: 'refused' }));
  if (result.status !== 'signed-in') return { status: 'failed', failure: result.status };

  const { identity } = result;
  const currentSession = await getCurrentSession(session);
  const phase = getSignedInPhase(currentSession);
  if (!phase) return switchAccount(currentSession, identity);
  if (phase.account.userId !== identity.userId) return { status: 'different-account', identity };
  await resumeAccount(currentSession, phase.record);
  return { status: 'signed-in' };
}
