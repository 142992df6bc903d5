import type { DiaryEvents, NoOffDay, OffPeriod } from '../records/events';
import { getEpochDay, MINUTES_PER_DAY, toEpochMinute } from '../time/calendar';

/** Off time within one day, as minutes after midnight in the offset of its period's start. */
export interface OffSegment {
  epochDay: number;
  startMinute: number;
  /** Exclusive, and at most 1440. */
  endMinute: number;
}

/** The `id` breaks ties, so that every device derives the same order. */
export function sortOffPeriods(periods: readonly OffPeriod[]): OffPeriod[] {
  return [...periods].sort(
    (first, second) => first.startAt - second.startAt || (first.id < second.id ? -1 : 1),
  );
}

/**
 * Returns the union of the closed `periods`, split at midnight, in time order. Minutes that two
 * periods share belong to the one that started first. Open periods contribute nothing.
 */
export function listOffSegments(periods: readonly OffPeriod[]): OffSegment[] {
  const segments: OffSegment[] = [];
  let countedUntil = -Infinity;
  for (const { startAt, endAt, offsetMinutes } of sortOffPeriods(periods)) {
    if (endAt === null) continue;
    let localStart = Math.max(toEpochMinute(startAt), countedUntil) + offsetMinutes;
    const localEnd = toEpochMinute(endAt) + offsetMinutes;
    while (localStart < localEnd) {
      const epochDay = Math.floor(localStart / MINUTES_PER_DAY);
      const midnight = epochDay * MINUTES_PER_DAY;
      const endMinute = Math.min(localEnd - midnight, MINUTES_PER_DAY);
      segments.push({ epochDay, startMinute: localStart - midnight, endMinute });
      localStart = midnight + endMinute;
    }
    countedUntil = Math.max(countedUntil, toEpochMinute(endAt));
  }
  return segments;
}

/** Returns off minutes by epoch day. Days without off time are absent. */
export function sumOffMinutesByDay(segments: readonly OffSegment[]): Map<number, number> {
  const minutesByDay = new Map<number, number>();
  for (const { epochDay, startMinute, endMinute } of segments) {
    minutesByDay.set(epochDay, (minutesByDay.get(epochDay) ?? 0) + endMinute - startMinute);
  }
  return minutesByDay;
}

/** Returns the epoch days that have the start of an off period or closed off minutes. */
export function collectOffDays(
  periods: readonly OffPeriod[],
  segments: readonly OffSegment[] = listOffSegments(periods),
): Set<number> {
  const days = new Set<number>();
  for (const period of periods) days.add(getEpochDay(period.startAt, period.offsetMinutes));
  for (const segment of segments) days.add(segment.epochDay);
  return days;
}

/** Returns the epoch days that have a log of any type: the denominator of every average. */
export function collectLoggedDays(
  events: DiaryEvents,
  segments: readonly OffSegment[] = listOffSegments(events.offPeriods),
): Set<number> {
  const days = collectOffDays(events.offPeriods, segments);
  for (const log of events.doseLogs) days.add(getEpochDay(log.takenAt, log.offsetMinutes));
  for (const symptom of events.symptoms) days.add(getEpochDay(symptom.at, symptom.offsetMinutes));
  for (const entry of events.noOffDays) days.add(getEpochDay(entry.at, entry.offsetMinutes));
  return days;
}

/**
 * Returns the "no off time" entries that are in effect, at most one per day. An off period on the
 * same day overrides the entry without deleting it, so undoing that period restores it.
 */
export function listEffectiveNoOffDays({
  noOffDays,
  offPeriods,
}: Pick<DiaryEvents, 'noOffDays' | 'offPeriods'>): NoOffDay[] {
  const excludedDays = collectOffDays(offPeriods);
  const entries: NoOffDay[] = [];
  for (const entry of noOffDays) {
    const epochDay = getEpochDay(entry.at, entry.offsetMinutes);
    if (!excludedDays.has(epochDay)) entries.push(entry);
    excludedDays.add(epochDay);
  }
  return entries;
}
