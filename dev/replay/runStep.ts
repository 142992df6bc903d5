import { createEmptyDraft, toMedicationDraft } from '../../src/domain/medications/draft';
import { compareMedications } from '../../src/domain/medications/status';
import type { Medication } from '../../src/domain/records/medication';
import type { Result } from '../../src/domain/refusal';
import { getLocalDay } from '../../src/domain/time/calendar';
import type { CommandContext } from '../../src/services/commands/command';
import { logDoses } from '../../src/services/commands/doseCommands';
import {
  addMedication,
  changeMedication,
  stopMedication,
} from '../../src/services/commands/medicationCommands';
import {
  endOffPeriod,
  saveOffPeriod,
  startOffPeriod,
} from '../../src/services/commands/offCommands';
import { logSymptom } from '../../src/services/commands/symptomCommands';
import type { ReplayStep } from './caseFile';

/** Returns the most recently added medication called `name`. */
function getMedication({ repository }: CommandContext, name: string): Medication {
  const medication = [...repository.store.getState().medications]
    .sort(compareMedications)
    .findLast((candidate) => candidate.name === name.trim());
  if (!medication) throw new Error(`No earlier step added a medication named "${name}"`);
  return medication;
}

function toDoseDrafts(times: readonly string[]) {
  return times.map((time) => ({ time, amount: null }));
}

/** Calls the command that the corresponding screen calls. */
export function runStep(context: CommandContext, step: ReplayStep): Promise<Result<unknown>> {
  switch (step.do) {
    case 'addMedication': {
      const today = getLocalDay(context.clock.now(), context.clock);
      return addMedication(context, {
        ...createEmptyDraft(today),
        name: step.name,
        doseAmount: step.amount,
        doses: toDoseDrafts(step.times),
        startDate: step.startDate ?? today,
        endDate: step.endDate ?? null,
      });
    }
    case 'changeMedication': {
      const medication = getMedication(context, step.name);
      const draft = toMedicationDraft(medication);
      return changeMedication(context, medication.id, {
        ...draft,
        doseAmount: step.amount ?? draft.doseAmount,
        doses: step.times ? toDoseDrafts(step.times) : draft.doses,
      });
    }
    case 'stopMedication':
      return stopMedication(context, getMedication(context, step.name).id);
    case 'logDose':
      return logDoses(context, {
        doses: [{ medicationId: getMedication(context, step.name).id }],
        takenAt: step.takenAt,
        allowDuplicate: step.again,
      });
    case 'startOff':
      return startOffPeriod(context);
    case 'endOff':
      return endOffPeriod(context);
    case 'addOff':
      return saveOffPeriod(context, { startAt: step.startAt, endAt: step.endAt, note: '' });
    case 'logSymptom':
      return logSymptom(context, { type: step.type, severity: step.severity });
  }
}
