import { listLastTakenDoses, listRecentMonths } from '../doses/lastLogged';
import { formatLoggedDose } from '../labels';
import type { DoseLog } from '../records/events';
import { MINUTES_PER_DAY, toEpochMinute, type DayKey, type Instant } from '../time/calendar';
import { formatEventTime } from '../time/eventTime';
import { formatDay, formatDuration } from '../time/format';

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
  if (!log) {
    const [firstMonth] = listRecentMonths(today);
    return { headline: `No dose logged since ${formatDay(`${firstMonth}-01`)}`, doseLines: [] };
  }

  const time = formatEventTime(log.takenAt, log.offsetMinutes, today);
  // After travel the clock time is that of the old zone, but the elapsed time is still exact.
  const elapsedMinutes = toEpochMinute(now) - toEpochMinute(log.takenAt);
  const isWithinDay = elapsedMinutes > 0 && elapsedMinutes < MINUTES_PER_DAY;
  return {
    headline: isWithinDay ? `${time} (${formatDuration(elapsedMinutes)} ago)` : time,
    doseLines: lastLogs.map(formatLoggedDose),
  };
}
