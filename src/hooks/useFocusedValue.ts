import { useState } from 'react';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Holds `value` constant while the screen is hidden, so that nothing derived from it reruns. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsScreenFocused();
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  if (isFocused && held) setHeld(null);
  if (!isFocused && !held) setHeld({ value });
  return held ? held.value : value;
}
