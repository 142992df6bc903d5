import { collectOffDays } from '../off/offTime';
import { getEventEpochDay, type DiaryEvents } from '../records/events';
import {
  countDays,
  getElapsedMinutes,
  getEpochDay,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toDayKey,
  toEpochDay,
  type DayKey,
  type DayRange,
  type Instant,
} from '../time/calendar';
import type { OffTimeIndex } from './offAverages';

/** `not-stated` is a logged day with neither an off period nor a "no off time" entry. */
type DayStatus = 'has-off-time' | 'no-off-time' | 'not-stated' | 'not-recorded';

export type DayMarkKind = 'dose' | 'skippedDose' | 'fall' | 'dyskinesia';

export interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

/** All times are minutes after midnight, in the offset of their own event. */
export interface SummaryDay {
  day: DayKey;
  status: DayStatus;
  offMinutes: number;
  offSpans: MinuteSpan[];
  /** Open periods that started on this day, up to the current time or midnight. */
  ongoingSpans: MinuteSpan[];
  markMinutes: Record<DayMarkKind, number[]>;
}

function createDays(events: DiaryEvents, offTime: OffTimeIndex, range: DayRange): SummaryDay[] {
  const offDays = collectOffDays(events.offPeriods, offTime.segments);
  const noOffDays = new Set(events.noOffDays.map(getEventEpochDay));
  const firstDay = toEpochDay(range.from);

  function getStatus(epochDay: number): DayStatus {
    if (offDays.has(epochDay)) return 'has-off-time';
    if (noOffDays.has(epochDay)) return 'no-off-time';
    return offTime.loggedDays.has(epochDay) ? 'not-stated' : 'not-recorded';
  }

  return Array.from({ length: countDays(range) }, (_value, index) => ({
    day: toDayKey(firstDay + index),
    status: getStatus(firstDay + index),
    offMinutes: offTime.minutesByDay.get(firstDay + index) ?? 0,
    offSpans: [],
    ongoingSpans: [],
    markMinutes: { dose: [], skippedDose: [], fall: [], dyskinesia: [] },
  }));
}

/** Returns every day of `range`, in ascending order. */
export function listSummaryDays(
  events: DiaryEvents,
  offTime: OffTimeIndex,
  range: DayRange,
  now: Instant,
): SummaryDay[] {
  const days = createDays(events, offTime, range);
  const firstDay = toEpochDay(range.from);
  const dayByEpochDay = new Map(days.map((day, index) => [firstDay + index, day]));

  function addMark(kind: DayMarkKind, instant: Instant, offsetMinutes: number) {
    const day = dayByEpochDay.get(getEpochDay(instant, offsetMinutes));
    day?.markMinutes[kind].push(getMinuteOfDay(instant, offsetMinutes));
  }

  for (const segment of offTime.segments) {
    dayByEpochDay.get(segment.epochDay)?.offSpans.push(segment);
  }
  for (const period of events.offPeriods.filter(({ endAt }) => endAt === null)) {
    const startMinute = getMinuteOfDay(period.startAt, period.offsetMinutes);
    const elapsedMinutes = Math.max(0, getElapsedMinutes(period.startAt, now));
    const endMinute = Math.min(MINUTES_PER_DAY, startMinute + elapsedMinutes);
    dayByEpochDay.get(getEventEpochDay(period))?.ongoingSpans.push({ startMinute, endMinute });
  }
  for (const { status, takenAt, offsetMinutes } of events.doseLogs) {
    addMark(status === 'taken' ? 'dose' : 'skippedDose', takenAt, offsetMinutes);
  }
  for (const { type, at, offsetMinutes } of events.symptoms) {
    if (type === 'falls') addMark('fall', at, offsetMinutes);
    if (type === 'dyskinesia') addMark('dyskinesia', at, offsetMinutes);
  }
  return days;
}
