import { listLastTakenDoses } from '../doses/lastLogged';
import { formatLoggedDose } from '../labels';
import type { DoseLog } from '../records/events';
import { MINUTES_PER_DAY, toEpochMinute, type DayKey, type Instant } from '../time/calendar';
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
  // The headline gives no date, which a paramedic could read as that of the last dose.
  if (!log) return { headline: 'None logged this month or last month', doseLines: [] };

  const time = formatEventTime(log.takenAt, log.offsetMinutes, today);
  // After travel the clock time is that of the old zone, but the elapsed time is still exact.
  const elapsedMinutes = toEpochMinute(now) - toEpochMinute(log.takenAt);
  const isWithinDay = elapsedMinutes > 0 && elapsedMinutes < MINUTES_PER_DAY;
  return {
    headline: isWithinDay ? `${time} (${formatDuration(elapsedMinutes)} ago)` : time,
    doseLines: lastLogs.map(formatLoggedDose),
  };
}
