// Each function takes the occurrences and logs of one medication, ascending by time.

import type { DoseLog } from '../records/events';
import { toEpochMinute, type DayKey } from '../time/calendar';
import { matchMinutes } from './matchMinutes';
import type { DoseOccurrence } from './scheduledDoses';

type LogByOccurrence = Map<DoseOccurrence, DoseLog>;

export function matchLogsByTime(
  occurrences: readonly DoseOccurrence[],
  logs: readonly DoseLog[],
): LogByOccurrence {
  const logByOccurrence: LogByOccurrence = new Map();
  matchMinutes(
    occurrences.map(({ at }) => toEpochMinute(at)),
    logs.map(({ takenAt }) => toEpochMinute(takenAt)),
  ).forEach((logIndex, doseIndex) => {
    const occurrence = occurrences[doseIndex];
    const log = logs[logIndex];
    if (occurrence && log) logByOccurrence.set(occurrence, log);
  });
  return logByOccurrence;
}

function groupByDay(occurrences: readonly DoseOccurrence[]) {
  const occurrencesByDay = new Map<DayKey | null, DoseOccurrence[]>();
  for (const occurrence of occurrences) {
    const group = occurrencesByDay.get(occurrence.day);
    if (group) group.push(occurrence);
    else occurrencesByDay.set(occurrence.day, [occurrence]);
  }
  return occurrencesByDay;
}

/**
 * Finds the log that settles each occurrence. A log that names an occurrence settles only that
 * one, however early or late it is; other logs are matched by time. Taken logs have priority.
 */
export function findSettlingLogs(
  occurrences: readonly DoseOccurrence[],
  logs: readonly DoseLog[],
): LogByOccurrence {
  const occurrencesByDay = groupByDay(occurrences);
  const settlingLogs: LogByOccurrence = new Map();

  for (const status of ['taken', 'skipped']) {
    const unnamedLogs: DoseLog[] = [];
    for (const log of logs) {
      if (log.status !== status) continue;
      const occurrence = occurrencesByDay
        .get(log.scheduledDay)
        ?.find(({ time }) => time === log.scheduledTime);
      if (!occurrence) unnamedLogs.push(log);
      else if (!settlingLogs.has(occurrence)) settlingLogs.set(occurrence, log);
    }
    const unsettled = occurrences.filter((occurrence) => !settlingLogs.has(occurrence));
    matchLogsByTime(unsettled, unnamedLogs).forEach((log, occurrence) => {
      settlingLogs.set(occurrence, log);
    });
  }
  return settlingLogs;
}
