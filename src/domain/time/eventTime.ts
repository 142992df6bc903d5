import { getEventInstant, type DiaryEvent } from '../records/events';
import { createFieldRefusal, type Refusal } from '../refusal';
import {
  addDays,
  getClockTime,
  getDayKey,
  getMonthKey,
  MINUTE_MS,
  type DayKey,
  type Instant,
  type MonthKey,
  type TimeZone,
} from './calendar';
import { formatRelativeDay } from './format';

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * Refuses an `instant` more than five minutes after `now`, or before the Unix epoch. One equal to
 * `storedInstant` is accepted, so that a record stays editable after the clock is set back.
 */
export function checkEventTime(
  instant: Instant,
  now: Instant,
  field: string,
  storedInstant?: Instant | null,
): Refusal | null {
  if (instant === storedInstant) return null;
  if (instant - now > FUTURE_TOLERANCE_MS) {
    return createFieldRefusal(
      'future',
      field,
      'That time is in the future. Choose an earlier one.',
    );
  }
  if (instant < 0) {
    return createFieldRefusal('too-old', field, 'That date is too long ago. Check the year.');
  }
  return null;
}

/**
 * Returns the zone in which `event` is shown and edited. A record stores offsets but no zone name,
 * so `deviceZone`, with its daylight-saving rules, applies only if it reproduces those offsets.
 * Otherwise the event was logged elsewhere, and it keeps them.
 */
export function getEventZone(event: DiaryEvent, deviceZone: TimeZone): TimeZone {
  const startAt = getEventInstant(event);
  const period = 'endAt' in event ? event : null;
  const endAt = period?.endAt ?? startAt;
  const endOffset = period?.endOffsetMinutes ?? event.offsetMinutes;
  const isDeviceZone =
    deviceZone.getOffsetMinutes(startAt) === event.offsetMinutes &&
    deviceZone.getOffsetMinutes(endAt) === endOffset;
  if (isDeviceZone) return deviceZone;

  // The instant at which the offset changed is not stored, so the nearer end's offset applies.
  const midpoint = (startAt + endAt) / 2;
  return { getOffsetMinutes: (instant) => (instant > midpoint ? endOffset : event.offsetMinutes) };
}

/** Returns what a form route or a refusal needs to locate `event`. */
export function getEventReference(event: DiaryEvent): { id: string; month: MonthKey } {
  return { id: event.id, month: getMonthKey(getEventInstant(event), event.offsetMinutes) };
}

/** Formats a time within a sentence: "14:05", "14:05 yesterday" or "14:05 on Mon 4 May". */
export function formatEventTime(instant: Instant, offsetMinutes: number, today: DayKey): string {
  const time = getClockTime(instant, offsetMinutes);
  const day = getDayKey(instant, offsetMinutes);
  if (day === today) return time;
  if (day === addDays(today, -1)) return `${time} yesterday`;
  return `${time} on ${formatRelativeDay(day, today)}`;
}
