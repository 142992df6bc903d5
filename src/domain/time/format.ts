import moment from 'moment';

import {
  addDays,
  MINUTE_MS,
  type DayKey,
  type DayRange,
  type Instant,
  type MonthKey,
} from './calendar';

/** Formats minutes as "h:mm". Hours do not wrap at 24. */
export function formatHoursMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Formats minutes as "45 min", "2 h" or "1 h 5 min". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

const DAY_PATTERNS = {
  short: 'D MMM',
  weekday: 'ddd D MMM',
  medium: 'D MMM YYYY',
  long: 'D MMMM YYYY',
  heading: 'dddd D MMMM',
  full: 'ddd D MMM YYYY',
} as const;

export function formatDay(day: DayKey, style: keyof typeof DAY_PATTERNS = 'medium'): string {
  return moment.utc(Date.parse(day)).format(DAY_PATTERNS[style]);
}

export function formatDayRange({ from, to }: DayRange): string {
  if (from === to) return formatDay(from);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, isSameYear ? 'short' : 'medium')} – ${formatDay(to)}`;
}

export function formatMonth(month: MonthKey): string {
  return moment.utc(Date.parse(`${month}-01`)).format('MMMM YYYY');
}

/** Formats an instant as ISO 8601 local time with its offset: "2026-05-04T08:00:00+09:00". */
export function formatIsoLocalTime(instant: Instant, offsetMinutes: number): string {
  const localTime = new Date(instant + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  const offset = formatHoursMinutes(Math.abs(offsetMinutes)).padStart(5, '0');
  return `${localTime}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** Formats a day as "Today", "Yesterday" or its date, with the year if it is not today's. */
export function formatRelativeDay(day: DayKey, today: DayKey): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
}
