import { useMemo } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { getRoundsRange, listRounds, type Round } from '../../domain/adherence/rounds';
import { listActiveMedications } from '../../domain/medications/status';
import type { DiaryEvents, DoseLog } from '../../domain/records/events';
import type { Medication } from '../../domain/records/medication';
import { getLocalDay, type DayKey, type Instant } from '../../domain/time/calendar';
import { useDiary } from '../../hooks/useDiary';
import { useNow } from '../../hooks/useNow';

export interface DoseSchedule {
  now: Instant;
  today: DayKey;
  /** Most frequently scheduled first, so the usual choice needs no scrolling. */
  activeMedications: Medication[];
  /** The rounds of yesterday, today and tomorrow. */
  rounds: Round[];
  doseLogs: readonly DoseLog[];
}

export function useDoseSchedule(events: DiaryEvents): DoseSchedule {
  const { clock } = usePlatform();
  const medications = useDiary((state) => state.medications);
  const now = useNow();
  return useMemo(() => {
    const today = getLocalDay(now, clock);
    return {
      now,
      today,
      activeMedications: listActiveMedications(medications, now, clock).sort(
        (first, second) => second.scheduledTimes.length - first.scheduledTimes.length,
      ),
      rounds: listRounds({ medications, events, range: getRoundsRange(today), now, zone: clock }),
      doseLogs: events.doseLogs,
    };
  }, [medications, events, now, clock]);
}
