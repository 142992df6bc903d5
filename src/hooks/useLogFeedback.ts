import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToaster } from '../contexts/ToastContext';
import type { Refusal, Result } from '../domain/refusal';
import type { LogReceipt } from '../services/commands/logReceipt';

/**
 * Returns a function that shows the result of a logging command: its confirmation with Undo, or
 * its refusal. It must be used inside the navigation container.
 */
export function useLogFeedback(): (result: Result<LogReceipt>) => void {
  const navigation = useNavigation();
  const toaster = useToaster();

  return useCallback(
    (result) => {
      function showRefusal({ code, message, conflict }: Refusal) {
        const route = code === 'duplicate' ? 'DoseForm' : 'OffPeriodForm';
        // `navigate` would reuse an open form of the same route, together with its draft.
        const openConflict = () =>
          navigation.dispatch(StackActions.push(route, { event: conflict }));
        toaster.showError(message, conflict && { label: 'Open it', onPress: openConflict });
      }

      function showUndoResult(undoResult: Result) {
        if (undoResult.ok) toaster.showSuccess('Undone');
        else showRefusal(undoResult.refusal);
      }

      if (!result.ok) return showRefusal(result.refusal);
      const { message, undo } = result.value;
      toaster.showSuccess(
        message,
        undo && { label: 'Undo', onPress: () => undo().then(showUndoResult) },
      );
    },
    [navigation, toaster],
  );
}
