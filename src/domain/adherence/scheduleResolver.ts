import { getEventInstant, type DiaryEvent, type DiaryEvents } from '../records/events';
import {
  DAY_MS,
  getElapsedMinutes,
  MINUTE_MS,
  MINUTES_PER_DAY,
  resolveLocalTime,
  toEpochMinute,
  type Instant,
  type TimeZone,
} from '../time/calendar';
import { MATCH_WINDOW_MINUTES } from './matchMinutes';

/** Converts a scheduled wall-clock time to an instant. */
export type ScheduleResolver = (epochDay: number, minuteOfDay: number) => Instant;

/** The offset in force from a wall-clock minute on; `null` stands for the device's time zone. */
interface OffsetSpan {
  fromLocalMinute: number;
  foreignOffset: number | null;
}

export function hasMatchWindowClosed(scheduledAt: Instant, now: Instant): boolean {
  return getElapsedMinutes(scheduledAt, now) > MATCH_WINDOW_MINUTES;
}

/** Queries `zone`, which allocates a Date, once per day except on the day of a transition. */
function createCachedZone(zone: TimeZone): TimeZone {
  const offsetByUtcDay = new Map<number, number>();
  function getOffsetAtDayStart(utcDay: number): number {
    let offset = offsetByUtcDay.get(utcDay);
    if (offset === undefined) {
      offset = zone.getOffsetMinutes(utcDay * DAY_MS);
      offsetByUtcDay.set(utcDay, offset);
    }
    return offset;
  }
  return {
    getOffsetMinutes(instant) {
      const utcDay = Math.floor(instant / DAY_MS);
      const offset = getOffsetAtDayStart(utcDay);
      return offset === getOffsetAtDayStart(utcDay + 1) ? offset : zone.getOffsetMinutes(instant);
    },
  };
}

/** Assigns each wall-clock minute the offset of its nearest event. Empty without travel. */
function listOffsetSpans(events: DiaryEvents, zone: TimeZone): OffsetSpan[] {
  const eventLists = [events.doseLogs, events.offPeriods, events.symptoms, events.noOffDays];
  const isForeign = (event: DiaryEvent) =>
    event.offsetMinutes !== zone.getOffsetMinutes(getEventInstant(event));
  if (!eventLists.some((eventList) => eventList.some(isForeign))) return [];

  const samples = eventLists
    .flat()
    .map((event) => ({
      localMinute: toEpochMinute(getEventInstant(event)) + event.offsetMinutes,
      foreignOffset: isForeign(event) ? event.offsetMinutes : null,
    }))
    .sort((first, second) => first.localMinute - second.localMinute);

  return samples.flatMap(({ localMinute, foreignOffset }, index) => {
    const previous = samples[index - 1];
    if (previous?.foreignOffset === foreignOffset) return [];
    const fromLocalMinute = previous ? (previous.localMinute + localMinute) / 2 : -Infinity;
    return [{ fromLocalMinute, foreignOffset }];
  });
}

/**
 * A past scheduled time uses the offset of the nearest event, so that travel does not move it.
 * A time that is upcoming, or can still be matched by a new log, uses the device's time zone.
 */
export function createScheduleResolver(
  events: DiaryEvents,
  now: Instant,
  deviceZone: TimeZone,
): ScheduleResolver {
  const zone = createCachedZone(deviceZone);
  const spans = listOffsetSpans(events, zone);

  return (epochDay, minuteOfDay) => {
    const deviceInstant = resolveLocalTime(epochDay, minuteOfDay, zone);
    const localMinute = epochDay * MINUTES_PER_DAY + minuteOfDay;
    const span = spans.findLast(({ fromLocalMinute }) => fromLocalMinute < localMinute);
    if (!span || span.foreignOffset === null) return deviceInstant;

    const foreignInstant = (localMinute - span.foreignOffset) * MINUTE_MS;
    const isPastInBothZones = hasMatchWindowClosed(Math.max(deviceInstant, foreignInstant), now);
    return isPastInBothZones ? foreignInstant : deviceInstant;
  };
}
