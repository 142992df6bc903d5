import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { formatRegimen } from '../../../../src/domain/medications/regimen';

const { buildMedication } = createRecordFactory('user-1');

test('groups the times that share an amount', () => {
  const { record } = buildMedication({
    scheduledTimes: ['06:00', '09:00', '12:00'],
    scheduledAmounts: [1.5, 0.5, 1.5],
  });
  expect(formatRegimen(record, 'tablet')).toBe(
    '1½\u00A0tablets at 06:00, 12:00; ½\u00A0tablet at 09:00',
  );
});

test('states the usual amount of a medication without times', () => {
  const { record } = buildMedication({ doseAmount: 2 });
  expect(formatRegimen(record, 'capsule')).toBe('2\u00A0capsules, no set times');
});
