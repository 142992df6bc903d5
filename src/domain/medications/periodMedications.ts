import type { DoseLog } from '../records/events';
import type { Medication } from '../records/medication';
import { getEpochDay, toEpochDay, type DayRange } from '../time/calendar';
import { compareMedications } from './status';

/** Selects the logs whose own local day is within `range`. */
export function selectDoseLogs(doseLogs: readonly DoseLog[], range: DayRange): DoseLog[] {
  const firstDay = toEpochDay(range.from);
  const lastDay = toEpochDay(range.to);
  return doseLogs.filter(({ takenAt, offsetMinutes }) => {
    const epochDay = getEpochDay(takenAt, offsetMinutes);
    return epochDay >= firstDay && epochDay <= lastDay;
  });
}

/**
 * Lists the medications that count in the figures for `range`, in order of entry. A deleted
 * medication counts only if it has logs in `range`, and takes its name from the last of them.
 */
export function listPeriodMedications(
  medications: readonly Medication[],
  doseLogs: readonly DoseLog[],
  range: DayRange,
): Medication[] {
  const lastLogById = new Map<string, DoseLog>();
  for (const log of selectDoseLogs(doseLogs, range)) lastLogById.set(log.medicationId, log);

  return medications
    .flatMap((medication) => {
      if (!medication.deleted) return [medication];
      const log = lastLogById.get(medication.id);
      return log
        ? [{ ...medication, name: log.medicationName, strength: log.medicationStrength }]
        : [];
    })
    .sort(compareMedications);
}
