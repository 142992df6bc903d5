import { DAY_MS, toEpochDay, type DayRange, type Instant } from '../time/calendar';
import { getEventInstant, type DiaryEvent, type DiaryEvents } from './events';
import { findLowerBound } from './findLowerBound';

function countEventsBefore(events: readonly DiaryEvent[], instant: Instant): number {
  return findLowerBound(events, (event) => getEventInstant(event) < instant);
}

/**
 * Narrows each list to the events that can fall within `range` at any UTC offset, plus the nearest
 * event on either side.
 */
export function sliceEvents(events: DiaryEvents, range: DayRange): DiaryEvents {
  const from = (toEpochDay(range.from) - 1) * DAY_MS;
  const until = (toEpochDay(range.to) + 2) * DAY_MS;

  function sliceList<Event extends DiaryEvent>(list: readonly Event[]): Event[] {
    return list.slice(
      Math.max(0, countEventsBefore(list, from) - 1),
      countEventsBefore(list, until) + 1,
    );
  }

  return {
    doseLogs: sliceList(events.doseLogs),
    offPeriods: sliceList(events.offPeriods),
    symptoms: sliceList(events.symptoms),
    noOffDays: sliceList(events.noOffDays),
  };
}
