import { createStore } from 'zustand/vanilla';

import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../constants/motion';
import type { Unsubscribe } from '../types/device';

export interface ToastMessage {
  text: string;
  outcome: 'success' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export function createToastStore() {
  return createStore<{ message: ToastMessage | null }>(() => ({ message: null }));
}

export type ToastStore = ReturnType<typeof createToastStore>;

export function dismissToast(store: ToastStore): void {
  store.setState({ message: null });
}

/** Dismisses each confirmation after its duration. An error stays until the user dismisses it. */
export function dismissAfterTimeout(store: ToastStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(({ message }) => {
    clearTimeout(timer);
    if (message?.outcome !== 'success') return;
    const durationMs = message.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    timer = setTimeout(() => dismissToast(store), durationMs);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
