import { listPeriodMedications, selectDoseLogs } from '../medications/periodMedications';
import { getEntryInstant } from '../medications/status';
import type { DiaryEvents, DoseLog } from '../records/events';
import type { Medication } from '../records/medication';
import { sliceEvents } from '../records/sliceEvents';
import { addDays, type DayRange, type Instant, type TimeZone } from '../time/calendar';
import { matchLogsByTime } from './assignLogs';
import { settleOccurrences } from './movedDoses';
import {
  listCalendarDays,
  listDoseOccurrences,
  type DoseOccurrence,
  type ScheduledDose,
} from './scheduledDoses';
import { createScheduleResolver, hasMatchWindowClosed } from './scheduleResolver';

export interface MatchInput {
  /** Includes stopped and deleted medications. */
  medications: readonly Medication[];
  /** Must cover `getMatchingRange(range)`, and may cover more. */
  events: DiaryEvents;
  range: DayRange;
  now: Instant;
  zone: TimeZone;
}

interface DoseMatches {
  /** The doses scheduled on the days of the range, upcoming ones included, ascending by time. */
  scheduledDoses: ScheduledDose[];
  /** The taken logs of the range that match no scheduled dose, ascending by time. */
  unscheduledLogs: DoseLog[];
}

/** Extends `range` by a day at each end, because a log can match a dose across midnight. */
export function getMatchingRange(range: DayRange): DayRange {
  return { from: addDays(range.from, -1), to: addDays(range.to, 1) };
}

function attachLogs(
  allOccurrences: readonly DoseOccurrence[],
  logs: readonly DoseLog[],
  now: Instant,
): ScheduledDose[] {
  const { occurrences, settlingLogs } = settleOccurrences(allOccurrences, logs);
  const takenLogs = logs.filter((log) => log.status === 'taken');
  const matchedLogs = matchLogsByTime(occurrences, takenLogs);

  return occurrences.map((occurrence) => {
    const { medication, day, time, at, amount } = occurrence;
    const takenLog = matchedLogs.get(occurrence) ?? null;
    const settlingLog = settlingLogs.get(occurrence) ?? null;
    const isCounted = takenLog !== null || hasMatchWindowClosed(at, now);
    return { medication, day, time, at, amount, takenLog, settlingLog, isCounted };
  });
}

function isUnmatchedBeforeEntry({ medication, at, takenLog }: ScheduledDose): boolean {
  return !takenLog && at < getEntryInstant(medication);
}

/** Matches each medication's logs to its scheduled doses, one to one. */
export function matchDoses({ medications, events, range, now, zone }: MatchInput): DoseMatches {
  const matchingRange = getMatchingRange(range);
  const days = listCalendarDays(matchingRange);
  const nearbyEvents = sliceEvents(events, matchingRange);
  const logs = selectDoseLogs(nearbyEvents.doseLogs, matchingRange);
  const resolveTime = createScheduleResolver(nearbyEvents, now, zone);

  const doses = listPeriodMedications(medications, logs, range).flatMap((medication) => {
    const medicationLogs = logs.filter((log) => log.medicationId === medication.id);
    return attachLogs(listDoseOccurrences(medication, days, resolveTime), medicationLogs, now);
  });
  const matchedLogs = new Set(doses.map((dose) => dose.takenLog));

  return {
    scheduledDoses: doses
      .filter((dose) => dose.day >= range.from && dose.day <= range.to)
      .filter((dose) => !isUnmatchedBeforeEntry(dose))
      .sort((first, second) => first.at - second.at),
    unscheduledLogs: selectDoseLogs(logs, range).filter(
      (log) => log.status === 'taken' && !matchedLogs.has(log),
    ),
  };
}
