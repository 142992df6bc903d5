import { MATCH_WINDOW_MINUTES } from '../adherence/matchMinutes';
import type { Round } from '../adherence/rounds';
import { hasMatchWindowOpened } from '../doses/planDose';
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

/** True if a reminder for the time of `round`, delivered at `deliveredAt`, is that day's. */
export function isDeliveryForRound(round: Round, deliveredAt: Instant): boolean {
  return getDistanceMinutes(round.at, deliveredAt) <= MINUTES_PER_DAY / 2;
}

/** True after 24 hours, or once a dose taken at `now` belongs to the next day's round. */
function hasRoundExpired(round: Round, rounds: readonly Round[], now: Instant): boolean {
  const nextRound = rounds.find(({ time, day }) => time === round.time && day > round.day);
  if (nextRound && hasMatchWindowOpened(nextRound.at, now)) return true;
  return getDistanceMinutes(round.at, now) >= MINUTES_PER_DAY;
}

/** Finds the round of a delivered reminder. A repeating notification carries no date of its own. */
export function resolveReminder(
  { roundTime, deliveredAt }: { roundTime: ClockTime; deliveredAt: Instant },
  rounds: readonly Round[],
  now: Instant,
): ResolvedReminder {
  const round = rounds.find(
    (candidate) => candidate.time === roundTime && isDeliveryForRound(candidate, deliveredAt),
  );
  if (!round || hasRoundExpired(round, rounds, now)) return { state: 'out-of-date' };
  if (round.pendingDoses.length === 0) {
    const isTaken = round.doses.some((dose) => dose.settlingLog?.status === 'taken');
    return { state: isTaken ? 'already-logged' : 'out-of-date' };
  }
  const isCurrent =
    getDistanceMinutes(deliveredAt, now) <= CURRENT_REMINDER_MINUTES &&
    getDistanceMinutes(round.at, now) <= MATCH_WINDOW_MINUTES;
  return { state: isCurrent ? 'current' : 'late', round };
}
