import { MINUTES_PER_DAY, toClockTime, toMinuteOfDay, type ClockTime } from '../time/calendar';

export const DEFAULT_FIRST_TIME: ClockTime = '08:00';
const DEFAULT_INTERVAL_MINUTES = 180;

/**
 * Continues the interval between the last two of `times` (ascending). Returns `null` when `times`
 * is empty or the result would pass midnight.
 */
export function suggestNextTime(times: readonly ClockTime[]): ClockTime | null {
  const [lastMinute, previousMinute] = times.map(toMinuteOfDay).reverse();
  if (lastMinute === undefined) return null;

  const intervalMinutes =
    previousMinute === undefined ? DEFAULT_INTERVAL_MINUTES : lastMinute - previousMinute;
  const nextMinute = lastMinute + intervalMinutes;
  return nextMinute < MINUTES_PER_DAY ? toClockTime(nextMinute) : null;
}
