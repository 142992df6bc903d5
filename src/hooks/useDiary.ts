import { useStore } from 'zustand';

import { useAccount } from '../contexts/AccountContext';
import type { DiaryState } from '../types/diary';

/** `selector` must return a primitive or a value stored in the state, never a new object. */
export function useDiary<Selection>(selector: (state: DiaryState) => Selection): Selection {
  return useStore(useAccount().repository.store, selector);
}
