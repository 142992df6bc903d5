// An edit applies at once, so around it one dose can occur at both its old and its new time.

import { isNearScheduledTime } from '../doses/editDose';
import type { DoseLog } from '../records/events';
import { addDays, DAY_MS, type ClockTime, type DayKey, type Instant } from '../time/calendar';
import { findSettlingLogs } from './assignLogs';
import type { DoseOccurrence } from './scheduledDoses';
import { listTimeMoves } from './timeMoves';

interface FormerTime {
  day: DayKey;
  time: ClockTime;
  movedAt: Instant;
}

/** Lists the day and time that `occurrence` had under each revision of the 24 hours before it. */
function listFormerTimes(occurrence: DoseOccurrence) {
  const { medication, revisionIndex, day, time, at } = occurrence;
  const history = medication.scheduleHistory;
  const getTimes = (index: number) => history[index]?.scheduledTimes ?? [];
  const formerTimes: FormerTime[] = [];

  for (let index = revisionIndex; index > 0; index--) {
    const movedAt = history[index]?.effectiveAt ?? 0;
    if (at - movedAt > DAY_MS) break;
    const moves = listTimeMoves(getTimes(index - 1), getTimes(revisionIndex));
    const move = moves.find(({ newTime }) => newTime === time);
    if (move) formerTimes.push({ day: addDays(day, move.dayOffset), time: move.oldTime, movedAt });
  }
  return formerTimes;
}

/** Finds the log that names a removed time, or else an unused one that matched it before the move. */
function findRemovedTimeLog(
  { day: scheduledDay, time: scheduledTime, movedAt }: FormerTime,
  logs: readonly DoseLog[],
  usedLogs: readonly DoseLog[],
): DoseLog | undefined {
  const namedLog = logs.findLast(
    (log) => log.scheduledDay === scheduledDay && log.scheduledTime === scheduledTime,
  );
  if (namedLog) return namedLog;
  return logs
    .filter(
      (log) => log.scheduledTime === null && log.takenAt <= movedAt && !usedLogs.includes(log),
    )
    .findLast((log) => isNearScheduledTime({ ...log, scheduledDay, scheduledTime }));
}

/**
 * Extends `findSettlingLogs` to doses that were taken under a former time. If the former time
 * still occurs, the new occurrence is a duplicate and is omitted; otherwise the log settles it.
 */
export function settleOccurrences(
  occurrences: readonly DoseOccurrence[],
  logs: readonly DoseLog[],
) {
  const settlingLogs = findSettlingLogs(occurrences, logs);
  const duplicates = new Set<DoseOccurrence>();

  for (const occurrence of occurrences) {
    if (settlingLogs.has(occurrence)) continue;
    for (const formerTime of listFormerTimes(occurrence)) {
      const { day, time } = formerTime;
      const former = occurrences.find((other) => other.day === day && other.time === time);
      const log = former
        ? settlingLogs.get(former)
        : findRemovedTimeLog(formerTime, logs, [...settlingLogs.values()]);
      if (log?.status !== 'taken') continue;
      if (former) duplicates.add(occurrence);
      else settlingLogs.set(occurrence, log);
    }
  }
  return {
    occurrences: occurrences.filter((occurrence) => !duplicates.has(occurrence)),
    settlingLogs,
  };
}
