// Calendar arithmetic on integers. It runs once per record, where moment is too slow, and it is
// independent of the device time zone.

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar day as "YYYY-MM-DD". Keys sort chronologically. */
export type DayKey = string;
/** A calendar month as "YYYY-MM". */
export type MonthKey = string;
/** A wall-clock time as "HH:mm". */
export type ClockTime = string;

/** An instant with the UTC offset in force at that instant (minutes east of UTC). */
export interface ZonedInstant {
  instant: Instant;
  offsetMinutes: number;
}

/** A range of days, inclusive at both ends. */
export interface DayRange {
  from: DayKey;
  to: DayKey;
}

export interface TimeZone {
  getOffsetMinutes: (instant: Instant) => number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Drops the seconds, so that every duration equals the difference of its displayed times. */
export function toEpochMinute(instant: Instant): number {
  return Math.floor(instant / MINUTE_MS);
}

/** Returns the whole minutes from `start` to `end`; negative if `end` is earlier. */
export function getElapsedMinutes(start: Instant, end: Instant): number {
  return toEpochMinute(end) - toEpochMinute(start);
}

/** Returns the whole minutes between two instants, in either order. */
export function getDistanceMinutes(first: Instant, second: Instant): number {
  return Math.abs(getElapsedMinutes(second, first));
}

/** Returns the local day as a count of days since 1970-01-01. */
export function getEpochDay(instant: Instant, offsetMinutes: number): number {
  return Math.floor((instant + offsetMinutes * MINUTE_MS) / DAY_MS);
}

export function toDayKey(epochDay: number): DayKey {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function toEpochDay(day: DayKey): number {
  return Date.parse(`${day}T00:00:00Z`) / DAY_MS;
}

export function getDayKey(instant: Instant, offsetMinutes: number): DayKey {
  return toDayKey(getEpochDay(instant, offsetMinutes));
}

export function toMonthKey(day: DayKey): MonthKey {
  return day.slice(0, 7);
}

export function getMonthKey(instant: Instant, offsetMinutes: number): MonthKey {
  return toMonthKey(getDayKey(instant, offsetMinutes));
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  return toDayKey(toEpochDay(day) + dayCount);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${padTwoDigits((monthIndex % 12) + 1)}`;
}

export function countDays(range: DayRange): number {
  return toEpochDay(range.to) - toEpochDay(range.from) + 1;
}

export function getMonthRange(month: MonthKey): DayRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Lists the months that `range` touches, in ascending order. */
export function listMonths(range: DayRange): MonthKey[] {
  const months: MonthKey[] = [];
  const lastMonth = toMonthKey(range.to);
  for (let month = toMonthKey(range.from); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Returns the previous and current months, which are the ones loaded at launch. */
export function listRecentMonths(today: DayKey): [previous: MonthKey, current: MonthKey] {
  const currentMonth = toMonthKey(today);
  return [addMonths(currentMonth, -1), currentMonth];
}

export function getMinuteOfDay(instant: Instant, offsetMinutes: number): number {
  const localMinute = toEpochMinute(instant) + offsetMinutes;
  return localMinute - getEpochDay(instant, offsetMinutes) * MINUTES_PER_DAY;
}

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Values outside 0–1439 wrap around midnight. */
export function toClockTime(minuteOfDay: number): ClockTime {
  const wrapped = ((minuteOfDay % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(wrapped / 60))}:${padTwoDigits(wrapped % 60)}`;
}

export function getClockTime(instant: Instant, offsetMinutes: number): ClockTime {
  return toClockTime(getMinuteOfDay(instant, offsetMinutes));
}

export function toZonedInstant(instant: Instant, zone: TimeZone): ZonedInstant {
  return { instant, offsetMinutes: zone.getOffsetMinutes(instant) };
}

export function getLocalDay(instant: Instant, zone: TimeZone): DayKey {
  return getDayKey(instant, zone.getOffsetMinutes(instant));
}

export function getLocalTime(instant: Instant, zone: TimeZone): ClockTime {
  return getClockTime(instant, zone.getOffsetMinutes(instant));
}

/**
 * Converts a wall-clock time in `zone` to an instant. A time skipped by daylight saving moves
 * forward by the gap; a repeated time resolves to its first occurrence.
 */
export function resolveLocalTime(epochDay: number, minuteOfDay: number, zone: TimeZone): Instant {
  const wallClockMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  const offsetBefore = zone.getOffsetMinutes(wallClockMs - DAY_MS);
  const instantBefore = wallClockMs - offsetBefore * MINUTE_MS;
  const actualOffset = zone.getOffsetMinutes(instantBefore);
  if (actualOffset === offsetBefore) return instantBefore;

  const instantAfter = wallClockMs - actualOffset * MINUTE_MS;
  const isSkippedTime = zone.getOffsetMinutes(instantAfter) !== actualOffset;
  return isSkippedTime ? instantBefore : instantAfter;
}

/** Like `resolveLocalTime`, but a repeated time resolves to its occurrence at `offsetMinutes`. */
export function resolveLocalTimeAtOffset(
  epochDay: number,
  minuteOfDay: number,
  zone: TimeZone,
  offsetMinutes: number,
): Instant {
  const instant = epochDay * DAY_MS + (minuteOfDay - offsetMinutes) * MINUTE_MS;
  const isOffsetInForce = zone.getOffsetMinutes(instant) === offsetMinutes;
  return isOffsetInForce ? instant : resolveLocalTime(epochDay, minuteOfDay, zone);
}
