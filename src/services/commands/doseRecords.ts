import { getRegimenAt, type PlannedDose } from '../../domain/doses/planDose';
import type { DoseLog } from '../../domain/records/events';
import type { Medication } from '../../domain/records/medication';
import { createFieldRefusal } from '../../domain/refusal';
import type { Instant } from '../../domain/time/calendar';
import type { CommandContext } from './command';
import { createEventFields } from './eventRecords';

export const MEDICATION_NOT_FOUND = createFieldRefusal(
  'not-found',
  'medicationId',
  'Choose one of your medications.',
);

export function findMedication({ repository }: CommandContext, id: string): Medication | undefined {
  const { medications } = repository.store.getState();
  return medications.find((medication) => medication.id === id && !medication.deleted);
}

/** Returns the fields that a dose log copies from `medication` as it was at `takenAt`. */
export function copyMedicationFields(medication: Medication, takenAt: Instant) {
  return {
    medicationId: medication.id,
    medicationName: medication.name,
    medicationStrength: getRegimenAt(medication, takenAt).strength,
    medicationForm: medication.form,
  };
}

export function createDoseLog(
  context: CommandContext,
  { medication, amount, scheduledDose }: PlannedDose,
  fields: Pick<DoseLog, 'takenAt' | 'status' | 'note'>,
): DoseLog {
  return {
    ...createEventFields(context, fields.takenAt),
    ...copyMedicationFields(medication, fields.takenAt),
    ...fields,
    amount,
    scheduledDay: scheduledDose?.day ?? null,
    scheduledTime: scheduledDose?.time ?? null,
  };
}
