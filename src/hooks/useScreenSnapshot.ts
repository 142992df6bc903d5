import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../types/device';

/**
 * Like `useSyncExternalStore`, but a screen that is not in front ignores changes until it is
 * focused again. Hidden tabs therefore add no work to a log.
 */
export function useScreenSnapshot<Value>(
  subscribe: (onChange: () => void) => Unsubscribe,
  getSnapshot: () => Value,
): Value {
  const navigation = useContext(NavigationContext);
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      if (!navigation) return subscribe(onChange);
      const unsubscribe = subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      const removeFocusListener = navigation.addListener('focus', onChange);
      return () => {
        unsubscribe();
        removeFocusListener();
      };
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeWhileFocused, getSnapshot);
}
