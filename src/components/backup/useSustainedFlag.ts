import { useEffect, useState } from 'react';

/** A sync on a working connection finishes within this time. */
const DELAY_MS = 2_000;

/** Returns true once `isSet` has stayed true for `DELAY_MS`, so that a quick sync shows nothing. */
export function useSustainedFlag(isSet: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isSet) return;
    const timer = setTimeout(() => setHasElapsed(true), DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isSet]);
  return isSet && hasElapsed;
}
