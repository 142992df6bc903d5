import { parseDraft } from '../../domain/input/draft';
import { medicationDraftSchema, type MedicationDraft } from '../../domain/medications/draft';
import {
  applyEdit,
  applyResume,
  applyStop,
  createRevision,
} from '../../domain/medications/scheduleHistory';
import { getStopDay, isExplicitlyStopped } from '../../domain/medications/status';
import { createTombstone } from '../../domain/records/entities';
import { COUNT_LIMITS } from '../../domain/records/limits';
import type { Medication } from '../../domain/records/medication';
import {
  createFailure,
  createFieldRefusal,
  createSuccess,
  type Refusal,
  type Result,
} from '../../domain/refusal';
import { toZonedInstant, type DayKey, type ZonedInstant } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { createRecordFields, defineCommand, type CommandContext } from './command';
import { findMedication } from './doseRecords';

const MEDICATION_DELETED: Refusal = {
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

/** Refuses an `endDate` after the day of the stop, because no dose was scheduled after it. */
function checkEndDate(medication: Medication, endDate: DayKey | null): Refusal | null {
  const stopDay = getStopDay(medication);
  if (!stopDay || endDate === null || endDate <= stopDay) return null;
  const message = `It was marked as stopped on ${formatDay(stopDay)}. Choose that day or an earlier one.`;
  return createFieldRefusal('invalid', 'endDate', message);
}

async function updateMedication(
  context: CommandContext,
  medicationId: string,
  update: (stored: Medication, now: ZonedInstant) => Medication,
): Promise<Result<Medication>> {
  const { repository, clock } = context;
  const stored = findMedication(context, medicationId);
  if (!stored) return createFailure(MEDICATION_DELETED);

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
    const medication = findMedication(context, medicationId);
    if (!medication) return createFailure(MEDICATION_DELETED);
    const fields = parseDraft(medicationDraftSchema, draft);
    if (!fields.ok) return fields;
    const refusal = checkEndDate(medication, fields.value.endDate);
    if (refusal) return createFailure(refusal);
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
