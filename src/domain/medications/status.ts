import type { Medication } from '../records/medication';
import { getLocalDay, type DayKey, type Instant, type TimeZone } from '../time/calendar';
import { getRevisionDay } from './courses';

export type MedicationStatus = 'upcoming' | 'active' | 'stopped';

/** True after Stop or Delete, which take effect at once, whereas an end date includes its day. */
export function isExplicitlyStopped({ deleted, scheduleHistory }: Medication): boolean {
  return deleted || scheduleHistory.at(-1)?.kind === 'stopped';
}

/** Returns the day on which Stop was used, or `null` if the medication is not stopped that way. */
export function getStopDay({ scheduleHistory }: Medication): DayKey | null {
  const revision = scheduleHistory.at(-1);
  return revision?.kind === 'stopped' ? getRevisionDay(revision) : null;
}

export function getMedicationStatus(medication: Medication, today: DayKey): MedicationStatus {
  const hasEnded = medication.endDate !== null && medication.endDate < today;
  if (hasEnded || isExplicitlyStopped(medication)) return 'stopped';
  return medication.startDate > today ? 'upcoming' : 'active';
}

export function getEntryInstant({ scheduleHistory }: Medication): Instant {
  return scheduleHistory[0]?.effectiveAt ?? 0;
}

/** Orders medications by the time of entry, which is the same on every device. */
export function compareMedications(first: Medication, second: Medication): number {
  return getEntryInstant(first) - getEntryInstant(second) || (first.id < second.id ? -1 : 1);
}

/** Lists the medications in use at `now`, in order of entry. */
export function listActiveMedications(
  medications: readonly Medication[],
  now: Instant,
  zone: TimeZone,
): Medication[] {
  const today = getLocalDay(now, zone);
  return medications
    .filter((medication) => getMedicationStatus(medication, today) === 'active')
    .sort(compareMedications);
}
