import { MATCH_WINDOW_MINUTES } from '../adherence/matchMinutes';
import type { Round } from '../adherence/rounds';
import {
  getDistanceMinutes,
  MINUTES_PER_DAY,
  type ClockTime,
  type Instant,
} from '../time/calendar';

/** For this long after delivery, Taken is read as "taken just now". */
const CURRENT_REMINDER_MINUTES = 30;

type ResolvedReminder =
  /** `late`: the time of the dose cannot be inferred from the time of the response. */
  { state: 'current' | 'late'; round: Round } | { state: 'already-logged' | 'out-of-date' };

/** Finds the round of a delivered reminder. A repeating notification carries no date of its own. */
export function resolveReminder(
  { roundTime, deliveredAt }: { roundTime: ClockTime; deliveredAt: Instant },
  rounds: readonly Round[],
  now: Instant,
): ResolvedReminder {
  const round = rounds.find(
    ({ time, at }) =>
      time === roundTime && getDistanceMinutes(at, deliveredAt) <= MINUTES_PER_DAY / 2,
  );
  if (!round || getDistanceMinutes(round.at, now) >= MINUTES_PER_DAY) {
    return { state: 'out-of-date' };
  }
  if (round.pendingDoses.length === 0) {
    const isTaken = round.doses.some((dose) => dose.settlingLog?.status === 'taken');
    return { state: isTaken ? 'already-logged' : 'out-of-date' };
  }
  const isCurrent =
    getDistanceMinutes(deliveredAt, now) <= CURRENT_REMINDER_MINUTES &&
    getDistanceMinutes(round.at, now) <= MATCH_WINDOW_MINUTES;
  return { state: isCurrent ? 'current' : 'late', round };
}
