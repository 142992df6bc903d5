import type { Account } from '../../types/account';
import type { Session, SessionRecord, SignedOutReason } from '../../types/session';
import { eraseAccountData } from '../account';
import { closeReminders } from '../reminders/reminderService';
import { getSignedInPhase } from './session';
import { removeSessionRecord, writeSessionRecord } from './sessionStorage';

/** Removes tokens that match no session record. Sync never uses them, so a failure is harmless. */
export function discardTokens({ platform }: Session): Promise<void> {
  return platform.auth
    .signOut()
    .catch((error: unknown) => console.warn('Token removal failed:', error));
}

/** Resolves once `account` can no longer write to storage or schedule a reminder. */
export async function closeAccount(account: Account): Promise<void> {
  await Promise.all([closeReminders(account), account.close()]);
}

/**
 * Removes everything that the device holds for the account in `record`. Each step is idempotent
 * and the record is removed last, so a retry or the next launch completes an interrupted run.
 */
export async function eraseSession(
  session: Session,
  record: SessionRecord,
  reason: SignedOutReason,
): Promise<void> {
  const { storage, notifications, documents, auth } = session.platform;
  const account = getSignedInPhase(session)?.account;
  session.store.setState({ phase: { status: 'erasing' } });
  try {
    if (account) await closeAccount(account);
    await session.recordMutex.runExclusive(() =>
      writeSessionRecord(storage, { ...record, isErasePending: true }),
    );
    await Promise.all([
      notifications.cancelAll(),
      documents.removeTemporaryFiles(),
      auth.signOut(),
      eraseAccountData(storage, record.identity.userId),
    ]);
    await removeSessionRecord(storage);
    session.store.setState({ phase: { status: 'signed-out', reason } });
  } catch (error) {
    console.warn('Session erase failed:', error);
    const retry = () => eraseSession(session, record, reason);
    session.store.setState({ phase: { status: 'erase-failed', retry } });
  }
}

export async function signOut(
  session: Session,
  reason: SignedOutReason = 'no-session',
): Promise<void> {
  const phase = getSignedInPhase(session);
  if (phase) await eraseSession(session, phase.record, reason);
}
