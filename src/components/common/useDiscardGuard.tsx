import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any navigation that would discard unsaved input. Render `discardSheet`. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isBypassed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isBypassed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function bypassGuard() {
    isBypassed.current = true;
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, bypassGuard };
}
