import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import {
  findLastTakenDose,
  formatNoRecentLog,
  listLastTakenDoses,
} from '../../../../src/domain/doses/lastLogged';

const factory = createRecordFactory('user');
const levodopa = factory.buildMedication();
const rasagiline = factory.buildMedication({ name: 'Rasagiline' });

function buildLog(medication, time, fields?) {
  return factory.buildDose(medication, `2027-06-10T${time}Z`, fields).record;
}

test('a skipped dose is never the last taken dose', () => {
  const taken = buildLog(levodopa, '06:00');
  expect(findLastTakenDose([taken, buildLog(levodopa, '09:00', { status: 'skipped' })])).toBe(
    taken,
  );
});

test('finds the last dose of one medication', () => {
  const expected = buildLog(rasagiline, '06:00');
  expect(findLastTakenDose([expected, buildLog(levodopa, '09:00')], rasagiline.record.id)).toBe(
    expected,
  );
});

test('lists every dose of the latest minute', () => {
  const round = [buildLog(levodopa, '09:00:05'), buildLog(rasagiline, '09:00:40')];
  expect(listLastTakenDoses([buildLog(levodopa, '06:00'), ...round])).toEqual(round);
});

test.each([
  ['2026-11-30', 'None logged this month or last month'],
  ['2026-12-01', 'None logged yet'],
])(
  'in January, a medication started on %s with no recent log reads "%s"',
  (startDate, expected) => {
    expect(formatNoRecentLog(factory.buildMedication({ startDate }).record, '2027-01-09')).toBe(
      expected,
    );
  },
);
