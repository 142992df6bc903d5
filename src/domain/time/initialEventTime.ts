import {
  getLocalDay,
  MINUTE_MS,
  resolveLocalTime,
  toEpochDay,
  toEpochMinute,
  type DayKey,
  type Instant,
  type TimeZone,
} from './calendar';

const NOON_MINUTE = 12 * 60;

/** Returns the time that a new entry's form starts at: now, or noon on an earlier `day`. */
export function getInitialEventTime(
  day: DayKey | undefined,
  now: Instant,
  zone: TimeZone,
): Instant {
  const isToday = day === undefined || day === getLocalDay(now, zone);
  return isToday
    ? toEpochMinute(now) * MINUTE_MS
    : resolveLocalTime(toEpochDay(day), NOON_MINUTE, zone);
}
