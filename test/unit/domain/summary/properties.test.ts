import fc from 'fast-check';

import { drawDayGrid } from '../../../../src/domain/summary/charts/dayGrid';
import { createDiaryArbitrary } from '../../../support/diaryArbitrary';
import { factory, summarizeRecords } from '../../../support/summarizeRecords';

/** Ten units a minute, so that the minimum band width never applies. */
const GRID_LAYOUT = {
  width: 14_400,
  plotLeft: 0,
  plotRight: 14_400,
  fontSize: 10,
  trackHeight: 20,
  rowGap: 0,
  symbolRadius: 2,
  dayStyle: 'short',
  hasLabelsAbove: false,
};

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function checkSummaries(checkSummary) {
  return fc.assert(
    fc.asyncProperty(createDiaryArbitrary(factory), async (records) => {
      checkSummary(await summarizeRecords(records), records);
    }),
    { seed: 6, numRuns: 30 },
  );
}

/** Returns the local day of every off minute, by enumerating the minutes one at a time. */
function listOffMinuteDays(records) {
  const periods = records
    .filter(({ entity }) => entity === 'offPeriods')
    .map(({ record }) => record)
    .sort((first, second) => first.startAt - second.startAt || (first.id < second.id ? -1 : 1));
  const dayByMinute = new Map();
  for (const { startAt, endAt, offsetMinutes } of periods) {
    for (let minute = Math.floor(startAt / 60_000); minute < Math.floor(endAt / 60_000); minute++) {
      if (!dayByMinute.has(minute))
        dayByMinute.set(minute, Math.floor((minute + offsetMinutes) / 1440));
    }
  }
  return [...dayByMinute.values()];
}

test('daily totals equal a minute-by-minute count', () =>
  checkSummaries(({ days }, records) => {
    const offMinuteDays = listOffMinuteDays(records);
    for (const { day, offMinutes } of days) {
      const epochDay = Date.parse(day) / 86_400_000;
      expect(offMinutes).toBe(offMinuteDays.filter((candidate) => candidate === epochDay).length);
    }
  }));

test('the hours of the typical day add up to the daily totals', () =>
  checkSummaries(({ days, typicalDay }) => {
    expect(sumValues(typicalDay.hours.map((hour) => hour.totalMinutes))).toBe(
      sumValues(days.map((day) => day.offMinutes)),
    );
  }));

test('the hourly means add up to the average of the period', () =>
  checkSummaries(({ offAverage, typicalDay }) => {
    const meanMinutes = sumValues(typicalDay.hours.map((hour) => hour.meanMinutes));
    expect(Math.round(Number(meanMinutes.toFixed(6)))).toBe(offAverage.minutesPerDay);
  }));

test('the drawn bands of each grid row add up to its daily total', () =>
  checkSummaries(({ days, changeDays }) => {
    for (const day of days) {
      const bandWidths = drawDayGrid([day], changeDays, GRID_LAYOUT)
        .shapes.filter(({ layer }) => layer === 'off')
        .map(({ path }) => path.match(/[\d.]+/g).map(Number))
        .map(([left, _top, right]) => right - left);
      expect(sumValues(bandWidths) / 10).toBe(day.offMinutes);
    }
  }));

test('the grid has one mark for each taken dose', () =>
  checkSummaries(({ days, takenDoses }) => {
    expect(days.flatMap((day) => day.markMinutes.dose)).toHaveLength(takenDoses.length);
  }));
