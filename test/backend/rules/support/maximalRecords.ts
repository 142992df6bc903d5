import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { COUNT_LIMITS } from '../../../../src/domain/records/limits';

const TIME = '2026-05-04T08:00+01:00';

export function repeatValue(value, count) {
  return Array.from({ length: count }, () => value);
}

/** Returns a valid record with no null field, and with every list full except `scheduleHistory`. */
export function buildMaximalRecord(entity, userId) {
  const factory = createRecordFactory(userId);
  const medication = factory.buildMedication({
    strength: '100 mg',
    scheduledTimes: Array.from(
      { length: COUNT_LIMITS.scheduledTimes },
      (_, index) => `1${index}:00`,
    ),
    endDate: '2026-12-31',
  });

  const records = [
    medication,
    factory.buildProfile({
      phoneRegion: 'GB',
      timingMedicationIds: repeatValue(medication.record.id, COUNT_LIMITS.timingMedications),
    }),
    factory.buildEmergencyCard({
      birthDate: '1954-03-02',
      hospitalPhone: '+442079460123',
      bloodType: 'A+',
      notes: 'Lives alone',
      emergencyNumber: '999',
      speechPhrases: repeatValue('Please give me time.', COUNT_LIMITS.speechPhrases),
    }),
    factory.buildContact({
      relation: 'Daughter',
      messages: repeatValue('Please call me.', COUNT_LIMITS.messageTemplates),
    }),
    factory.buildQuestion('Is the cramp related?'),
    factory.buildOffPeriod(TIME, '2026-05-04T09:00+01:00', { note: 'At the shop' }),
    factory.buildDose(medication, TIME, {
      scheduledTime: '08:00',
      scheduledDay: '2026-05-04',
      note: 'With water',
    }),
    factory.buildSymptom(TIME, { type: 'other', otherText: 'Nausea', note: 'After lunch' }),
    factory.buildNoOffDay(TIME),
  ];
  return records.find((candidate) => candidate.entity === entity).record;
}
