import { z } from 'zod';

import { createOptionalTextInput, parseDraft } from '../../domain/input/draft';
import { formatSymptomName } from '../../domain/labels';
import { SYMPTOM_TYPES, type Symptom, type SymptomType } from '../../domain/records/events';
import { TEXT_LIMITS } from '../../domain/records/limits';
import { createFailure, createSuccess, type Result } from '../../domain/refusal';
import type { Instant } from '../../domain/time/calendar';
import { checkEventTime, getEventZone } from '../../domain/time/eventTime';
import { defineCommand } from './command';
import { createEventFields, EVENT_NOT_FOUND, findStoredEvent, mergeEdit } from './eventRecords';
import { saveNewEvents } from './logReceipt';

interface SymptomDraft {
  type: SymptomType | null;
  severity: number | null;
  otherText?: string;
  note?: string;
  /** Defaults to now. */
  at?: Instant;
}

type SymptomFields = Pick<Symptom, keyof SymptomDraft>;

const symptomDraftSchema = z
  .object({
    type: z.enum(SYMPTOM_TYPES, 'Choose a symptom.'),
    otherText: createOptionalTextInput(TEXT_LIMITS.symptomText),
    severity: z.literal([1, 2, 3, 4, 5], 'Choose a severity from 1 to 5.'),
    note: createOptionalTextInput(TEXT_LIMITS.note),
  })
  .refine(({ type, otherText }) => type !== 'other' || otherText !== null, {
    path: ['otherText'],
    error: 'Type a name for this symptom.',
    when: () => true,
  });

function parseSymptomDraft(
  draft: SymptomDraft,
  now: Instant,
  existing?: Symptom,
): Result<SymptomFields> {
  const { type, severity, otherText = '', note = '', at = now } = draft;
  const parsed = parseDraft(symptomDraftSchema, {
    type,
    severity,
    note,
    otherText: type === 'other' ? otherText : '',
  });
  if (!parsed.ok) return parsed;
  const refusal = checkEventTime(at, now, 'at', existing?.at);
  return refusal ? createFailure(refusal) : createSuccess({ ...parsed.value, at });
}

export const logSymptom = defineCommand(async (context, draft: SymptomDraft) => {
  const parsed = parseSymptomDraft(draft, context.clock.now());
  if (!parsed.ok) return parsed;
  const record = { ...createEventFields(context, parsed.value.at), ...parsed.value };
  const message = `${formatSymptomName(record)} logged, severity ${record.severity}`;
  return saveNewEvents(context, [{ entity: 'symptoms', record }], message);
});

/** `existing` is the copy that the form opened with. */
export const updateSymptom = defineCommand(
  async (context, existing: Symptom, draft: SymptomDraft) => {
    const parsed = parseSymptomDraft(draft, context.clock.now(), existing);
    if (!parsed.ok) return parsed;
    const stored = await findStoredEvent(context, 'symptoms', existing);
    if (!stored) return createFailure(EVENT_NOT_FOUND);

    const edited = mergeEdit(stored, existing, parsed.value);
    const offsetMinutes = getEventZone(stored, context.clock).getOffsetMinutes(edited.at);
    await context.repository.save([{ entity: 'symptoms', record: { ...edited, offsetMinutes } }]);
    return createSuccess(undefined);
  },
);
