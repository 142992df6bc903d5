import { matchDoses, type MatchInput } from '../adherence/matchDoses';
import { listPeriodMedications, selectDoseLogs } from '../medications/periodMedications';
import type { Medication } from '../records/medication';
import { getDistanceMinutes } from '../time/calendar';

export const NARROW_WINDOW_MINUTES = 30;

export interface DoseCounts {
  scheduledCount: number;
  matchedCount: number;
  /** Matches within `NARROW_WINDOW_MINUTES`, inclusive. */
  narrowMatchedCount: number;
  skippedCount: number;
  unscheduledCount: number;
}

export interface Adherence {
  total: DoseCounts;
  /** The medications that have any count, in order of entry. */
  byMedication: { medication: Medication; counts: DoseCounts }[];
}

export const ZERO_DOSE_COUNTS: Readonly<DoseCounts> = {
  scheduledCount: 0,
  matchedCount: 0,
  narrowMatchedCount: 0,
  skippedCount: 0,
  unscheduledCount: 0,
};

export function computeAdherence(input: MatchInput): Adherence {
  const { scheduledDoses, unscheduledLogs } = matchDoses(input);
  const logs = selectDoseLogs(input.events.doseLogs, input.range);
  const total = { ...ZERO_DOSE_COUNTS };
  const countsById = new Map<string, DoseCounts>();

  function incrementCount(medicationId: string, field: keyof DoseCounts) {
    const counts = countsById.get(medicationId) ?? { ...ZERO_DOSE_COUNTS };
    countsById.set(medicationId, counts);
    counts[field]++;
    total[field]++;
  }

  for (const { medication, at, takenLog, isCounted } of scheduledDoses) {
    if (isCounted) incrementCount(medication.id, 'scheduledCount');
    if (!takenLog) continue;
    incrementCount(medication.id, 'matchedCount');
    const distance = getDistanceMinutes(takenLog.takenAt, at);
    if (distance <= NARROW_WINDOW_MINUTES) incrementCount(medication.id, 'narrowMatchedCount');
  }
  for (const log of unscheduledLogs) incrementCount(log.medicationId, 'unscheduledCount');
  for (const log of logs) {
    if (log.status === 'skipped') incrementCount(log.medicationId, 'skippedCount');
  }

  const byMedication = listPeriodMedications(input.medications, logs, input.range).flatMap(
    (medication) => {
      const counts = countsById.get(medication.id);
      return counts ? [{ medication, counts }] : [];
    },
  );
  return { total, byMedication };
}
