import { getRevisionDay, listEffectiveRevisions } from '../medications/courses';
import type { Medication } from '../records/medication';
import type { ClockTime, DayKey } from '../time/calendar';
import type { SummaryDay } from './days';

interface TypicalHour {
  hour: number;
  /** Off minutes in this hour, summed over the period. */
  totalMinutes: number;
  /** `totalMinutes` per logged day, not rounded. */
  meanMinutes: number;
}

export interface TypicalDay {
  hours: TypicalHour[];
  /** The times in force at the end of the period's last day, ascending and unique. */
  scheduledTimes: ClockTime[];
}

export function listTypicalHours(days: readonly SummaryDay[]): TypicalHour[] {
  const totals = Array<number>(24).fill(0);
  for (const { startMinute, endMinute } of days.flatMap((day) => day.offSpans)) {
    for (let hour = Math.floor(startMinute / 60); hour * 60 < endMinute; hour++) {
      const minutes = Math.min(endMinute, (hour + 1) * 60) - Math.max(startMinute, hour * 60);
      totals[hour] = (totals[hour] ?? 0) + minutes;
    }
  }
  const loggedDayCount = days.filter(({ status }) => status !== 'not-recorded').length;
  return totals.map((totalMinutes, hour) => ({
    hour,
    totalMinutes,
    meanMinutes: loggedDayCount === 0 ? 0 : totalMinutes / loggedDayCount,
  }));
}

export function listScheduledTimes(medications: readonly Medication[], day: DayKey): ClockTime[] {
  const times = medications.flatMap((medication) => {
    const revision = listEffectiveRevisions(medication).findLast(
      (candidate) => getRevisionDay(candidate) <= day,
    );
    if (!revision || revision.kind === 'stopped') return [];
    const isInForce = revision.startDate <= day && day <= (revision.endDate ?? day);
    return isInForce ? revision.scheduledTimes : [];
  });
  return [...new Set(times)].sort();
}
