import { useStore } from 'zustand';

import { useSession } from '../contexts/SessionContext';
import type { SessionRecord, SessionState } from '../types/session';

/** `selector` must return a primitive or a value stored in the state, never a new object. */
export function useSessionState<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useSession().store, selector);
}

/** Throws unless an account is signed in. */
export function useSessionRecord(): SessionRecord {
  const phase = useSessionState((state) => state.phase);
  if (phase.status !== 'signed-in') throw new Error(`Session status is ${phase.status}`);
  return phase.record;
}
