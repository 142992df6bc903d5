import { createStore } from 'zustand/vanilla';

export interface ToastMessage {
  text: string;
  outcome: 'success' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export function createToastStore() {
  return createStore<{ message: ToastMessage | null }>(() => ({ message: null }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
