import { DAY_MS, toEpochDay, type DayRange, type Instant } from '../time/calendar';
import { getEventInstant, type DiaryEvent, type DiaryEvents } from './events';

/** Binary search for the index of the first event at or after `instant`. */
function findLowerBound(events: readonly DiaryEvent[], instant: Instant): number {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const event = events[middle];
    if (event && getEventInstant(event) < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Narrows each list to the events that can fall within `range` at any UTC offset, plus the nearest
 * event on either side.
 */
export function sliceEvents(events: DiaryEvents, range: DayRange): DiaryEvents {
  const from = (toEpochDay(range.from) - 1) * DAY_MS;
  const until = (toEpochDay(range.to) + 2) * DAY_MS;

  function sliceList<Event extends DiaryEvent>(list: readonly Event[]): Event[] {
    return list.slice(Math.max(0, findLowerBound(list, from) - 1), findLowerBound(list, until) + 1);
  }

  return {
    doseLogs: sliceList(events.doseLogs),
    offPeriods: sliceList(events.offPeriods),
    symptoms: sliceList(events.symptoms),
    noOffDays: sliceList(events.noOffDays),
  };
}
