// An edit applies at once, so around it one dose can occur at both its old and its new time.

import type { DoseLog } from '../records/events';
import { addDays, DAY_MS, type ClockTime, type DayKey } from '../time/calendar';
import { findSettlingLogs } from './assignLogs';
import type { DoseOccurrence } from './scheduledDoses';
import { listTimeMoves } from './timeMoves';

/** Lists the day and time that `occurrence` had under each revision of the 24 hours before it. */
function listFormerTimes(occurrence: DoseOccurrence) {
  const { medication, revisionIndex, day, time, at } = occurrence;
  const history = medication.scheduleHistory;
  const getTimes = (index: number) => history[index]?.scheduledTimes ?? [];
  const formerTimes: { day: DayKey; time: ClockTime }[] = [];

  for (let index = revisionIndex; index > 0; index--) {
    if (at - (history[index]?.effectiveAt ?? 0) > DAY_MS) break;
    const moves = listTimeMoves(getTimes(index - 1), getTimes(revisionIndex));
    const move = moves.find(({ newTime }) => newTime === time);
    if (move) formerTimes.push({ day: addDays(day, move.dayOffset), time: move.oldTime });
  }
  return formerTimes;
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
    for (const { day, time } of listFormerTimes(occurrence)) {
      const former = occurrences.find((other) => other.day === day && other.time === time);
      const log = former
        ? settlingLogs.get(former)
        : logs.findLast((other) => other.scheduledDay === day && other.scheduledTime === time);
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
