import { parseDraft } from '../../domain/input/draft';
import { medicationDraftSchema, type MedicationDraft } from '../../domain/medications/draft';
import {
  applyEdit,
  applyResume,
  applyStop,
  createRevision,
} from '../../domain/medications/scheduleHistory';
import { isExplicitlyStopped } from '../../domain/medications/status';
import { createTombstone } from '../../domain/records/entities';
import { COUNT_LIMITS } from '../../domain/records/limits';
import type { Medication } from '../../domain/records/medication';
import { createFailure, createSuccess, type Refusal, type Result } from '../../domain/refusal';
import { toZonedInstant, type ZonedInstant } from '../../domain/time/calendar';
import { createRecordFields, defineCommand, type CommandContext } from './command';

const MEDICATION_NOT_FOUND: Refusal = {
  code: 'not-found',
  message: 'This medication has been deleted, so it cannot be changed.',
};

const REVISION_LIMIT_REACHED: Refusal = {
  code: 'limit-reached',
  message: 'This medication has too many changes. Stop it, then add it again as a new one.',
};

/** The last revision is reserved for a stop, so that Stop and Delete always succeed. */
function exceedsRevisionLimit(medication: Medication): boolean {
  const reservedCount = isExplicitlyStopped(medication) ? 0 : 1;
  return medication.scheduleHistory.length + reservedCount > COUNT_LIMITS.scheduleRevisions;
}

async function updateMedication(
  { repository, clock }: CommandContext,
  medicationId: string,
  update: (stored: Medication, now: ZonedInstant) => Medication,
): Promise<Result<Medication>> {
  const stored = repository.store.getState().medications.find(({ id }) => id === medicationId);
  if (!stored || stored.deleted) return createFailure(MEDICATION_NOT_FOUND);

  const record = update(stored, toZonedInstant(clock.now(), clock));
  if (exceedsRevisionLimit(record)) return createFailure(REVISION_LIMIT_REACHED);
  await repository.save([{ entity: 'medications', record }]);
  return createSuccess(record);
}

export const addMedication = defineCommand(async (context, draft: MedicationDraft) => {
  const fields = parseDraft(medicationDraftSchema, draft);
  if (!fields.ok) return fields;

  const now = toZonedInstant(context.clock.now(), context.clock);
  const record: Medication = {
    ...createRecordFields(context),
    ...fields.value,
    scheduleHistory: [createRevision(fields.value, 'entered', now)],
  };
  await context.repository.save([{ entity: 'medications', record }]);
  return createSuccess(record);
});

export const changeMedication = defineCommand(
  async (context, medicationId: string, draft: MedicationDraft) => {
    const fields = parseDraft(medicationDraftSchema, draft);
    if (!fields.ok) return fields;
    return updateMedication(context, medicationId, (stored, now) =>
      applyEdit(stored, fields.value, now),
    );
  },
);

export const stopMedication = defineCommand((context, medicationId: string) =>
  updateMedication(context, medicationId, applyStop),
);

export const resumeMedication = defineCommand((context, medicationId: string) =>
  updateMedication(context, medicationId, applyResume),
);

/** Stops the medication and clears its name. Its dose logs and past schedule remain. */
export const deleteMedication = defineCommand((context, medicationId: string) =>
  updateMedication(
    context,
    medicationId,
    (stored, now) =>
      createTombstone({ entity: 'medications', record: applyStop(stored, now) }).record,
  ),
);
