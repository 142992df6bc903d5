import { MATCH_WINDOW_MINUTES } from '../adherence/matchMinutes';
import { findNextRound, type Round } from '../adherence/rounds';
import type { ScheduledDose } from '../adherence/scheduledDoses';
import { hasMatchWindowClosed } from '../adherence/scheduleResolver';
import { listRegimenDoses } from '../medications/regimen';
import { getEntryInstant } from '../medications/status';
import type { Medication, Regimen } from '../records/medication';
import {
  getElapsedMinutes,
  getLocalTime,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toEpochMinute,
  toMinuteOfDay,
  type ClockTime,
  type DayKey,
  type Instant,
  type TimeZone,
} from '../time/calendar';

/** What one tap logs for a medication. */
export interface PlannedDose {
  medication: Medication;
  amount: number;
  /** The scheduled dose that the log settles; `null` outside the schedule. */
  scheduledDose: ScheduledDose | null;
}

export function hasMatchWindowOpened(scheduledAt: Instant, now: Instant): boolean {
  return getElapsedMinutes(now, scheduledAt) <= MATCH_WINDOW_MINUTES;
}

/** Returns the round that doses taken at `takenAt` belong to, or `null` between rounds. */
export function findCurrentRound(rounds: readonly Round[], takenAt: Instant): Round | null {
  // Later rounds are excluded, or their logs would supersede the doses of a back-dated round.
  const openedRounds = rounds.filter((round) => hasMatchWindowOpened(round.at, takenAt));
  return findNextRound(openedRounds, takenAt);
}

function getClockDistance(first: ClockTime, second: ClockTime): number {
  const minutes = Math.abs(toMinuteOfDay(first) - toMinuteOfDay(second));
  return Math.min(minutes, MINUTES_PER_DAY - minutes);
}

/** Returns the regimen in force at `instant`. The first one also covers the time before entry. */
export function getRegimenAt(medication: Medication, instant: Instant): Regimen {
  const revision = medication.scheduleHistory.findLast(
    ({ effectiveAt }, index) => index === 0 || toEpochMinute(effectiveAt) <= toEpochMinute(instant),
  );
  return revision ?? medication;
}

/** Returns the amount scheduled nearest to `time` within the match window, else `doseAmount`. */
export function getDefaultAmount(
  medication: Medication,
  takenAt: Instant,
  time: ClockTime,
): number {
  const regimen = getRegimenAt(medication, takenAt);
  const [nearest] = listRegimenDoses(regimen)
    .map((dose) => ({ amount: dose.amount, distance: getClockDistance(dose.time, time) }))
    .filter(({ distance }) => distance <= MATCH_WINDOW_MINUTES)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.amount ?? regimen.doseAmount;
}

export function planScheduledDose(scheduledDose: ScheduledDose, takenAt: Instant): PlannedDose {
  const { medication, time } = scheduledDose;
  return { medication, amount: getDefaultAmount(medication, takenAt, time), scheduledDose };
}

/** A time before entry has no round until a log that names no scheduled dose matches it. */
function isNearerToTimeBeforeEntry(
  { medication, time, at }: ScheduledDose,
  takenAt: Instant,
): boolean {
  const enteredAt = getEntryInstant(medication);
  if (hasMatchWindowClosed(enteredAt, takenAt)) return false;
  return medication.scheduledTimes.some((otherTime) => {
    const gapMinutes =
      (toMinuteOfDay(time) - toMinuteOfDay(otherTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const earlierAt = at - gapMinutes * MINUTE_MS;
    return earlierAt < enteredAt && takenAt - earlierAt < at - takenAt;
  });
}

/** Plans a dose of `medication` alone: its pending scheduled dose if one is near, else an extra. */
export function planDose(
  medication: Medication,
  rounds: readonly Round[],
  takenAt: Instant,
  zone: TimeZone,
): PlannedDose {
  const medicationRounds = rounds.map((round) => ({
    ...round,
    pendingDoses: round.pendingDoses.filter((dose) => dose.medication.id === medication.id),
  }));
  const scheduledDose = findCurrentRound(medicationRounds, takenAt)?.pendingDoses[0];
  if (scheduledDose && !isNearerToTimeBeforeEntry(scheduledDose, takenAt)) {
    return planScheduledDose(scheduledDose, takenAt);
  }

  const time = getLocalTime(takenAt, zone);
  return { medication, amount: getDefaultAmount(medication, takenAt, time), scheduledDose: null };
}

export function listDayDoses(
  rounds: readonly Round[],
  medicationId: string,
  day: DayKey,
): ScheduledDose[] {
  return rounds
    .flatMap((round) => round.doses)
    .filter((dose) => dose.day === day && dose.medication.id === medicationId);
}

/** Lists the unlogged doses that can be marked as skipped: the planned one, then today's earlier ones. */
export function listSkippableDoses(
  { medication, scheduledDose }: PlannedDose,
  rounds: readonly Round[],
  now: Instant,
  today: DayKey,
): ScheduledDose[] {
  const earlierDoses = listDayDoses(rounds, medication.id, today)
    .filter((dose) => !dose.settlingLog && dose.at <= now && dose !== scheduledDose)
    .reverse();
  return scheduledDose ? [scheduledDose, ...earlierDoses] : earlierDoses;
}
