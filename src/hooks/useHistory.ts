import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { listHistoryRows, type HistoryFilter } from '../domain/history';
import { joinMonthEvents } from '../domain/records/joinMonthEvents';
import { addDays, listMonths, toMonthKey, type DayKey } from '../domain/time/calendar';
import { useDiary } from './useDiary';
import { useEvents } from './useEvents';
import { useStoredMonths } from './useStoredMonths';

/** Lists the diary backwards from `lastDay`, adding one stored month per `loadEarlier` call. */
export function useHistory(lastDay: DayKey, today: DayKey, filter: HistoryFilter) {
  // A `lastDay` in the next month must not exclude the current one, which may not be stored yet.
  const [firstMonth, setFirstMonth] = useState(toMonthKey(lastDay < today ? lastDay : today));
  const firstDay = `${firstMonth}-01`;
  // The neighbouring days are loaded too, because an off period can overlap one of theirs.
  const months = listMonths({ from: addDays(firstDay, -1), to: addDays(lastDay, 1) });
  const eventsQuery = useEvents(months);
  const monthsQuery = useStoredMonths();

  // The months in memory stay listed while an earlier one loads.
  const loadedMonths = useDiary(useShallow((state) => months.map((month) => state.months[month])));
  const rows = useMemo(
    () => listHistoryRows(joinMonthEvents(loadedMonths), { from: firstDay, to: lastDay }, filter),
    [loadedMonths, firstDay, lastDay, filter],
  );

  if (eventsQuery.status !== 'ready') return { rows, pendingQuery: eventsQuery };
  if (monthsQuery.status !== 'ready') return { rows, pendingQuery: monthsQuery };
  const earlierMonth = monthsQuery.months.findLast((month) => month < firstMonth);
  return {
    rows,
    loadEarlier: earlierMonth === undefined ? undefined : () => setFirstMonth(earlierMonth),
  };
}
