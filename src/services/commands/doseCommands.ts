import { z } from 'zod';

import type { Round } from '../../domain/adherence/rounds';
import { checkRecentDoseTime } from '../../domain/doses/checkDose';
import { updateScheduleLink } from '../../domain/doses/editDose';
import { planDose, planScheduledDose } from '../../domain/doses/planDose';
import { amountInput } from '../../domain/input/amount';
import { createOptionalTextInput, parseDraft } from '../../domain/input/draft';
import type { DoseLog } from '../../domain/records/events';
import { TEXT_LIMITS } from '../../domain/records/limits';
import { createFailure } from '../../domain/refusal';
import { getLocalDay, type ClockTime, type DayKey, type Instant } from '../../domain/time/calendar';
import { getEventZone } from '../../domain/time/eventTime';
import { loadRounds } from '../loadRounds';
import { defineCommand } from './command';
import {
  copyMedicationFields,
  createDoseLog,
  findMedication,
  MEDICATION_NOT_FOUND,
} from './doseRecords';
import { writeDoseLog, writeNewDoseLogs } from './doseWrites';
import { EVENT_NOT_FOUND, findStoredEvent, mergeEdit } from './eventRecords';
import type { SaveResult } from './logReceipt';

interface LogOptions {
  /** Defaults to now, and goes back 24 hours at most. */
  takenAt?: Instant;
  status?: DoseLog['status'];
  allowDuplicate?: boolean;
}

interface DosesRequest extends LogOptions {
  /** `amount` defaults to the one that `planDose` returns. */
  doses: readonly { medicationId: string; amount?: number }[];
}

interface RoundRequest extends LogOptions {
  day: DayKey;
  time: ClockTime;
  /** Restricts the round to these medications. */
  medicationIds?: readonly string[];
}

interface DoseLogDraft {
  /** The copy that the form opened with. Omitted for a new log. */
  existing?: DoseLog;
  medicationId: string;
  takenAt: Instant;
  amount: string;
  status: DoseLog['status'];
  note: string;
  allowDuplicate?: boolean;
}

const doseDraftSchema = z.object({
  amount: amountInput,
  note: createOptionalTextInput(TEXT_LIMITS.note),
});

export const logDoses = defineCommand(async (context, request: DosesRequest) => {
  const { clock } = context;
  const { takenAt = clock.now(), status = 'taken', allowDuplicate } = request;
  const refusal = checkRecentDoseTime(takenAt, clock.now());
  if (refusal) return createFailure(refusal);

  const medicationIds = request.doses.map((dose) => dose.medicationId);
  const rounds = await loadRounds(context, getLocalDay(takenAt, clock), medicationIds);
  const logs: DoseLog[] = [];
  for (const { medicationId, amount } of request.doses) {
    const medication = findMedication(context, medicationId);
    if (!medication) return createFailure(MEDICATION_NOT_FOUND);
    const planned = planDose(medication, rounds, takenAt, clock);
    const dose = { ...planned, amount: amount ?? planned.amount };
    logs.push(createDoseLog(context, dose, { takenAt, status, note: null }));
  }
  return writeNewDoseLogs(context, logs, { allowDuplicate });
});

/** Names the pending doses of `round`, so that `logRound` logs nothing that was not on screen. */
export function createRoundRequest({ day, time, pendingDoses }: Round): RoundRequest {
  return { day, time, medicationIds: pendingDoses.map((dose) => dose.medication.id) };
}

/** Logs the pending doses of one round. With none pending, it succeeds and writes nothing. */
export const logRound = defineCommand(async (context, request: RoundRequest) => {
  const now = context.clock.now();
  const { day, time, medicationIds, takenAt = now, status = 'taken', allowDuplicate } = request;
  const refusal = checkRecentDoseTime(takenAt, now);
  if (refusal) return createFailure(refusal);

  const rounds = await loadRounds(context, day, medicationIds);
  const logs = rounds
    .filter((round) => round.day === day && round.time === time)
    .flatMap((round) => round.pendingDoses)
    .map((dose) => {
      // A dose that is marked as skipped afterwards appears in the diary at its scheduled time.
      const loggedAt = status === 'skipped' ? Math.min(takenAt, dose.at) : takenAt;
      const fields = { takenAt: loggedAt, status, note: null };
      return createDoseLog(context, planScheduledDose(dose, loggedAt), fields);
    });
  return writeNewDoseLogs(context, logs, { allowDuplicate });
});

/** Adds or edits a log on any past day. */
export const saveDoseLog = defineCommand(
  async (context, draft: DoseLogDraft): Promise<SaveResult> => {
    const parsed = parseDraft(doseDraftSchema, draft);
    if (!parsed.ok) return parsed;
    const { amount, note } = parsed.value;
    const { existing, medicationId, takenAt, status, allowDuplicate } = draft;
    const medication = findMedication(context, medicationId);

    if (!existing) {
      if (!medication) return createFailure(MEDICATION_NOT_FOUND);
      const dose = { medication, amount, scheduledDose: null };
      const log = createDoseLog(context, dose, { takenAt, status, note });
      return writeNewDoseLogs(context, [log], { allowDuplicate });
    }

    const stored = await findStoredEvent(context, 'doseLogs', existing);
    if (!stored) return createFailure(EVENT_NOT_FOUND);
    let edited = mergeEdit(stored, existing, { takenAt, amount, status, note });
    if (medicationId !== existing.medicationId) {
      if (!medication) return createFailure(MEDICATION_NOT_FOUND);
      edited = { ...edited, ...copyMedicationFields(medication, edited.takenAt) };
    }
    const offsetMinutes = getEventZone(stored, context.clock).getOffsetMinutes(edited.takenAt);
    const log = updateScheduleLink(stored, { ...edited, offsetMinutes });
    return writeDoseLog(context, log, { stored, allowDuplicate });
  },
);
