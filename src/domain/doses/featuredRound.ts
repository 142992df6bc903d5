import { findNextRound, type Round } from '../adherence/rounds';
import { getDistanceMinutes, type Instant } from '../time/calendar';
import { hasMatchWindowOpened } from './planDose';

/** A logged round stays on the card this long, so a late extra tap cannot log the next one. */
const LOGGED_DISPLAY_MINUTES = 2;

/** The round on Home's next-dose card. Only a `current` round can be logged from the card. */
export type FeaturedRound =
  | { kind: 'current' | 'upcoming'; round: Round }
  | { kind: 'logged'; round: Round; nextRound: Round | null };

function isJustLogged(round: Round, now: Instant): boolean {
  if (round.pendingDoses.length > 0) return false;
  return round.doses.some(
    ({ settlingLog: log }) =>
      log?.status === 'taken' && getDistanceMinutes(now, log.takenAt) <= LOGGED_DISPLAY_MINUTES,
  );
}

export function findFeaturedRound(rounds: readonly Round[], now: Instant): FeaturedRound | null {
  const nextRound = findNextRound(rounds, now);
  const loggedRound = rounds.findLast((round) => isJustLogged(round, now));
  if (loggedRound) return { kind: 'logged', round: loggedRound, nextRound };
  if (!nextRound) return null;
  return {
    kind: hasMatchWindowOpened(nextRound.at, now) ? 'current' : 'upcoming',
    round: nextRound,
  };
}
