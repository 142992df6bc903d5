import { findLastTakenDose } from '../../domain/doses/lastLogged';
import { getMonthKey, listRecentMonths } from '../../domain/time/calendar';
import { useSyncState } from '../../hooks/useSyncState';
import { hasIncompleteMonth } from '../../services/completeness';
import type { DoseSchedule } from './useDoseSchedule';

/**
 * Returns the last taken log of `medicationId`, or of any medication. `log` is withheld while a
 * later month is incomplete, because the real last dose may be missing from the device.
 */
export function useLastTakenDose({ doseLogs, today }: DoseSchedule, medicationId?: string) {
  const log = findLastTakenDose(doseLogs, medicationId);
  const laterMonths = listRecentMonths(today).filter(
    (month) => !log || month > getMonthKey(log.takenAt, log.offsetMinutes),
  );
  const isRestoring = useSyncState(
    (state) => laterMonths.length > 0 && hasIncompleteMonth(state, laterMonths),
  );
  return { log: isRestoring ? undefined : log, isRestoring };
}
