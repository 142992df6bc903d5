import { z } from 'zod';

import { DAY_MS, getEpochDay } from '../time/calendar';
import {
  amountField,
  clockTimeField,
  dayField,
  idField,
  instantField,
  monthField,
  nameField,
  noteField,
  offsetField,
  recordFields,
} from './fields';
import { TEXT_LIMITS } from './limits';
import { medicationFormField, strengthField } from './medication';

export const SYMPTOM_TYPES = [
  'tremor',
  'stiffness',
  'slowness',
  'dyskinesia',
  'freezing',
  'falls',
  'pain',
  'cramp',
  'dizziness',
  'swallowing',
  'sleep',
  'mood',
  'other',
] as const;

export const MAX_OFF_PERIOD_MS = DAY_MS;

const eventFields = {
  ...recordFields,
  /** The UTC offset at the event's time (for an off period, at its start). */
  offsetMinutes: offsetField,
  /**
   * The event's month when it was created. It is immutable, so a device can locate its copy of
   * an event that an edit on another device moved to a different month.
   */
  originMonth: monthField,
};

export const doseLogSchema = z.object({
  ...eventFields,
  medicationId: idField,
  // Copied from the medication, so that editing or deleting it leaves past logs unchanged.
  medicationName: nameField,
  medicationStrength: strengthField,
  medicationForm: medicationFormField,
  amount: amountField,
  status: z.enum(['taken', 'skipped']),
  takenAt: instantField,
  /** The scheduled time that the user chose. Adherence is derived from `takenAt` instead. */
  scheduledTime: clockTimeField.nullable(),
  /** The day of `scheduledTime`. */
  scheduledDay: dayField.nullable(),
  note: noteField,
});

export const offPeriodSchema = z
  .object({
    ...eventFields,
    startAt: instantField,
    endAt: instantField.nullable(),
    endOffsetMinutes: offsetField.nullable(),
    note: noteField,
  })
  .refine(
    ({ startAt, endAt }) =>
      endAt === null || (endAt > startAt && endAt - startAt <= MAX_OFF_PERIOD_MS),
    { path: ['endAt'] },
  );

export const symptomSchema = z.object({
  ...eventFields,
  type: z.enum(SYMPTOM_TYPES),
  otherText: z.string().max(TEXT_LIMITS.symptomText).nullable(),
  severity: z.int().min(1).max(5),
  at: instantField,
  note: noteField,
});

/** The user's statement that the day containing `at` had no off time. */
export const noOffDaySchema = z.object({ ...eventFields, at: instantField });

export type SymptomType = (typeof SYMPTOM_TYPES)[number];
export type DoseLog = z.infer<typeof doseLogSchema>;
export type OffPeriod = z.infer<typeof offPeriodSchema>;
export type Symptom = z.infer<typeof symptomSchema>;
export type NoOffDay = z.infer<typeof noOffDaySchema>;

/** Events that are not deleted, each list ascending by time. */
export interface DiaryEvents {
  doseLogs: readonly DoseLog[];
  offPeriods: readonly OffPeriod[];
  symptoms: readonly Symptom[];
  noOffDays: readonly NoOffDay[];
}

export type EventEntity = keyof DiaryEvents;
export type DiaryEvent = DiaryEvents[EventEntity][number];

export const EMPTY_EVENTS: DiaryEvents = {
  doseLogs: [],
  offPeriods: [],
  symptoms: [],
  noOffDays: [],
};

/** Returns the instant that determines the event's day and month. */
export function getEventInstant(event: DiaryEvent): number {
  if ('takenAt' in event) return event.takenAt;
  return 'startAt' in event ? event.startAt : event.at;
}

export function getEventEpochDay(event: DiaryEvent): number {
  return getEpochDay(getEventInstant(event), event.offsetMinutes);
}
