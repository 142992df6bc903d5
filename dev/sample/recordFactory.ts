import { createInitialCardFields } from '../../src/domain/emergency/card';
import type { Contact } from '../../src/domain/records/contact';
import { EMERGENCY_CARD_ID, type EmergencyCard } from '../../src/domain/records/emergencyCard';
import type { EntityRecord } from '../../src/domain/records/entities';
import type { DoseLog, OffPeriod, Symptom } from '../../src/domain/records/events';
import type { Medication } from '../../src/domain/records/medication';
import type { Profile } from '../../src/domain/records/profile';
import {
  getDayKey,
  getMonthKey,
  MINUTE_MS,
  type ZonedInstant,
} from '../../src/domain/time/calendar';

/** ISO 8601 with an offset, such as "2026-05-04T08:00+01:00", or its parsed form. */
type Time = string | ZonedInstant;

const DEFAULT_ENTRY_TIME = '2026-01-01T00:00Z';

function parseTime(time: Time): ZonedInstant {
  if (typeof time !== 'string') return time;
  const instant = Date.parse(time);
  const wallClockMs = Date.parse(time.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return { instant, offsetMinutes: (wallClockMs - instant) / MINUTE_MS };
}

/** Builds valid records for one account. Each builder returns `{ entity, record }`. */
export function createRecordFactory(
  userId: string,
  createId: () => string = () => crypto.randomUUID(),
) {
  function buildFields(updatedAt = Date.parse(DEFAULT_ENTRY_TIME)) {
    return { id: createId(), userId, updatedAt, deleted: false as const };
  }

  function buildEventFields({ instant, offsetMinutes }: ZonedInstant) {
    return {
      ...buildFields(instant),
      offsetMinutes,
      originMonth: getMonthKey(instant, offsetMinutes),
    };
  }

  function buildMedication({
    enteredAt = DEFAULT_ENTRY_TIME,
    ...fields
  }: Partial<Medication> & { enteredAt?: Time } = {}): EntityRecord<'medications'> {
    const { instant, offsetMinutes } = parseTime(enteredAt);
    const { strength = null, doseAmount = 1, scheduledTimes = [] } = fields;
    const scheduledAmounts = fields.scheduledAmounts ?? scheduledTimes.map(() => doseAmount);
    const { startDate = getDayKey(instant, offsetMinutes), endDate = null } = fields;
    const regimen = { strength, doseAmount, scheduledTimes, scheduledAmounts, startDate, endDate };
    const record: Medication = {
      ...buildFields(instant),
      ...regimen,
      name: 'Levodopa',
      form: 'tablet',
      scheduleHistory: [{ ...regimen, kind: 'entered', effectiveAt: instant, offsetMinutes }],
      ...fields,
    };
    return { entity: 'medications', record };
  }

  function buildDose(
    { record: medication }: EntityRecord<'medications'>,
    time: Time,
    fields: Partial<DoseLog> = {},
  ): EntityRecord<'doseLogs'> {
    const taken = parseTime(time);
    const record: DoseLog = {
      ...buildEventFields(taken),
      medicationId: medication.id,
      medicationName: medication.name,
      medicationStrength: medication.strength,
      medicationForm: medication.form,
      amount: medication.doseAmount,
      status: 'taken',
      takenAt: taken.instant,
      scheduledTime: null,
      scheduledDay: null,
      note: null,
      ...fields,
    };
    return { entity: 'doseLogs', record };
  }

  function buildOffPeriod(
    startTime: Time,
    endTime: Time | null,
    fields: Partial<OffPeriod> = {},
  ): EntityRecord<'offPeriods'> {
    const start = parseTime(startTime);
    const end = endTime === null ? null : parseTime(endTime);
    const record: OffPeriod = {
      ...buildEventFields(start),
      startAt: start.instant,
      endAt: end?.instant ?? null,
      endOffsetMinutes: end?.offsetMinutes ?? null,
      note: null,
      ...fields,
    };
    return { entity: 'offPeriods', record };
  }

  function buildSymptom(time: Time, fields: Partial<Symptom> = {}): EntityRecord<'symptoms'> {
    const at = parseTime(time);
    const record: Symptom = {
      ...buildEventFields(at),
      type: 'tremor',
      otherText: null,
      severity: 3,
      at: at.instant,
      note: null,
      ...fields,
    };
    return { entity: 'symptoms', record };
  }

  function buildNoOffDay(time: Time): EntityRecord<'noOffDays'> {
    const at = parseTime(time);
    return { entity: 'noOffDays', record: { ...buildEventFields(at), at: at.instant } };
  }

  function buildContact({
    messages = [],
    ...fields
  }: Partial<Contact> & { messages?: string[] } = {}): EntityRecord<'contacts'> {
    const contact = {
      ...buildFields(),
      name: 'Helen Ward',
      phone: '+442079460123',
      relation: null,
      isEmergency: false,
      order: 0,
      ...fields,
    };
    const messageTemplates = messages.map((text, order) => ({
      id: createId(),
      contactId: contact.id,
      text,
      order,
    }));
    return { entity: 'contacts', record: { messageTemplates, ...contact } };
  }

  function buildEmergencyCard(fields: Partial<EmergencyCard> = {}): EntityRecord<'emergencyCard'> {
    const record: EmergencyCard = {
      ...buildFields(),
      id: EMERGENCY_CARD_ID,
      ...createInitialCardFields(),
      ...fields,
    };
    return { entity: 'emergencyCard', record };
  }

  function buildQuestion(text: string, order = 0): EntityRecord<'doctorQuestions'> {
    return { entity: 'doctorQuestions', record: { ...buildFields(), text, order } };
  }

  function buildProfile(fields: Partial<Profile> = {}): EntityRecord<'profile'> {
    const record: Profile = {
      ...buildFields(),
      id: userId,
      accountSubject: userId,
      displayName: 'Margaret Ward',
      createdAt: Date.parse(DEFAULT_ENTRY_TIME),
      textScale: 1,
      quickUnlock: false,
      theme: 'system',
      phoneRegion: null,
      timingMedicationIds: null,
      ...fields,
    };
    return { entity: 'profile', record };
  }

  return {
    buildMedication,
    buildDose,
    buildOffPeriod,
    buildSymptom,
    buildNoOffDay,
    buildContact,
    buildEmergencyCard,
    buildQuestion,
    buildProfile,
  };
}

export type RecordFactory = ReturnType<typeof createRecordFactory>;
