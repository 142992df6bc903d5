import { listLastTakenDoses, NO_RECENT_DOSE_TEXT } from '../doses/lastLogged';
import { formatLoggedDose } from '../labels';
import type { DoseLog } from '../records/events';
import { getElapsedMinutes, MINUTES_PER_DAY, type DayKey, type Instant } from '../time/calendar';
import { formatEventTime } from '../time/eventTime';
import { formatDuration } from '../time/format';

interface LastDoseDescription {
  headline: string;
  /** One line for each medication logged at that time. */
  doseLines: string[];
}

/** `doseLogs` must cover `listRecentMonths(today)`. Skipped doses are ignored. */
export function describeLastDose(
  doseLogs: readonly DoseLog[],
  now: Instant,
  today: DayKey,
): LastDoseDescription {
  const lastLogs = listLastTakenDoses(doseLogs);
  const [log] = lastLogs;
  if (!log) return { headline: NO_RECENT_DOSE_TEXT, doseLines: [] };

  const time = formatEventTime(log.takenAt, log.offsetMinutes, today);
  // After travel the clock time is that of the old zone, but the elapsed time is still exact.
  const elapsedMinutes = getElapsedMinutes(log.takenAt, now);
  const isWithinDay = elapsedMinutes > 0 && elapsedMinutes < MINUTES_PER_DAY;
  return {
    headline: isWithinDay ? `${time} (${formatDuration(elapsedMinutes)} ago)` : time,
    doseLines: lastLogs.map(formatLoggedDose),
  };
}
