import { useAccount } from '../contexts/AccountContext';
import type { SyncState } from '../types/sync';
import { useScreenSnapshot } from './useScreenSnapshot';

/** `selector` must return a primitive or a value stored in the state, never a new object. */
export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  const { store } = useAccount().sync;
  return useScreenSnapshot(store.subscribe, () => selector(store.getState()));
}
