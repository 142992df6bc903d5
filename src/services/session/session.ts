import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Platform } from '../../types/platform';
import type { Session, SessionRecord, SessionState, SignedInPhase } from '../../types/session';
import { DEFAULT_APPEARANCE, writeSessionRecord } from './sessionStorage';

export function createSession(platform: Platform): Session {
  const store = createStore<SessionState>(() => ({
    phase: { status: 'loading' },
    appearance: DEFAULT_APPEARANCE,
    isLocked: true,
    isUnlockOfferPending: false,
    isSignInRequested: false,
    isCardRequested: false,
  }));
  return { platform, store, recordMutex: new Mutex() };
}

/** Returns `null` unless an account is open. */
export function getSignedInPhase({ store }: Session): SignedInPhase | null {
  const { phase } = store.getState();
  return phase.status === 'signed-in' ? phase : null;
}

/** Stores `patch`, then publishes it. Returns false, with nothing changed, if it was not stored. */
export function updateSessionRecord(
  session: Session,
  patch: Partial<SessionRecord>,
): Promise<boolean> {
  return session.recordMutex.runExclusive(async () => {
    const phase = getSignedInPhase(session);
    if (!phase) return false;
    const record = { ...phase.record, ...patch };
    try {
      await writeSessionRecord(session.platform.storage, record);
    } catch (error) {
      console.warn('Session record write failed:', error);
      return false;
    }
    // A sign-out may have started during the write.
    if (getSignedInPhase(session) !== phase) return false;
    session.store.setState({ phase: { ...phase, record } });
    return true;
  });
}
