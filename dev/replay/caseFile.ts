import moment from 'moment-timezone';
import { z } from 'zod';

import { SYMPTOM_TYPES } from '../../src/domain/records/events';

const timeField = z.iso.datetime({ offset: true });
const instantField = timeField.transform((time) => Date.parse(time));
const zoneField = z.string().refine((name) => moment.tz.zone(name), 'Unknown IANA time zone');
const clockFields = { at: timeField, zone: zoneField.optional() };

function createStepSchema<Action extends string, Shape extends z.ZodRawShape>(
  action: Action,
  shape: Shape,
) {
  return z.strictObject({ ...clockFields, do: z.literal(action), ...shape });
}

// Values that a user would type are plain strings here, so that the app's commands validate them.
const stepSchema = z.discriminatedUnion('do', [
  createStepSchema('addMedication', {
    name: z.string(),
    amount: z.string(),
    times: z.array(z.string()),
    startDate: z.string().optional(),
    endDate: z.string().nullish(),
  }),
  createStepSchema('changeMedication', {
    name: z.string(),
    amount: z.string().optional(),
    times: z.array(z.string()).optional(),
  }),
  createStepSchema('stopMedication', { name: z.string() }),
  createStepSchema('logDose', {
    name: z.string(),
    takenAt: instantField.optional(),
    again: z.boolean().optional(),
  }),
  createStepSchema('startOff', {}),
  createStepSchema('endOff', {}),
  createStepSchema('addOff', { startAt: instantField, endAt: instantField }),
  createStepSchema('logSymptom', { type: z.enum(SYMPTOM_TYPES), severity: z.number() }),
]);

const caseSchema = z.object({
  zone: zoneField,
  steps: z.array(stepSchema),
  view: z
    .object({ ...clockFields, from: z.iso.date(), to: z.iso.date() })
    .refine(({ from, to }) => from <= to, '"from" must not be after "to"'),
});

export type ReplayStep = z.output<typeof stepSchema>;
export type ReplayCase = z.output<typeof caseSchema>;

/** Throws an error that names each invalid field. */
export function parseCase(text: string): ReplayCase {
  const parsed = caseSchema.safeParse(JSON.parse(text.trim()));
  if (!parsed.success) throw new Error(`Invalid case\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
