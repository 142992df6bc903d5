import type { DoseLog } from '../records/events';
import type { Medication } from '../records/medication';
import { listRecentMonths, toEpochMinute, toMonthKey, type DayKey } from '../time/calendar';
import { formatEventTime } from '../time/eventTime';

/** It gives no date, which could be read as that of the last dose. */
export const NO_RECENT_DOSE_TEXT = 'None logged this month or last month';

/** Returns the latest log that is not skipped, of `medicationId` or of any medication. */
export function findLastTakenDose(
  doseLogs: readonly DoseLog[],
  medicationId?: string,
): DoseLog | undefined {
  let latest: DoseLog | undefined;
  for (const log of doseLogs) {
    if (log.status === 'skipped') continue;
    if (medicationId !== undefined && log.medicationId !== medicationId) continue;
    if (!latest || log.takenAt >= latest.takenAt) latest = log;
  }
  return latest;
}

/** Returns every dose taken in the same minute as the latest one, such as a whole round. */
export function listLastTakenDoses(doseLogs: readonly DoseLog[]): DoseLog[] {
  const latest = findLastTakenDose(doseLogs);
  if (!latest) return [];
  const minute = toEpochMinute(latest.takenAt);
  return doseLogs.filter((log) => log.status === 'taken' && toEpochMinute(log.takenAt) === minute);
}

export function formatLastLogged(log: DoseLog, today: DayKey): string {
  return `Last logged ${formatEventTime(log.takenAt, log.offsetMinutes, today)}`;
}

/** Only the recent months are searched, so a medication that started earlier may have older logs. */
export function formatNoRecentLog({ startDate }: Medication, today: DayKey): string {
  const [previousMonth] = listRecentMonths(today);
  return toMonthKey(startDate) < previousMonth ? NO_RECENT_DOSE_TEXT : 'None logged yet';
}
