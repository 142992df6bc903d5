import { useLayoutEffect } from 'react';

import { useToaster } from '../../contexts/ToastContext';

/**
 * Keeps the diary's Undo from a bystander. It dismisses the current toast on mount, and removes
 * the action from a later confirmation, such as that of a reminder's Taken.
 */
export function useUndoSuppression(): void {
  const toaster = useToaster();
  useLayoutEffect(() => {
    toaster.dismiss();
    return toaster.store.subscribe(({ message }) => {
      if (message?.outcome === 'success' && message.action) {
        toaster.store.setState({ message: { ...message, action: undefined } });
      }
    });
  }, [toaster]);
}
