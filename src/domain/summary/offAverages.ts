import {
  collectLoggedDays,
  listOffSegments,
  sumOffMinutesByDay,
  type OffSegment,
} from '../off/offTime';
import type { DiaryEvents } from '../records/events';
import { getMonthRange, listMonths, toEpochDay, type DayRange } from '../time/calendar';

/** The off time of all loaded events, by epoch day. Every figure and chart derives from it. */
export interface OffTimeIndex {
  segments: readonly OffSegment[];
  minutesByDay: ReadonlyMap<number, number>;
  loggedDays: ReadonlySet<number>;
}

export interface OffAverage {
  loggedDayCount: number;
  /** Rounded half up; `null` without a logged day. */
  minutesPerDay: number | null;
}

export interface CalendarAverage extends OffAverage {
  /** "YYYY-MM" for a month, "YYYY" for a year. */
  key: string;
}

export function indexOffTime(events: DiaryEvents): OffTimeIndex {
  const segments = listOffSegments(events.offPeriods);
  return {
    segments,
    minutesByDay: sumOffMinutesByDay(segments),
    loggedDays: collectLoggedDays(events, segments),
  };
}

/** `key` is a year, a month key or a day key. */
export function getYearRange(key: string): DayRange {
  const year = key.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function computeOffAverage(offTime: OffTimeIndex, range: DayRange): OffAverage {
  let totalMinutes = 0;
  let loggedDayCount = 0;
  const lastDay = toEpochDay(range.to);
  for (let epochDay = toEpochDay(range.from); epochDay <= lastDay; epochDay++) {
    totalMinutes += offTime.minutesByDay.get(epochDay) ?? 0;
    if (offTime.loggedDays.has(epochDay)) loggedDayCount++;
  }
  const minutesPerDay = loggedDayCount === 0 ? null : Math.round(totalMinutes / loggedDayCount);
  return { loggedDayCount, minutesPerDay };
}

/** Returns the average of each whole month that `range` touches, latest first. */
export function listMonthlyAverages(offTime: OffTimeIndex, range: DayRange): CalendarAverage[] {
  return listMonths(range)
    .reverse()
    .map((key) => ({ key, ...computeOffAverage(offTime, getMonthRange(key)) }));
}

/** Returns the average of each whole year that `range` touches, latest first. */
export function listYearlyAverages(offTime: OffTimeIndex, range: DayRange): CalendarAverage[] {
  return [...new Set(listMonths(range).map((month) => month.slice(0, 4)))]
    .reverse()
    .map((key) => ({ key, ...computeOffAverage(offTime, getYearRange(key)) }));
}
