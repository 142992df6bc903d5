import {
  buildAdherenceTable,
  buildComparisonTable,
  buildSymptomTable,
} from '../../../../src/domain/summary/tables';
import { formatPercentage } from '../../../../src/domain/summary/wording';
import {
  buildMayOffPeriod,
  factory,
  getMayTime,
  summarizeRecords,
} from '../../../support/summarizeRecords';

const levodopa = factory.buildMedication({ scheduledTimes: ['06:00', '09:00', '12:00', '15:00'] });

async function getAdherenceCells(takenTimes, { skippedTimes = [], now = undefined } = {}) {
  const summary = await summarizeRecords(
    [
      levodopa,
      ...takenTimes.map((time) => factory.buildDose(levodopa, getMayTime(20, time))),
      ...skippedTimes.map((time) =>
        factory.buildDose(levodopa, getMayTime(20, time), { status: 'skipped' }),
      ),
    ],
    { range: { from: '2026-05-20', to: '2026-05-20' }, now },
  );
  const { columns, rows } = buildAdherenceTable(summary);
  return Object.fromEntries(columns.map((column, index) => [column, rows[0][index]]));
}

test('doses that are all 85 minutes late are 100% at 90 minutes and 0% at 30', async () => {
  expect(await getAdherenceCells(['07:25', '10:25', '13:25', '16:25'])).toMatchObject({
    'Within 90 min': '4 (100%)',
    'Within 30 min': '0 (0%)',
  });
});

test('the 30-minute window is inclusive on both sides', async () => {
  const cells = await getAdherenceCells(['05:30', '09:30', '11:29', '15:31']);
  expect(cells['Within 30 min']).toBe('2 (50%)');
});

test('skipped and unscheduled doses are counted apart from matches', async () => {
  expect(await getAdherenceCells(['06:00', '20:00'], { skippedTimes: ['09:00'] })).toMatchObject({
    Scheduled: '4',
    'Within 90 min': '1 (25%)',
    Skipped: '1',
    Unscheduled: '1',
  });
});

test('a scheduled dose whose window is still open is not counted', async () => {
  const cells = await getAdherenceCells(['06:00'], { now: getMayTime(20, '10:30') });
  expect(cells.Scheduled).toBe('1');
});

test.each([
  [0, 0, '—'],
  [1, 8, '13%'],
  [999, 1000, '99%'],
  [1, 1000, '1%'],
])('%i of %i is formatted as %s', (count, total, expectedText) => {
  expect(formatPercentage(count, total)).toBe(expectedText);
});

test('symptoms of the period are counted by type, with their mean severity', async () => {
  const summary = await summarizeRecords([
    factory.buildSymptom(getMayTime(6, '23:59'), { type: 'tremor', severity: 5 }),
    factory.buildSymptom(getMayTime(7, '00:00'), { type: 'tremor', severity: 4 }),
    ...[1, 2, 2].map((severity) =>
      factory.buildSymptom(getMayTime(9, '10:00'), { type: 'pain', severity }),
    ),
  ]);
  expect(buildSymptomTable(summary).rows).toEqual([
    ['Pain', '3', '1.7'],
    ['Tremor', '1', '4.0'],
  ]);
});

test('the previous period is the same number of days, ending the day before', async () => {
  const patch = factory.buildMedication({ scheduledTimes: ['08:00'] });
  const summary = await summarizeRecords([
    patch,
    factory.buildOffPeriod('2026-04-22T08:00Z', '2026-04-22T18:00Z'),
    factory.buildOffPeriod('2026-04-23T08:00Z', '2026-04-23T10:00Z'),
    buildMayOffPeriod(6, '08:00', '09:00'),
    factory.buildDose(patch, getMayTime(6, '09:00')),
    factory.buildSymptom(getMayTime(6, '10:00'), { type: 'falls' }),
    buildMayOffPeriod(7, '08:00', '08:20'),
  ]);
  expect(buildComparisonTable(summary).rows).toEqual([
    ['This', '1 of 14', '0:20', '1', '0%', '0%', '0', '0'],
    ['Previous', '2 of 14', '1:30', '2', '7%', '0%', '1', '0'],
  ]);
});

test('a previous period without records shows no figures', async () => {
  const summary = await summarizeRecords([levodopa, buildMayOffPeriod(7, '08:00', '08:20')]);
  expect(buildComparisonTable(summary).rows[1]).toEqual([
    'Previous',
    '0 of 14',
    ...Array(6).fill('—'),
  ]);
});
