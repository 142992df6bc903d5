import { MAX_OFF_PERIOD_MS, type OffPeriod } from '../records/events';
import { createFieldRefusal, type Refusal } from '../refusal';
import type { DayKey, Instant } from '../time/calendar';
import { checkEventTime, formatEventTime, getEventReference } from '../time/eventTime';
import { hasOverlap } from './overlap';

interface OffPeriodCheck {
  period: OffPeriod;
  /** The stored periods near `period`, including its own stored version if it has one. */
  storedPeriods: readonly OffPeriod[];
  now: Instant;
  today: DayKey;
}

function checkDuration({ startAt, endAt }: OffPeriod): Refusal | null {
  if (endAt === null) return null;
  if (endAt <= startAt) {
    return createFieldRefusal('not-after-start', 'endAt', 'The end must be after the start.');
  }
  if (endAt - startAt > MAX_OFF_PERIOD_MS) {
    const message = 'An off period can be 24 hours at most. Choose an earlier end.';
    return createFieldRefusal('too-long', 'endAt', message);
  }
  return null;
}

function checkChangedTime(
  field: 'startAt' | 'endAt',
  period: OffPeriod,
  stored: OffPeriod | undefined,
  now: Instant,
): Refusal | null {
  const instant = period[field];
  return instant === null ? null : checkEventTime(instant, now, field, stored?.[field]);
}

function createConflictRefusal(period: OffPeriod, other: OffPeriod, today: DayKey): Refusal {
  const conflict = getEventReference(other);
  const start = formatEventTime(other.startAt, other.offsetMinutes, today);
  if (other.endAt !== null) {
    const end = formatEventTime(other.endAt, other.endOffsetMinutes ?? other.offsetMinutes, today);
    const message = `This overlaps the off period from ${start} to ${end}.`;
    return { code: 'overlap', message, conflict };
  }
  if (period.endAt !== null) {
    const message = `This overlaps the off period that began at ${start} and has not ended.`;
    return { code: 'overlap', message, conflict };
  }
  const message = `The off period that began at ${start} has not ended yet.`;
  return { code: 'already-open', message, conflict };
}

/**
 * Returns the reason that `period` cannot be saved, or `null`. An overlap that its stored version
 * already has is accepted: it came from another device, and must not block ending or editing.
 */
export function checkOffPeriod({
  period,
  storedPeriods,
  now,
  today,
}: OffPeriodCheck): Refusal | null {
  const stored = storedPeriods.find(({ id }) => id === period.id);
  const timeRefusal =
    checkChangedTime('startAt', period, stored, now) ??
    checkChangedTime('endAt', period, stored, now) ??
    checkDuration(period);
  if (timeRefusal) return timeRefusal;

  const conflicts = storedPeriods
    .filter((other) => other.id !== period.id && hasOverlap(period, other))
    .filter((other) => !stored || !hasOverlap(stored, other));
  const conflict = conflicts.find((other) => other.endAt === null) ?? conflicts[0];
  return conflict ? createConflictRefusal(period, conflict, today) : null;
}
