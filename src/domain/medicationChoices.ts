import { formatMedicationName } from './labels';
import { compareMedications, getMedicationStatus } from './medications/status';
import type { DoseLog } from './records/events';
import type { Medication } from './records/medication';
import type { DayKey } from './time/calendar';

/**
 * Lists the medications that a past dose can belong to, stopped ones last. The medication of
 * `existing` comes first, under its logged name, even if it has been deleted.
 */
export function listMedicationChoices(
  medications: readonly Medication[],
  today: DayKey,
  existing?: DoseLog,
) {
  const choices = medications
    .filter(({ id, deleted }) => !deleted && id !== existing?.medicationId)
    .sort(compareMedications)
    .map((medication) => {
      const isStopped = getMedicationStatus(medication, today) === 'stopped';
      const name = formatMedicationName(medication.name, medication.strength);
      return { value: medication.id, label: isStopped ? `${name} (stopped)` : name, isStopped };
    })
    .sort((first, second) => Number(first.isStopped) - Number(second.isStopped));
  if (!existing) return choices;
  const label = formatMedicationName(existing.medicationName, existing.medicationStrength);
  return [{ value: existing.medicationId, label }, ...choices];
}
