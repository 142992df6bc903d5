import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../constants/motion';
import { createToastStore, type ToastMessage, type ToastStore } from '../stores/toastStore';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

/** Each message is shown, confirmed by haptics, and announced to the screen reader. */
interface Toaster {
  store: ToastStore;
  showSuccess: (text: string, action?: ToastMessage['action']) => void;
  showError: (text: string, action?: ToastMessage['action']) => void;
  dismiss: () => void;
}

const [ToastContext, useToaster] = createRequiredContext<Toaster>('ToastContext');
export { useToaster };

export function ToasterProvider({ children }: { children: ReactNode }) {
  const { feedback } = usePlatform();
  const [store] = useState(createToastStore);
  const currentMessage = useStore(store, (state) => state.message);

  const toaster = useMemo<Toaster>(() => {
    function showMessage(message: ToastMessage) {
      store.setState({ message });
      feedback.vibrate(message.outcome);
      feedback.announce(message.text);
    }
    return {
      store,
      showSuccess: (text, action) => showMessage({ text, action, outcome: 'success' }),
      showError: (text, action) => showMessage({ text, action, outcome: 'error' }),
      dismiss: () => store.setState({ message: null }),
    };
  }, [store, feedback]);

  useEffect(() => {
    // An error stays until the user dismisses it.
    if (currentMessage?.outcome !== 'success') return;
    const durationMs = currentMessage.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(toaster.dismiss, durationMs);
    return () => clearTimeout(timer);
  }, [currentMessage, toaster]);

  return <ToastContext value={toaster}>{children}</ToastContext>;
}
