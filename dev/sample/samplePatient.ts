// An invented patient. The phone numbers are in the range that Ofcom reserves for fiction.

import type { EntityRecord } from '../../src/domain/records/entities';
import type { ZonedInstant } from '../../src/domain/time/calendar';
import type { RecordFactory } from './recordFactory';

export const SAMPLE_NAME = 'Margaret Ward';

/** Levodopa moves from five to six doses a day at `changedAt`. */
export function buildSampleMedications(
  factory: RecordFactory,
  enteredAt: ZonedInstant,
  changedAt: ZonedInstant,
): EntityRecord<'medications'>[] {
  const levodopa = factory.buildMedication({
    enteredAt,
    name: 'Co-careldopa',
    strength: '25/100 mg',
    scheduledTimes: ['06:00', '10:00', '14:00', '18:00', '21:00'],
  });
  const regimen = {
    strength: levodopa.record.strength,
    startDate: levodopa.record.startDate,
    endDate: null,
    doseAmount: 1,
    scheduledTimes: ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'],
    scheduledAmounts: [1.5, 1, 1, 1, 1, 0.5],
  };
  const revision = {
    ...regimen,
    kind: 'changed' as const,
    effectiveAt: changedAt.instant,
    offsetMinutes: changedAt.offsetMinutes,
  };
  const scheduleHistory = [...levodopa.record.scheduleHistory, revision];

  // Medications are listed in order of entry.
  const getEntryTime = (index: number) => ({ ...enteredAt, instant: enteredAt.instant + index });

  return [
    { ...levodopa, record: { ...levodopa.record, ...regimen, scheduleHistory } },
    factory.buildMedication({
      enteredAt: getEntryTime(1),
      name: 'Entacapone',
      strength: '200 mg',
      scheduledTimes: ['06:00', '12:00', '15:00', '18:00'],
    }),
    factory.buildMedication({
      enteredAt: getEntryTime(2),
      name: 'Amantadine',
      strength: '100 mg',
      form: 'capsule',
      scheduledTimes: ['06:00', '12:00'],
    }),
    factory.buildMedication({
      enteredAt: getEntryTime(3),
      name: 'Rotigotine',
      strength: '6 mg',
      form: 'patch',
      scheduledTimes: ['06:00'],
    }),
    factory.buildMedication({
      enteredAt: getEntryTime(4),
      name: 'Co-beneldopa dispersible',
      strength: '12.5/50 mg',
    }),
  ];
}

export function buildSampleDetails(factory: RecordFactory): EntityRecord[] {
  return [
    factory.buildEmergencyCard({
      fullName: SAMPLE_NAME,
      birthDate: '1954-03-18',
      conditions: 'Low blood pressure when standing',
      allergies: 'Penicillin',
      hospitalName: 'Riverside General Hospital',
      hospitalPhone: '+442079460500',
      doctorName: 'Dr Anita Rao',
      bloodType: 'A+',
      emergencyNumber: '999',
      swallowingNeeds: 'I take tablets with thickened water, sitting upright.',
      doctorInstructions: 'Keep to my usual medication times in hospital.',
      notes: 'Spare tablets are in my handbag.',
    }),
    factory.buildContact({
      name: 'Helen Ward',
      relation: 'Daughter',
      isEmergency: true,
      messages: [
        'I am off and cannot move well. Please come.',
        'I am fine again. No need to come.',
      ],
    }),
    factory.buildContact({
      name: 'Tom Okafor',
      phone: '+442079460456',
      relation: 'Neighbour',
      isEmergency: true,
      order: 1,
      messages: ['Could you look in on me when you have a moment?'],
    }),
    factory.buildQuestion('Why are late afternoons harder than mornings?', 0),
    factory.buildQuestion('Can we talk about the cramp in my left foot?', 1),
  ];
}
