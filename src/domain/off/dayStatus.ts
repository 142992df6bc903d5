import type { DiaryEvents, OffPeriod } from '../records/events';
import { getEpochDay, type DayKey } from '../time/calendar';
import { formatEventTime } from '../time/eventTime';
import { collectOffDays } from './offTime';

/** What the diary states about one day's off time. */
type DayOffStatus = 'has-off-time' | 'no-off-time' | 'not-stated';

/** An open period counts as off time today, whichever day it started on. */
export function getTodayOffStatus(
  events: DiaryEvents,
  openPeriods: readonly OffPeriod[],
  todayEpochDay: number,
): DayOffStatus {
  if (openPeriods.length > 0 || collectOffDays(events.offPeriods).has(todayEpochDay)) {
    return 'has-off-time';
  }
  const isStated = events.noOffDays.some(
    ({ at, offsetMinutes }) => getEpochDay(at, offsetMinutes) === todayEpochDay,
  );
  return isStated ? 'no-off-time' : 'not-stated';
}

export function formatLastOffEnd(periods: readonly OffPeriod[], today: DayKey): string {
  const lastEndAt = Math.max(...periods.map(({ endAt }) => endAt ?? -Infinity));
  const period = periods.find(({ endAt }) => endAt === lastEndAt);
  if (!period) return 'No off period has ended yet';
  const offsetMinutes = period.endOffsetMinutes ?? period.offsetMinutes;
  return `Last off period ended at ${formatEventTime(lastEndAt, offsetMinutes, today)}`;
}
