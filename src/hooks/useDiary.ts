import { useAccount } from '../contexts/AccountContext';
import type { DiaryState } from '../types/diary';
import { useScreenSnapshot } from './useScreenSnapshot';

/** `selector` must return a primitive or a value stored in the state, never a new object. */
export function useDiary<Selection>(selector: (state: DiaryState) => Selection): Selection {
  const { store } = useAccount().repository;
  return useScreenSnapshot(store.subscribe, () => selector(store.getState()));
}
