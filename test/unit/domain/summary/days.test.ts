import {
  buildDailyBarsTable,
  buildDayGridTable,
  buildTypicalDayTable,
} from '../../../../src/domain/summary/charts/chartTables';
import {
  describeDailyBars,
  describeTypicalDay,
  describeUnstatedDays,
} from '../../../../src/domain/summary/descriptions';
import {
  buildMayOffPeriod,
  factory,
  getMayTime,
  summarizeRecords,
} from '../../../support/summarizeRecords';

function summarizeFourKindsOfDay() {
  return summarizeRecords(
    [
      buildMayOffPeriod(7, '08:00', '09:05'),
      factory.buildNoOffDay(getMayTime(8, '21:00')),
      factory.buildSymptom(getMayTime(9, '09:00')),
    ],
    { range: { from: '2026-05-07', to: '2026-05-10' } },
  );
}

test('the daily table distinguishes no off time, no off entry and nothing logged', async () => {
  const { days, changeDays } = await summarizeFourKindsOfDay();
  expect(buildDailyBarsTable(days, changeDays).rows).toEqual([
    ['Thu 7 May', '1:05'],
    ['Fri 8 May', 'No off time'],
    ['Sat 9 May', 'No off entry'],
    ['Sun 10 May', 'Not recorded'],
  ]);
});

test('the spoken summary of the bars counts each kind of day', async () => {
  expect(describeDailyBars((await summarizeFourKindsOfDay()).days)).toContain(
    '1 day with off time, 2 logged without, 1 not recorded. The most was 1 h 5 min, on 7 May 2026.',
  );
});

test('logged days that state nothing about off time are counted', async () => {
  expect(describeUnstatedDays(await summarizeFourKindsOfDay())).toMatch(
    /^1 logged day has neither/,
  );
});

test('an off period overrides "no off time" on the same day', async () => {
  const { days } = await summarizeRecords([
    factory.buildNoOffDay(getMayTime(7, '12:00')),
    buildMayOffPeriod(7, '18:00', '18:30'),
  ]);
  expect(days[0].status).toBe('has-off-time');
});

test('an open period is ongoing and adds no minutes', async () => {
  const { days } = await summarizeRecords([buildMayOffPeriod(20, '22:00', null)]);
  expect(days.at(-1)).toMatchObject({
    offMinutes: 0,
    ongoingSpans: [{ startMinute: 22 * 60, endMinute: 23 * 60 }],
  });
});

test('a grid row lists each event at the clock time of its own offset', async () => {
  const medication = factory.buildMedication();
  const { days, changeDays } = await summarizeRecords([
    medication,
    factory.buildOffPeriod('2026-05-07T23:30+09:00', '2026-05-08T00:20+09:00'),
    factory.buildDose(medication, '2026-05-07T06:00+09:00'),
    factory.buildDose(medication, '2026-05-07T09:00+09:00', { status: 'skipped' }),
    factory.buildSymptom('2026-05-07T10:15+09:00', { type: 'falls' }),
    factory.buildSymptom('2026-05-07T11:45+09:00', { type: 'dyskinesia' }),
    factory.buildSymptom('2026-05-07T12:00+09:00', { type: 'tremor' }),
  ]);
  expect(buildDayGridTable(days, changeDays).rows[0].join('|')).toBe(
    'Thu 7 May|0:30|23:30–24:00||06:00|09:00|10:15|11:45',
  );
});

test('the typical day divides the minutes of each hour by the logged days', async () => {
  const { typicalDay } = await summarizeRecords([
    buildMayOffPeriod(7, '08:40', '10:10'),
    buildMayOffPeriod(8, '09:30', '09:50'),
    factory.buildSymptom(getMayTime(9, '09:00')),
    factory.buildNoOffDay(getMayTime(10, '21:00')),
  ]);
  const meanMinutes = typicalDay.hours.map((hour) => hour.meanMinutes);
  expect(meanMinutes.slice(7, 12)).toEqual([0, 5, 20, 2.5, 0]);
});

describe('29 off minutes over 20 logged days round half up to 1.5', () => {
  function summarizeTwentyDays() {
    const symptoms = Array.from({ length: 20 }, (_value, index) =>
      factory.buildSymptom(getMayTime(index + 1, '12:00')),
    );
    return summarizeRecords([...symptoms, buildMayOffPeriod(7, '08:00', '08:29')], {
      range: { from: '2026-05-01', to: '2026-05-20' },
    });
  }

  test('in the typical day table', async () => {
    const { typicalDay } = await summarizeTwentyDays();
    expect(buildTypicalDayTable(typicalDay).rows[8][1]).toBe('1.5');
  });

  test('in the spoken summary', async () => {
    expect(describeTypicalDay(await summarizeTwentyDays())).toContain('with 1.5 minutes');
  });
});
