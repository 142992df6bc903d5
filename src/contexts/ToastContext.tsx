import { useEffect, useMemo, useState, type ReactNode } from 'react';

import {
  createToastStore,
  dismissAfterTimeout,
  dismissToast,
  type ToastMessage,
  type ToastStore,
} from '../stores/toastStore';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

/** Each message is shown, confirmed by haptics, and announced to the screen reader. */
interface Toaster {
  store: ToastStore;
  showSuccess: (text: string, action?: ToastMessage['action']) => void;
  showError: (text: string, action?: ToastMessage['action']) => void;
  /** Runs the action of the current message, then dismisses that message. */
  runAction: () => Promise<void>;
  dismiss: () => void;
}

const [ToastContext, useToaster] = createRequiredContext<Toaster>('ToastContext');
export { useToaster };

export function ToasterProvider({ children }: { children: ReactNode }) {
  const { feedback, clock, lifecycle } = usePlatform();
  const [store] = useState(createToastStore);

  const toaster = useMemo<Toaster>(() => {
    function showMessage(message: ToastMessage) {
      store.setState({ message });
      feedback.vibrate(message.outcome);
      feedback.announce(message.text);
    }
    async function runAction() {
      const { message } = store.getState();
      await message?.action?.onPress();
      // The action may have replaced the message with its own result.
      if (store.getState().message === message) dismissToast(store);
    }
    return {
      store,
      showSuccess: (text, action) => showMessage({ text, action, outcome: 'success' }),
      showError: (text, action) => showMessage({ text, action, outcome: 'error' }),
      runAction,
      dismiss: () => dismissToast(store),
    };
  }, [store, feedback]);

  useEffect(() => dismissAfterTimeout(store, { clock, lifecycle }), [store, clock, lifecycle]);

  return <ToastContext value={toaster}>{children}</ToastContext>;
}
