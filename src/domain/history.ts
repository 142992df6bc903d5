import { listEffectiveNoOffDays, listOffSegments, sumOffMinutesByDay } from './off/offTime';
import { collectOverlappingIds } from './off/overlap';
import { EMPTY_EVENTS, type DiaryEvents } from './records/events';
import { sliceEvents } from './records/sliceEvents';
import { toDayKey, toEpochDay, type DayKey, type DayRange } from './time/calendar';
import { getEntryEpochDay, listTimelineEntries, type TimelineEntry } from './timeline';

export type HistoryFilter = 'all' | 'offPeriods' | 'doseLogs' | 'symptoms';

export type HistoryRow =
  | { kind: 'day'; key: string; day: DayKey; offMinutes: number }
  | { kind: 'entry'; key: string; entry: TimelineEntry; isOverlapping: boolean };

function filterEvents(events: DiaryEvents, filter: HistoryFilter): DiaryEvents {
  const selected = filter === 'all' ? events : { ...EMPTY_EVENTS, [filter]: events[filter] };
  const includesOffTime = filter === 'all' || filter === 'offPeriods';
  return { ...selected, noOffDays: includesOffTime ? listEffectiveNoOffDays(events) : [] };
}

/** Lists the entries within `range`, latest first, with a heading row before each day. */
export function listHistoryRows(
  events: DiaryEvents,
  range: DayRange,
  filter: HistoryFilter,
): HistoryRow[] {
  const filtered = filterEvents(events, filter);
  const offMinutesByDay = sumOffMinutesByDay(listOffSegments(filtered.offPeriods));
  const overlappingIds = collectOverlappingIds(filtered.offPeriods);
  const firstDay = toEpochDay(range.from);
  const lastDay = toEpochDay(range.to);

  const rows: HistoryRow[] = [];
  let previousDay: number | null = null;
  for (const entry of listTimelineEntries(sliceEvents(filtered, range))) {
    const epochDay = getEntryEpochDay(entry);
    if (epochDay < firstDay || epochDay > lastDay) continue;
    if (epochDay !== previousDay) {
      const day = toDayKey(epochDay);
      rows.push({ kind: 'day', key: day, day, offMinutes: offMinutesByDay.get(epochDay) ?? 0 });
      previousDay = epochDay;
    }
    const { id } = entry.record;
    rows.push({ kind: 'entry', key: id, entry, isOverlapping: overlappingIds.has(id) });
  }
  return rows;
}
