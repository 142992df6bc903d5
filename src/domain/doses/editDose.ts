import { MATCH_WINDOW_MINUTES } from '../adherence/matchMinutes';
import type { DoseLog } from '../records/events';
import { MINUTES_PER_DAY, toEpochDay, toEpochMinute, toMinuteOfDay } from '../time/calendar';

export function isNearScheduledTime({
  scheduledDay,
  scheduledTime,
  takenAt,
  offsetMinutes,
}: DoseLog) {
  if (scheduledDay === null || scheduledTime === null) return false;
  const scheduledMinute = toEpochDay(scheduledDay) * MINUTES_PER_DAY + toMinuteOfDay(scheduledTime);
  return Math.abs(toEpochMinute(takenAt) + offsetMinutes - scheduledMinute) <= MATCH_WINDOW_MINUTES;
}

/** Unlinks `edited` from its scheduled dose if it changed medication or moved away from it. */
export function updateScheduleLink(stored: DoseLog, edited: DoseLog): DoseLog {
  const isSameDose =
    edited.medicationId === stored.medicationId &&
    (edited.takenAt === stored.takenAt || isNearScheduledTime(edited));
  return isSameDose ? edited : { ...edited, scheduledDay: null, scheduledTime: null };
}
