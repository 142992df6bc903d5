import type { DoseLog } from '../records/events';
import type { Medication } from '../records/medication';
import { MINUTES_PER_DAY, toEpochMinute } from '../time/calendar';
import type { OffEpisode } from './offEpisodes';

export const MIN_TIMING_OBSERVATIONS = 5;

/** An older dose indicates a gap in the diary rather than the duration of its effect. */
const MAX_MINUTES_SINCE_DOSE = MINUTES_PER_DAY;

export interface TimingMedian {
  observationCount: number;
  /** Rounded half up; `null` below `MIN_TIMING_OBSERVATIONS`. */
  minutes: number | null;
}

export interface DoseTiming {
  doseToOffStart: TimingMedian;
  doseToOffEnd: TimingMedian;
}

function computeMedian(observations: readonly number[]): TimingMedian {
  const observationCount = observations.length;
  if (observationCount < MIN_TIMING_OBSERVATIONS) return { observationCount, minutes: null };
  const sorted = [...observations].sort((first, second) => first - second);
  const lower = sorted[Math.floor((observationCount - 1) / 2)] ?? 0;
  const upper = sorted[Math.floor(observationCount / 2)] ?? 0;
  return { observationCount, minutes: Math.round((lower + upper) / 2) };
}

/**
 * `episodes` and `doseLogs` must be ascending by time. A dose in the same minute as an episode's
 * start counts as taken while off, because it is the response to that episode.
 */
export function computeDoseTiming(
  episodes: readonly OffEpisode[],
  doseLogs: readonly DoseLog[],
  medications: readonly Medication[],
): DoseTiming {
  const medicationIds = new Set(medications.map(({ id }) => id));
  const doseMinutes = doseLogs
    .filter((log) => log.status === 'taken' && medicationIds.has(log.medicationId))
    .map((log) => toEpochMinute(log.takenAt));

  const minutesToStart: number[] = [];
  const minutesToEnd: number[] = [];
  let doseIndex = 0;
  for (const { startMinute, endMinute } of episodes) {
    while ((doseMinutes[doseIndex] ?? Infinity) < startMinute) doseIndex++;
    const minutesSinceDose = startMinute - (doseMinutes[doseIndex - 1] ?? -Infinity);
    const nextDoseMinute = doseMinutes[doseIndex] ?? Infinity;
    if (minutesSinceDose <= MAX_MINUTES_SINCE_DOSE) minutesToStart.push(minutesSinceDose);
    if (endMinute !== Infinity && nextDoseMinute < endMinute) {
      minutesToEnd.push(endMinute - nextDoseMinute);
    }
  }
  return {
    doseToOffStart: computeMedian(minutesToStart),
    doseToOffEnd: computeMedian(minutesToEnd),
  };
}
