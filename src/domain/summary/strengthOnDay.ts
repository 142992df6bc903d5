import { getRevisionDay } from '../medications/courses';
import type { Medication } from '../records/medication';
import type { DayKey } from '../time/calendar';

/** Returns the last strength in use by the end of `day`, or the first one if `day` is before entry. */
export function getStrengthOnDay(medication: Medication, day: DayKey): string | null {
  // Deletion clears every revision's strength. `listPeriodMedications` supplies the logged one.
  if (medication.deleted) return medication.strength;
  const revision = medication.scheduleHistory.findLast(
    (candidate, index) =>
      index === 0 || (candidate.kind !== 'stopped' && getRevisionDay(candidate) <= day),
  );
  return revision?.strength ?? null;
}
