import { z } from 'zod';

import {
  amountField,
  clockTimeField,
  dayField,
  instantField,
  nameField,
  offsetField,
  recordFields,
} from './fields';
import { COUNT_LIMITS, TEXT_LIMITS } from './limits';

export const MEDICATION_FORMS = [
  'tablet',
  'capsule',
  'patch',
  'liquid',
  'injection',
  'other',
] as const;

export const medicationFormField = z.enum(MEDICATION_FORMS);
export const strengthField = z.string().max(TEXT_LIMITS.strength).nullable();

const regimenSchema = z.object({
  strength: strengthField,
  /** The amount of a dose taken outside the schedule. */
  doseAmount: amountField,
  /** Ascending and unique. */
  scheduledTimes: z.array(clockTimeField).max(COUNT_LIMITS.scheduledTimes),
  /** The amount for each entry of `scheduledTimes`, by index. */
  scheduledAmounts: z.array(amountField).max(COUNT_LIMITS.scheduledTimes),
});

/** A regimen in force from `effectiveAt` until the next revision. */
const scheduleRevisionSchema = z.object({
  ...regimenSchema.shape,
  kind: z.enum(['entered', 'changed', 'stopped', 'resumed']),
  effectiveAt: instantField,
  offsetMinutes: offsetField,
  startDate: dayField,
  endDate: dayField.nullable(),
});

export const medicationSchema = z
  .object({
    ...recordFields,
    ...regimenSchema.shape,
    name: nameField,
    form: medicationFormField,
    startDate: dayField,
    endDate: dayField.nullable(),
    /** Ascending by `effectiveAt`. The last revision repeats the current regimen. */
    scheduleHistory: z.array(scheduleRevisionSchema).min(1).max(COUNT_LIMITS.scheduleRevisions),
  })
  .refine((medication) => medication.deleted || medication.name !== '', { path: ['name'] });

export type MedicationForm = z.infer<typeof medicationFormField>;
export type Regimen = z.infer<typeof regimenSchema>;
export type ScheduleRevision = z.infer<typeof scheduleRevisionSchema>;
export type Medication = z.infer<typeof medicationSchema>;
