import type { Unsubscribe } from '../../types/device';
import type { Session } from '../../types/session';
import { createBackgroundTimer } from './backgroundTimer';
import { requestCard } from './cardRequest';
import { getCurrentSession, setCurrentSession } from './currentSession';
import { openDiary, reportReadFailure } from './openDiary';
import { lockDiary } from './quickUnlock';
import { getSignedInPhase } from './session';
import { readLaunchState, type StoredSession } from './sessionStorage';
import { discardTokens, eraseSession } from './signOut';

async function applyStoredSession(session: Session, stored: StoredSession): Promise<void> {
  switch (stored.status) {
    case 'no-session':
    case 'damaged-session':
      void discardTokens(session);
      return session.store.setState({ phase: { status: 'signed-out', reason: stored.status } });
    case 'newer-format':
      return session.store.setState({ phase: { status: 'newer-format' } });
    case 'found':
      return stored.record.isErasePending
        ? eraseSession(session, stored.record, 'no-session')
        : openDiary(session, stored.record, { isLocked: stored.record.isQuickUnlockEnabled });
  }
}

/**
 * The session record alone decides who is signed in. Launch therefore needs no network, and
 * keychain tokens that outlive a reinstall sign nobody in.
 */
export async function loadSession(session: Session): Promise<void> {
  try {
    const { storedSession, appearance } = await readLaunchState(session.platform.storage);
    session.store.setState({ appearance });
    await applyStoredSession(session, storedSession);
  } catch (error) {
    reportReadFailure(session, error);
  }
}

async function closeOpenAccount(session: Session): Promise<void> {
  await getSignedInPhase(session)?.account.close();
}

/** Closes the previous account first, because two open copies overwrite each other's writes. */
async function replacePreviousSession(session: Session): Promise<void> {
  const previousSession = await getCurrentSession(session);
  await closeOpenAccount(previousSession);
  await loadSession(session);
}

/** Loads the session and subscribes it to device events, until the returned function is called. */
export function startSession(session: Session): Unsubscribe {
  const { clock, lifecycle, emergencyShortcut } = session.platform;
  const backgroundTimer = createBackgroundTimer(clock);

  function lockIfExpired() {
    if (backgroundTimer.hasExpired()) lockDiary(session);
  }

  const unsubscribeLifecycle = lifecycle.subscribe((visibility) => {
    if (visibility === 'background') backgroundTimer.start();
    if (visibility === 'active') {
      lockIfExpired();
      backgroundTimer.reset();
    }
  });
  const unsubscribeShortcut = emergencyShortcut.subscribe(() => {
    // A shortcut arrives before `active`. Locking first keeps the diary from consuming the request.
    lockIfExpired();
    requestCard(session);
  });
  const loadPromise = replacePreviousSession(session);
  setCurrentSession(session, loadPromise);

  return () => {
    unsubscribeLifecycle();
    unsubscribeShortcut();
    void loadPromise.then(() => closeOpenAccount(session));
  };
}
