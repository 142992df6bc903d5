import type { Instant, TimeZone } from '../domain/time/calendar';

/** The device's current time and time zone. */
export interface Clock extends TimeZone {
  now: () => Instant;
}
