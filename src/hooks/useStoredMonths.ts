import { useEffect, useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { MonthKey } from '../domain/time/calendar';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useSyncState } from './useSyncState';

type StoredMonthsQuery =
  | { status: 'ready'; months: MonthKey[] }
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void };

/** Lists the months on this device, again whenever a form or a pull may have added one. */
export function useStoredMonths(): StoredMonthsQuery {
  const { repository } = useAccount();
  const isFocused = useIsScreenFocused();
  const syncPosition = useSyncState(
    (state) => isFocused && (state.restore?.completeFromMonth ?? state.lastSyncedAt),
  );
  const [query, setQuery] = useState<StoredMonthsQuery>({ status: 'loading' });

  useEffect(() => {
    function loadMonthList() {
      repository.listStoredMonths().then(
        (months) => setQuery({ status: 'ready', months }),
        () => setQuery({ status: 'failed', retry: loadMonthList }),
      );
    }
    if (isFocused) loadMonthList();
  }, [repository, isFocused, syncPosition]);

  return query;
}
