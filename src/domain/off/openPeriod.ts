import { MAX_OFF_PERIOD_MS, type OffPeriod } from '../records/events';
import { HOUR_MS, MINUTE_MS, toEpochMinute, type Instant } from '../time/calendar';

const LONG_PERIOD_MS = 4 * HOUR_MS;
const EARLIER_START_MINUTES = [15, 30, 60];

/** Ending a period needs a question in every stage except `running`. */
type OpenPeriodStage = 'not-started' | 'just-started' | 'running' | 'long' | 'forgotten';

export interface EarlierStart {
  minutesAgo: number;
  startAt: Instant;
  /** False when `startAt` would shorten the period. */
  isAvailable: boolean;
}

/** A period is `not-started` when its start is after `now`, as when the clock was set back. */
export function getOpenPeriodStage({ startAt }: OffPeriod, now: Instant): OpenPeriodStage {
  const elapsedMs = now - startAt;
  if (elapsedMs < 0) return 'not-started';
  if (elapsedMs < MINUTE_MS) return 'just-started';
  if (elapsedMs <= LONG_PERIOD_MS) return 'running';
  return elapsedMs <= MAX_OFF_PERIOD_MS ? 'long' : 'forgotten';
}

export function listEarlierStarts(period: OffPeriod, now: Instant): EarlierStart[] {
  return EARLIER_START_MINUTES.map((minutesAgo) => {
    const startAt = now - minutesAgo * MINUTE_MS;
    const isAvailable = toEpochMinute(startAt) < toEpochMinute(period.startAt);
    return { minutesAgo, startAt, isAvailable };
  });
}
