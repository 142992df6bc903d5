import { MINUTES_PER_DAY, toClockTime, toMinuteOfDay, type ClockTime } from '../time/calendar';
import { matchMinutes } from './matchMinutes';

/** Two times this close across midnight, such as 23:00 and 00:30, are on adjacent days. */
const MIDNIGHT_MOVE_MINUTES = 6 * 60;

/** A scheduled time that an edit replaced with another. */
interface TimeMove {
  oldTime: ClockTime;
  newTime: ClockTime;
  /** The day of `oldTime` relative to that of `newTime`: -1, 0 or 1. */
  dayOffset: number;
  distanceMinutes: number;
}

function createMove(oldMinuteOfDay: number, newMinuteOfDay: number): TimeMove {
  const shiftMinutes = newMinuteOfDay - oldMinuteOfDay;
  const crossesMidnight = MINUTES_PER_DAY - Math.abs(shiftMinutes) <= MIDNIGHT_MOVE_MINUTES;
  const dayOffset = crossesMidnight ? Math.sign(shiftMinutes) : 0;
  return {
    oldTime: toClockTime(oldMinuteOfDay),
    newTime: toClockTime(newMinuteOfDay),
    dayOffset,
    distanceMinutes: Math.abs(shiftMinutes - dayOffset * MINUTES_PER_DAY),
  };
}

/** Lists `times` as ascending minutes, counting those before `dayStart` as the next day's. */
function listMinutesFrom(dayStart: ClockTime, times: readonly ClockTime[]): number[] {
  return times
    .map((time) => toMinuteOfDay(time) + (time < dayStart ? MINUTES_PER_DAY : 0))
    .sort((first, second) => first - second);
}

/** Lists of equal length pair in order. Otherwise only minutes within the match window pair. */
function pairMinutes(oldMinutes: readonly number[], newMinutes: readonly number[]): TimeMove[] {
  const newIndexByOldIndex =
    oldMinutes.length === newMinutes.length
      ? new Map(oldMinutes.map((_minute, index) => [index, index]))
      : matchMinutes(oldMinutes, newMinutes);
  return oldMinutes.flatMap((oldMinute, oldIndex) => {
    const newMinute = newMinutes[newIndexByOldIndex.get(oldIndex) ?? -1];
    if (newMinute === undefined) return [];
    return createMove(oldMinute % MINUTES_PER_DAY, newMinute % MINUTES_PER_DAY);
  });
}

function sumDistances(moves: readonly TimeMove[]): number {
  return moves.reduce((sum, move) => sum + move.distanceMinutes, 0);
}

/**
 * Pairs the removed times with the added ones. A move across midnight changes their order, so each
 * time is tried as the start of the day: most pairs first, then least total distance.
 */
export function listTimeMoves(
  oldTimes: readonly ClockTime[],
  newTimes: readonly ClockTime[],
): TimeMove[] {
  const removedTimes = oldTimes.filter((time) => !newTimes.includes(time));
  const addedTimes = newTimes.filter((time) => !oldTimes.includes(time));
  const [bestMoves = []] = [...removedTimes, ...addedTimes]
    .sort()
    .map((dayStart) =>
      pairMinutes(listMinutesFrom(dayStart, removedTimes), listMinutesFrom(dayStart, addedTimes)),
    )
    .sort(
      (first, second) => second.length - first.length || sumDistances(first) - sumDistances(second),
    );
  return bestMoves;
}
