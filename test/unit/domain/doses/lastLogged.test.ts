import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import {
  findLastTakenDose,
  formatLastLogged,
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

test('names the start of the searched months when they hold no log', () => {
  expect(formatLastLogged(undefined, '2027-01-09')).toBe('None logged since 1 Dec');
});
