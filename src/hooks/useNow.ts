import { useCallback } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { getLocalDay, MINUTE_MS, type DayKey, type Instant } from '../domain/time/calendar';
import { useScreenSnapshot } from './useScreenSnapshot';

const POLL_INTERVAL_MS = 1000;

/** Re-renders only when `getValue` changes. Polling also catches a changed clock or time zone. */
function useClockValue<Value>(getValue: () => Value): Value {
  const { lifecycle } = usePlatform();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useScreenSnapshot(subscribe, getValue);
}

/** Returns the current time, rounded down to a multiple of `resolutionMs`. */
export function useNow(resolutionMs = MINUTE_MS): Instant {
  const { clock } = usePlatform();
  return useClockValue(() => Math.floor(clock.now() / resolutionMs) * resolutionMs);
}

export function useToday(): DayKey {
  const { clock } = usePlatform();
  return useClockValue(() => getLocalDay(clock.now(), clock));
}
