import { createStore } from 'zustand/vanilla';

import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../constants/motion';
import type { Unsubscribe } from '../types/device';
import type { Platform } from '../types/platform';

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
export function dismissAfterTimeout(
  store: ToastStore,
  { clock, lifecycle }: Pick<Platform, 'clock' | 'lifecycle'>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let expiresAt = Infinity;

  const unsubscribeFromStore = store.subscribe(({ message }) => {
    clearTimeout(timer);
    expiresAt = Infinity;
    if (message?.outcome !== 'success') return;
    const durationMs = message.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    timer = setTimeout(() => dismissToast(store), durationMs);
    expiresAt = clock.now() + durationMs;
  });
  // Timers pause while the device sleeps, which would leave Undo on screen hours after its log.
  const unsubscribeFromLifecycle = lifecycle.subscribe(() => {
    if (clock.now() >= expiresAt) dismissToast(store);
  });

  return () => {
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
