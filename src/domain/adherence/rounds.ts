import { isExplicitlyStopped } from '../medications/status';
import {
  addDays,
  type ClockTime,
  type DayKey,
  type DayRange,
  type Instant,
} from '../time/calendar';
import { matchDoses, type MatchInput } from './matchDoses';
import type { ScheduledDose } from './scheduledDoses';
import { hasMatchWindowClosed } from './scheduleResolver';

/** The doses of all medications that share one scheduled time on one day. */
export interface Round {
  day: DayKey;
  time: ClockTime;
  at: Instant;
  doses: ScheduledDose[];
  /** The doses still on offer: not settled by a log, and not of a medication since stopped. */
  pendingDoses: ScheduledDose[];
}

/** Returns the days whose rounds can be current or next: yesterday, today and tomorrow. */
export function getRoundsRange(today: DayKey): DayRange {
  return { from: addDays(today, -1), to: addDays(today, 1) };
}

/** Lists the rounds of `input.range`, ascending by time. */
export function listRounds(input: MatchInput): Round[] {
  const roundByKey = new Map<string, Round>();
  for (const dose of matchDoses(input).scheduledDoses) {
    const { day, time, at } = dose;
    const key = `${day} ${time}`;
    const round = roundByKey.get(key) ?? { day, time, at, doses: [], pendingDoses: [] };
    roundByKey.set(key, round);
    round.doses.push(dose);
    if (!dose.settlingLog && !isExplicitlyStopped(dose.medication)) round.pendingDoses.push(dose);
  }
  return [...roundByKey.values()];
}

/** True once a later dose of the same medication has been reached or logged as taken. */
function isSuperseded(dose: ScheduledDose, rounds: readonly Round[], now: Instant): boolean {
  return rounds
    .flatMap((round) => round.doses)
    .filter(({ medication, at }) => medication.id === dose.medication.id && at > dose.at)
    .some(({ at, settlingLog }) => at <= now || settlingLog?.status === 'taken');
}

/**
 * Returns the earliest round with pending doses whose match window has not closed. Superseded
 * doses are omitted, so that two doses of one medication are never offered in succession.
 */
export function findNextRound(rounds: readonly Round[], now: Instant): Round | null {
  for (const round of rounds) {
    if (hasMatchWindowClosed(round.at, now)) continue;
    const pendingDoses = round.pendingDoses.filter(
      (dose) => dose.at > now || !isSuperseded(dose, rounds, now),
    );
    if (pendingDoses.length > 0) return { ...round, pendingDoses };
  }
  return null;
}
