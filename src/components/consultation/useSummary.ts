import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePlatform } from '../../contexts/PlatformContext';
import { buildSummary, type Summary } from '../../domain/summary/summary';
import { listSummaryMonths } from '../../domain/summary/summaryMonths';
import { MINUTE_MS, type DayRange } from '../../domain/time/calendar';
import { useDiary } from '../../hooks/useDiary';
import { useEvents, type EventsQuery } from '../../hooks/useEvents';
import { useNow } from '../../hooks/useNow';
import { useSyncState } from '../../hooks/useSyncState';
import { hasIncompleteMonth } from '../../services/completeness';

/** Adherence changes as match windows close, even when no record does. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

type SummaryQuery =
  { status: 'ready'; summary: Summary } | Exclude<EventsQuery, { status: 'ready' }>;

export function useSummary({ from, to }: DayRange): SummaryQuery {
  const { clock } = usePlatform();
  const range = useMemo(() => ({ from, to }), [from, to]);
  const months = useMemo(() => listSummaryMonths(range), [range]);
  const eventsQuery = useEvents(months);
  const diary = useDiary(
    useShallow(({ profile, emergencyCard, medications, doctorQuestions }) => ({
      profile,
      emergencyCard,
      medications,
      doctorQuestions,
    })),
  );
  const isIncomplete = useSyncState((state) => hasIncompleteMonth(state, months));
  const refreshedAt = useNow(REFRESH_INTERVAL_MS);

  return useMemo(() => {
    if (eventsQuery.status !== 'ready') return eventsQuery;
    const { events } = eventsQuery;
    const now = Math.max(refreshedAt, clock.now());
    const summary = buildSummary({ ...diary, events, isIncomplete, range, now, zone: clock });
    return { status: 'ready', summary };
  }, [eventsQuery, diary, isIncomplete, range, refreshedAt, clock]);
}
