import {
  describeFigure,
  listEarlierAverages,
  listLatestAverages,
} from '../../../../src/domain/summary/figures';
import {
  buildMayOffPeriod,
  factory,
  getMayTime,
  summarizeRecords,
} from '../../../support/summarizeRecords';

function describeAverages(summary) {
  return [...listLatestAverages(summary), ...listEarlierAverages(summary)].map(describeFigure);
}

test('averages cover the whole month and year, whatever the period', async () => {
  const summary = await summarizeRecords([
    factory.buildOffPeriod('2026-01-05T08:00Z', '2026-01-05T12:00Z'),
    buildMayOffPeriod(1, '08:00', '10:00'),
    buildMayOffPeriod(10, '08:00', '09:00'),
    factory.buildSymptom(getMayTime(11, '09:00')),
  ]);
  expect(describeAverages(summary)).toEqual([
    'Monthly average, May 2026: 1:00 per day, over 3 logged days',
    'Yearly average, 2026: 1:45 per day, over 4 logged days',
  ]);
});

test('an average of 22.5 minutes rounds up', async () => {
  const summary = await summarizeRecords([
    buildMayOffPeriod(10, '08:00', '08:45'),
    factory.buildNoOffDay(getMayTime(11, '21:00')),
  ]);
  expect(summary.monthlyAverages[0].minutesPerDay).toBe(23);
});

test('every month and year that the period touches is listed', async () => {
  const summary = await summarizeRecords(
    [factory.buildOffPeriod('2025-12-30T08:00Z', '2025-12-30T08:10Z')],
    { range: { from: '2025-12-25', to: '2026-01-07' } },
  );
  expect(describeAverages(summary)).toEqual([
    'Monthly average, January 2026: no figure, no logged days',
    'Yearly average, 2026: no figure, no logged days',
    'Monthly average, December 2025: 0:10 per day, over 1 logged day',
    'Yearly average, 2025: 0:10 per day, over 1 logged day',
  ]);
});

test('the yearly average includes the end of an off period from the year before', async () => {
  const summary = await summarizeRecords([
    factory.buildOffPeriod('2025-12-31T23:00Z', '2026-01-01T00:25Z'),
  ]);
  expect(summary.yearlyAverages).toEqual([{ key: '2026', loggedDayCount: 1, minutesPerDay: 25 }]);
});
