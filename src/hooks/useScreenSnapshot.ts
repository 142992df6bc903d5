import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useReducer, useRef } from 'react';

import type { Unsubscribe } from '../types/device';

/**
 * Like `useSyncExternalStore`, except that a change renders as a transition, so it never delays a
 * tap's confirmation. A screen that is not in front ignores changes until it is focused again.
 */
export function useScreenSnapshot<Value>(
  subscribe: (onChange: () => void) => Unsubscribe,
  getSnapshot: () => Value,
): Value {
  const navigation = useContext(NavigationContext);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const snapshot = getSnapshot();
  const isStale = useRef<() => boolean>(null);

  useEffect(() => {
    isStale.current = () => getSnapshot() !== snapshot;
    // The source can change between the render and this effect.
    if (isStale.current()) startTransition(requestRender);
  });

  useEffect(() => {
    const unsubscribe = subscribe(() => {
      const isFocused = navigation?.isFocused() ?? true;
      if (isFocused && isStale.current?.()) startTransition(requestRender);
    });
    // Not a transition, so that a screen never appears with outdated content.
    const removeFocusListener = navigation?.addListener('focus', () => {
      if (isStale.current?.()) requestRender();
    });
    return () => {
      unsubscribe();
      removeFocusListener?.();
    };
  }, [navigation, subscribe]);

  return snapshot;
}
