import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake() {
  const { system } = usePlatform();
  const isFocused = useIsScreenFocused();
  useEffect(() => (isFocused ? system.keepScreenAwake() : undefined), [system, isFocused]);
}
