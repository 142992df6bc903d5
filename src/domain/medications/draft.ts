import { z } from 'zod';

import { amountInput } from '../input/amount';
import { createOptionalTextInput, createRequiredTextInput } from '../input/draft';
import { clockTimeField, dayField } from '../records/fields';
import { COUNT_LIMITS, TEXT_LIMITS } from '../records/limits';
import { medicationFormField, type Medication } from '../records/medication';
import { toMinuteOfDay, type ClockTime, type DayKey } from '../time/calendar';
import { listRegimenDoses } from './regimen';

/** A `null` amount stands for the medication's `doseAmount`. */
const doseDraftSchema = z.object({ time: clockTimeField, amount: amountInput.nullable() });

export function sortByTime<Dose extends { time: ClockTime }>(doses: readonly Dose[]): Dose[] {
  return [...doses].sort((first, second) => toMinuteOfDay(first.time) - toMinuteOfDay(second.time));
}

export const medicationDraftSchema = z
  .object({
    name: createRequiredTextInput(TEXT_LIMITS.name, 'Enter the name of the medication.'),
    strength: createOptionalTextInput(TEXT_LIMITS.strength),
    form: medicationFormField,
    doseAmount: amountInput,
    doses: z
      .array(doseDraftSchema)
      .max(COUNT_LIMITS.scheduledTimes, `Use ${COUNT_LIMITS.scheduledTimes} times a day at most.`)
      .refine(
        (doses) => new Set(doses.map((dose) => dose.time)).size === doses.length,
        'The same time is in the list twice.',
      ),
    startDate: dayField,
    endDate: dayField.nullable(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date.',
  })
  .transform(({ doses, ...fields }) => {
    const sortedDoses = sortByTime(doses);
    return {
      ...fields,
      scheduledTimes: sortedDoses.map((dose) => dose.time),
      scheduledAmounts: sortedDoses.map((dose) => dose.amount ?? fields.doseAmount),
    };
  });

export type DoseDraft = z.input<typeof doseDraftSchema>;
export type MedicationDraft = z.input<typeof medicationDraftSchema>;
/** The fields of a medication that the user edits. */
export type MedicationFields = z.output<typeof medicationDraftSchema>;

export function createEmptyDraft(today: DayKey): MedicationDraft {
  return {
    name: '',
    strength: '',
    form: 'tablet',
    doseAmount: '1',
    doses: [],
    startDate: today,
    endDate: null,
  };
}

export function toMedicationDraft(medication: Medication): MedicationDraft {
  const { name, strength, form, doseAmount, startDate, endDate } = medication;
  const hasOwnAmounts = medication.scheduledAmounts.some((amount) => amount !== doseAmount);
  return {
    name,
    strength: strength ?? '',
    form,
    doseAmount: String(doseAmount),
    doses: listRegimenDoses(medication).map(({ time, amount }) => ({
      time,
      amount: hasOwnAmounts ? String(amount) : null,
    })),
    startDate,
    endDate,
  };
}
