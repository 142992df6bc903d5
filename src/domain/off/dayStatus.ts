import { getEventEpochDay, type DiaryEvents, type OffPeriod } from '../records/events';
import { toEpochDay, type DayKey } from '../time/calendar';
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
  const isStated = events.noOffDays.some((entry) => getEventEpochDay(entry) === todayEpochDay);
  return isStated ? 'no-off-time' : 'not-stated';
}

/** Describes today's off time while no period is open. */
export function describeIdleOffStatus(events: DiaryEvents, today: DayKey): string {
  const status = getTodayOffStatus(events, [], toEpochDay(today));
  if (status === 'no-off-time') return 'You logged no off time today';

  const lastEndAt = Math.max(...events.offPeriods.map(({ endAt }) => endAt ?? -Infinity));
  const period = events.offPeriods.find(({ endAt }) => endAt === lastEndAt);
  if (status === 'not-stated' || !period) return 'No off period logged today';
  const offsetMinutes = period.endOffsetMinutes ?? period.offsetMinutes;
  return `Last off period ended at ${formatEventTime(lastEndAt, offsetMinutes, today)}`;
}
