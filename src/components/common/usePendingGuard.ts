import { useRef } from 'react';

/** Returns a function that runs `action`, unless an earlier action's promise is still pending. */
export function usePendingGuard(): (action: () => unknown) => void {
  const isPending = useRef(false);

  return function runUnlessPending(action) {
    if (isPending.current) return;
    const result = action();
    if (result instanceof Promise) {
      isPending.current = true;
      void result.finally(() => {
        isPending.current = false;
      });
    }
  };
}
