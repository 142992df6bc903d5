import type { Session } from '../../types/session';
import { getCurrentSession } from './currentSession';
import { getSignedInPhase, updateSessionRecord } from './session';
import { signOut } from './signOut';

export type DeletionFailure = 'failed' | 'sign-in-required';

/** Deletes the account on the server. The device copy is erased only once the server confirms. */
export async function deleteAccount(session: Session): Promise<'deleted' | DeletionFailure> {
  const account = getSignedInPhase(session)?.account;
  if (!account) return 'sign-in-required';

  // A full disk must not prevent deletion, so a failed write is tolerated.
  await updateSessionRecord(session, { isDeletionRequested: true });
  const outcome = await session.platform.auth
    .deleteAccount(account.userId)
    .catch(() => 'failed' as const);

  const currentSession = await getCurrentSession(session);
  // The user may have signed out or switched accounts during the request.
  const isStillOpen = getSignedInPhase(currentSession)?.account.userId === account.userId;
  if (outcome === 'deleted' && isStillOpen) await signOut(currentSession, 'account-deleted');
  return outcome;
}
