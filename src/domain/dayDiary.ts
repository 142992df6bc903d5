import {
  collectOffDays,
  listEffectiveNoOffDays,
  listOffSegments,
  sumOffMinutesByDay,
  type OffSegment,
} from './off/offTime';
import { getEventEpochDay, type DiaryEvent, type DiaryEvents } from './records/events';
import { toEpochDay, type DayKey } from './time/calendar';

interface DayDiary {
  /** Includes open periods, and periods from the day before that add minutes to this one. */
  events: DiaryEvents;
  offSegments: OffSegment[];
  offMinutes: number;
}

export function selectDayDiary(events: DiaryEvents, day: DayKey): DayDiary {
  const epochDay = toEpochDay(day);
  const getDayDistance = (event: DiaryEvent) => epochDay - getEventEpochDay(event);
  const isOnDay = (event: DiaryEvent) => getDayDistance(event) === 0;

  const offSegments = listOffSegments(events.offPeriods).filter(
    (segment) => segment.epochDay === epochDay,
  );
  const offPeriods = events.offPeriods.filter(
    (period) =>
      period.endAt === null ||
      isOnDay(period) ||
      (getDayDistance(period) === 1 && collectOffDays([period]).has(epochDay)),
  );
  return {
    events: {
      offPeriods,
      doseLogs: events.doseLogs.filter(isOnDay),
      symptoms: events.symptoms.filter(isOnDay),
      noOffDays: listEffectiveNoOffDays({
        offPeriods,
        noOffDays: events.noOffDays.filter(isOnDay),
      }),
    },
    offSegments,
    offMinutes: sumOffMinutesByDay(offSegments).get(epochDay) ?? 0,
  };
}
