import { createRecordFactory } from '../../dev/sample/recordFactory';
import type { CardContent } from '../../src/domain/emergency/card';
import { TEXT_LIMITS } from '../../src/domain/records/limits';

const factory = createRecordFactory('user');

/** Builds a card with 12 medications, and with `pattern` repeated to the limit of each field. */
export function buildMaximalCardContent(pattern: string): CardContent {
  const repeatPattern = (limit: number) => pattern.repeat(limit / pattern.length).trim();
  const name = repeatPattern(TEXT_LIMITS.name);
  const text = repeatPattern(TEXT_LIMITS.cardText);
  const card = factory.buildEmergencyCard({
    fullName: name,
    hospitalName: name,
    doctorName: name,
    allergies: text,
    conditions: text,
    implantedDevices: text,
    swallowingNeeds: text,
    doctorInstructions: text,
    notes: text,
    bloodType: repeatPattern(TEXT_LIMITS.bloodType),
  });
  const medication = factory.buildMedication({
    name,
    strength: repeatPattern(TEXT_LIMITS.strength),
    scheduledTimes: ['06:00', '08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00'],
  });
  const contact = factory.buildContact({ name, relation: repeatPattern(TEXT_LIMITS.relation) });
  return {
    card: card.record,
    medications: Array(12).fill(medication.record),
    contacts: [contact.record],
  };
}
