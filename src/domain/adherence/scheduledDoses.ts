import { listEffectiveRevisions } from '../medications/courses';
import { listRegimenDoses } from '../medications/regimen';
import type { DoseLog } from '../records/events';
import type { Medication, ScheduleRevision } from '../records/medication';
import {
  countDays,
  getEpochDay,
  toDayKey,
  toEpochDay,
  toMinuteOfDay,
  type ClockTime,
  type DayKey,
  type DayRange,
  type Instant,
} from '../time/calendar';
import type { ScheduleResolver } from './scheduleResolver';

/** One occurrence of a scheduled time. */
export interface DoseOccurrence {
  medication: Medication;
  day: DayKey;
  time: ClockTime;
  at: Instant;
  /** The amount in force at `at`. */
  amount: number;
  /** The index in `scheduleHistory` of the revision in force at `at`. */
  revisionIndex: number;
}

export interface ScheduledDose extends Omit<DoseOccurrence, 'revisionIndex'> {
  /** The taken log that adherence credits to this dose, derived from times alone. */
  takenLog: DoseLog | null;
  /**
   * The taken or skipped log after which Home and reminders stop offering this dose. It differs
   * from `takenLog` when the user logs a named round closer to another scheduled time.
   */
  settlingLog: DoseLog | null;
  /** True once the dose is in the adherence denominator: matched, or its window has closed. */
  isCounted: boolean;
}

export interface CalendarDay {
  epochDay: number;
  day: DayKey;
}

export function listCalendarDays(range: DayRange): CalendarDay[] {
  const firstDay = toEpochDay(range.from);
  return Array.from({ length: countDays(range) }, (_value, index) => ({
    epochDay: firstDay + index,
    day: toDayKey(firstDay + index),
  }));
}

/** Selects the days on which `revision` can apply, with a margin for any UTC offset. */
function selectRevisionDays(
  days: readonly CalendarDay[],
  revision: ScheduleRevision,
  interval: { from: Instant; until: Instant },
): CalendarDay[] {
  const firstDay = Math.max(toEpochDay(revision.startDate), getEpochDay(interval.from, 0) - 1);
  const lastDay = Math.min(
    revision.endDate === null ? Infinity : toEpochDay(revision.endDate),
    getEpochDay(interval.until, 0) + 1,
  );
  return days.filter(({ epochDay }) => epochDay >= firstDay && epochDay <= lastDay);
}

/**
 * Expands the schedule history over `days`, ascending by instant. The first revision extends back
 * to its start date, so the result includes occurrences from before the medication was entered.
 */
export function listDoseOccurrences(
  medication: Medication,
  days: readonly CalendarDay[],
  resolveTime: ScheduleResolver,
): DoseOccurrence[] {
  const occurrences: DoseOccurrence[] = [];
  listEffectiveRevisions(medication).forEach((revision, index, history) => {
    if (revision.kind === 'stopped') return;
    const from = index === 0 ? -Infinity : revision.effectiveAt;
    const until = history[index + 1]?.effectiveAt ?? Infinity;
    const revisionDays = selectRevisionDays(days, revision, { from, until });

    for (const { time, amount } of listRegimenDoses(revision)) {
      const minuteOfDay = toMinuteOfDay(time);
      for (const { epochDay, day } of revisionDays) {
        const at = resolveTime(epochDay, minuteOfDay);
        if (at < from || at >= until) continue;
        occurrences.push({ medication, day, time, at, amount, revisionIndex: index });
      }
    }
  });
  return occurrences.sort((first, second) => first.at - second.at);
}
