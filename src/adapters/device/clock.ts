import type { Clock } from '../../types/clock';

export const deviceClock: Clock = {
  now: () => Date.now(),
  // `getTimezoneOffset` counts minutes west of UTC. Subtraction avoids returning -0 in UTC.
  getOffsetMinutes: (instant) => 0 - new Date(instant).getTimezoneOffset(),
};
