import type { z } from 'zod';

import { contactSchema, type Contact } from './contact';
import { doctorQuestionSchema, type DoctorQuestion } from './doctorQuestion';
import { emergencyCardSchema, type EmergencyCard } from './emergencyCard';
import {
  doseLogSchema,
  noOffDaySchema,
  offPeriodSchema,
  symptomSchema,
  type DoseLog,
  type NoOffDay,
  type OffPeriod,
  type Symptom,
} from './events';
import { medicationSchema, type Medication } from './medication';
import { profileSchema, type Profile } from './profile';

/** Entity names are the Firestore collection names under `users/{uid}`, except `profile`. */
export interface RecordByEntity {
  profile: Profile;
  emergencyCard: EmergencyCard;
  medications: Medication;
  contacts: Contact;
  doctorQuestions: DoctorQuestion;
  offPeriods: OffPeriod;
  doseLogs: DoseLog;
  symptoms: Symptom;
  noOffDays: NoOffDay;
}

export type EntityName = keyof RecordByEntity;

/** A record tagged with its entity. */
export type EntityRecord<Entity extends EntityName = EntityName> = {
  [Name in Entity]: { entity: Name; record: RecordByEntity[Name] };
}[Entity];

interface EntityDefinition<StoredRecord> {
  schema: z.ZodType<StoredRecord>;
  /** Returns the values that replace the record's free text when it is deleted. */
  getClearedFields?: (record: StoredRecord) => Partial<StoredRecord>;
}

export const ENTITIES: { [Name in EntityName]: EntityDefinition<RecordByEntity[Name]> } = {
  profile: { schema: profileSchema },
  emergencyCard: { schema: emergencyCardSchema },
  medications: {
    schema: medicationSchema,
    // The times and amounts remain, so that deletion does not change past adherence.
    getClearedFields: ({ scheduleHistory }) => ({
      name: '',
      strength: null,
      scheduleHistory: scheduleHistory.map((revision) => ({ ...revision, strength: null })),
    }),
  },
  contacts: {
    schema: contactSchema,
    getClearedFields: () => ({ name: '', phone: '', relation: null, messageTemplates: [] }),
  },
  doctorQuestions: { schema: doctorQuestionSchema, getClearedFields: () => ({ text: '' }) },
  offPeriods: { schema: offPeriodSchema, getClearedFields: () => ({ note: null }) },
  doseLogs: {
    schema: doseLogSchema,
    getClearedFields: () => ({ medicationName: '', medicationStrength: null, note: null }),
  },
  symptoms: { schema: symptomSchema, getClearedFields: () => ({ otherText: null, note: null }) },
  noOffDays: { schema: noOffDaySchema },
};

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

/** Returns the deleted form of a record, which is what the server keeps of it. */
export function createTombstone<Entity extends EntityName>({
  entity,
  record,
}: EntityRecord<Entity>): EntityRecord<Entity> {
  const clearedFields = ENTITIES[entity].getClearedFields?.(record);
  return { entity, record: { ...record, ...clearedFields, deleted: true } };
}
