import { useEffect, useMemo, useReducer, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../contexts/AccountContext';
import type { DiaryEvents } from '../domain/records/events';
import { joinMonthEvents } from '../domain/records/joinMonthEvents';
import type { MonthKey } from '../domain/time/calendar';
import { useDiary } from './useDiary';

export type EventsQuery =
  | { status: 'ready'; events: DiaryEvents }
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void };

/** Subscribes to the events of `months` (ascending), loading those that are not in memory. */
export function useEvents(months: readonly MonthKey[]): EventsQuery {
  const { repository } = useAccount();
  const monthEvents = useDiary(useShallow((state) => months.map((month) => state.months[month])));
  const missingKey = months.filter((_month, index) => !monthEvents[index]).join();
  const [failedKey, setFailedKey] = useState<string | null>(null);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const hasFailed = failedKey === missingKey;

  useEffect(() => {
    if (missingKey === '' || hasFailed) return;
    // The user is waiting for these records, so their render is not left to a transition.
    repository
      .loadMonths(missingKey.split(','))
      .then(requestRender, () => setFailedKey(missingKey));
  }, [repository, missingKey, hasFailed]);

  return useMemo(() => {
    if (missingKey === '') return { status: 'ready', events: joinMonthEvents(monthEvents) };
    return hasFailed
      ? { status: 'failed', retry: () => setFailedKey(null) }
      : { status: 'loading' };
  }, [missingKey, hasFailed, monthEvents]);
}
