import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { describeLastDose } from '../../../../src/domain/emergency/lastDose';

const factory = createRecordFactory('user');
const levodopa = factory.buildMedication({ strength: '100 mg', doseAmount: 1.5 });
const entacapone = factory.buildMedication({ name: 'Entacapone' });

function describeDoses(...doses) {
  const doseLogs = doses.map(({ record }) => record);
  return describeLastDose(doseLogs, Date.parse('2026-05-04T12:00+01:00'), '2026-05-04');
}

test('lists every medication of the last round', () => {
  const description = describeDoses(
    factory.buildDose(levodopa, '2026-05-04T06:00+01:00'),
    factory.buildDose(levodopa, '2026-05-04T09:50+01:00'),
    factory.buildDose(entacapone, '2026-05-04T09:50+01:00'),
  );
  expect(description).toEqual({
    headline: '09:50 (2 h 10 min ago)',
    doseLines: ['Levodopa 100\u00A0mg, 1½\u00A0tablets', 'Entacapone, 1\u00A0tablet'],
  });
});

test('ignores a skipped dose', () => {
  const { headline } = describeDoses(
    factory.buildDose(levodopa, '2026-05-03T21:00+01:00'),
    factory.buildDose(levodopa, '2026-05-04T09:00+01:00', { status: 'skipped' }),
  );
  expect(headline).toBe('21:00 yesterday (15 h ago)');
});

test('gives the true elapsed time for a dose logged in another time zone', () => {
  const { headline } = describeDoses(factory.buildDose(levodopa, '2026-05-04T11:00+09:00'));
  expect(headline).toBe('11:00 (9 h ago)');
});

test('names the searched period, without a date, when it holds no dose', () => {
  expect(describeDoses().headline).toBe('None logged this month or last month');
});
