import type { RecordFactory } from '../../dev/sample/recordFactory';

/** Builds four medications that share 06:00, of which levodopa has five more times. */
export function buildFourMedications({ buildMedication }: RecordFactory) {
  return [
    buildMedication({
      name: 'Levodopa',
      strength: '100 mg',
      scheduledTimes: ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'],
      scheduledAmounts: [1.5, 1, 1, 1, 1, 0.5],
      enteredAt: '2026-01-01T10:00Z',
    }),
    buildMedication({
      name: 'Entacapone',
      strength: '200 mg',
      scheduledTimes: ['06:00'],
      enteredAt: '2026-01-01T10:01Z',
    }),
    buildMedication({
      name: 'Rasagiline',
      strength: '1 mg',
      scheduledTimes: ['06:00'],
      enteredAt: '2026-01-01T10:02Z',
    }),
    buildMedication({
      name: 'Rotigotine',
      form: 'patch',
      scheduledTimes: ['06:00'],
      enteredAt: '2026-01-01T10:03Z',
    }),
  ];
}
