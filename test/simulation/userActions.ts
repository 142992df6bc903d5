// What a user can do, through the commands that the screens call. `choice` is a random integer
// that selects the record and the values.

import type { EventEntity } from '../../src/domain/records/events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/calendar';
import { listTimelineEntries } from '../../src/domain/timeline';
import type { CommandContext } from '../../src/services/commands/command';
import {
  addContact,
  deleteContact,
  saveMessage,
} from '../../src/services/commands/contactCommands';
import { logDoses } from '../../src/services/commands/doseCommands';
import { updateEmergencyCard } from '../../src/services/commands/emergencyCardCommands';
import { deleteEvents } from '../../src/services/commands/eventCommands';
import {
  addMedication,
  changeMedication,
  deleteMedication,
} from '../../src/services/commands/medicationCommands';
import { logNoOffDay } from '../../src/services/commands/noOffDayCommands';
import {
  endOffPeriod,
  saveOffPeriod,
  startOffPeriod,
} from '../../src/services/commands/offCommands';
import { updateProfile } from '../../src/services/commands/profileCommands';
import { saveQuestion } from '../../src/services/commands/questionCommands';
import { logSymptom, updateSymptom } from '../../src/services/commands/symptomCommands';
import { loadEvents } from '../../src/services/loadEvents';

const MONTHS = ['2026-03', '2026-04', '2026-05', '2026-06'];

type UserAction = (context: CommandContext, choice: number) => Promise<unknown>;

function getDiary(context: CommandContext) {
  return context.repository.store.getState();
}

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function pickPastInstant({ clock }: CommandContext, choice: number): number {
  return clock.now() - (choice % 4) * 25 * DAY_MS - (choice % 23) * HOUR_MS;
}

/** Loads months until one has an `entity` event, so that some months stay out of memory. */
async function pickEvent<Entity extends EventEntity>(
  context: CommandContext,
  entity: Entity,
  choice: number,
) {
  for (const month of [...MONTHS].reverse()) {
    const events = await loadEvents(context.repository, [month]);
    if (events[entity].length > 0) return pickItem(events[entity], choice);
  }
}

function listMedications(context: CommandContext) {
  return getDiary(context).medications.filter((medication) => !medication.deleted);
}

function buildMedicationDraft(choice: number) {
  return {
    name: `Medication ${choice}`,
    strength: '100 mg',
    form: 'tablet' as const,
    doseAmount: '1',
    doses: [{ time: `0${choice % 10}:00`, amount: '1' }],
    startDate: '2026-01-01',
    endDate: null,
  };
}

function buildSymptomDraft(context: CommandContext, choice: number) {
  const at = pickPastInstant(context, choice);
  return { type: 'tremor' as const, severity: 1 + (choice % 5), note: `Note ${choice}`, at };
}

export const USER_ACTIONS = {
  logSymptom: (context, choice) => logSymptom(context, buildSymptomDraft(context, choice)),
  async moveSymptom(context, choice) {
    const existing = await pickEvent(context, 'symptoms', choice);
    return existing && updateSymptom(context, existing, buildSymptomDraft(context, choice));
  },
  toggleOffPeriod: (context) =>
    getDiary(context).openOffPeriods.length > 0 ? endOffPeriod(context) : startOffPeriod(context),
  async moveOffPeriod(context, choice) {
    const existing = await pickEvent(context, 'offPeriods', choice);
    const startAt = pickPastInstant(context, choice) - HOUR_MS;
    const endAt = choice % 3 === 0 ? null : startAt + 30 * MINUTE_MS;
    return saveOffPeriod(context, { existing, startAt, endAt, note: `Note ${choice}` });
  },
  logNoOffDay: (context) => logNoOffDay(context),
  async logAllDoses(context) {
    const doses = listMedications(context).map(({ id }) => ({ medicationId: id }));
    return doses.length > 0 && logDoses(context, { doses, allowDuplicate: true });
  },
  async deleteEvent(context, choice) {
    const events = await loadEvents(context.repository, MONTHS.slice(choice % 3));
    const entry = pickItem(listTimelineEntries(events), choice);
    return entry && deleteEvents(context, [entry]);
  },
  editMedications(context, choice) {
    const medication = pickItem(listMedications(context), choice);
    if (!medication || choice % 3 === 0)
      return addMedication(context, buildMedicationDraft(choice));
    if (choice % 5 === 0) return deleteMedication(context, medication.id);
    return changeMedication(context, medication.id, buildMedicationDraft(choice));
  },
  editContacts(context, choice) {
    const contact = pickItem(getDiary(context).contacts, choice);
    const draft = {
      name: `Contact ${choice}`,
      phone: '+442079460123',
      relation: '',
      isEmergency: true,
    };
    if (!contact) return addContact(context, draft, null);
    if (choice % 3 === 0) return deleteContact(context, contact.id);
    return saveMessage(context, contact.id, { text: `Message ${choice}` });
  },
  editCard: (context, choice) =>
    updateEmergencyCard(context, { allergies: `Drug ${choice}` }, null),
  editProfile: (context, choice) => updateProfile(context, { textScale: 1 + (choice % 5) / 4 }),
  addQuestion: (context, choice) => saveQuestion(context, { text: `Question ${choice}` }),
} satisfies Record<string, UserAction>;
