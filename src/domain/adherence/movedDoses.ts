// An edit applies at once, so around it one dose can occur at both its old and its new time.

import type { DoseLog } from '../records/events';
import {
  addDays,
  DAY_MS,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type ClockTime,
  type DayKey,
} from '../time/calendar';
import { findSettlingLogs } from './assignLogs';
import { matchMinutes } from './matchMinutes';
import type { DoseOccurrence } from './scheduledDoses';

/** Two times this close across midnight, such as 23:00 and 00:30, are on adjacent days. */
const MIDNIGHT_MOVE_MINUTES = 6 * 60;

/**
 * Returns the member of `oldTimes` that `time` replaces. If as many times were added as removed,
 * they pair in order. Otherwise only times within the match window pair.
 */
function findReplacedTime(
  time: ClockTime,
  oldTimes: readonly ClockTime[],
  newTimes: readonly ClockTime[],
): ClockTime | undefined {
  const removedTimes = oldTimes.filter((oldTime) => !newTimes.includes(oldTime));
  const addedTimes = newTimes.filter((newTime) => !oldTimes.includes(newTime));
  const addedIndex = addedTimes.indexOf(time);
  if (removedTimes.length === addedTimes.length) return removedTimes[addedIndex];

  const pairs = matchMinutes(removedTimes.map(toMinuteOfDay), addedTimes.map(toMinuteOfDay));
  return removedTimes.find((_time, removedIndex) => pairs.get(removedIndex) === addedIndex);
}

function getReplacedDay({ day, time }: DoseOccurrence, replacedTime: ClockTime): DayKey {
  const shiftMinutes = toMinuteOfDay(time) - toMinuteOfDay(replacedTime);
  const crossesMidnight = MINUTES_PER_DAY - Math.abs(shiftMinutes) <= MIDNIGHT_MOVE_MINUTES;
  return crossesMidnight ? addDays(day, Math.sign(shiftMinutes)) : day;
}

/** Lists the day and time that `occurrence` had under each revision of the 24 hours before it. */
function listFormerTimes(occurrence: DoseOccurrence) {
  const { medication, revisionIndex, time, at } = occurrence;
  const history = medication.scheduleHistory;
  const getTimes = (index: number) => history[index]?.scheduledTimes ?? [];
  const formerTimes: { day: DayKey; time: ClockTime }[] = [];

  for (let index = revisionIndex; index > 0; index--) {
    if (at - (history[index]?.effectiveAt ?? 0) > DAY_MS) break;
    const replacedTime = findReplacedTime(time, getTimes(index - 1), getTimes(revisionIndex));
    if (replacedTime === undefined) continue;
    formerTimes.push({ day: getReplacedDay(occurrence, replacedTime), time: replacedTime });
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
