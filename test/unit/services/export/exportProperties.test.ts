import fc from 'fast-check';

import { MINUTE_MS } from '../../../../src/domain/time/calendar';
import { loadSummary } from '../../../../src/services/report/loadSummary';
import { createDiary, exportCsvRows, exportJson, factory, getDayTotals } from './exportSupport';

const RANGE = { from: '2025-12-01', to: '2026-04-30' };
const MONTH_BOUNDARIES = ['2026-01-01', '2026-02-01', '2026-04-01'].map(Date.parse);
const medication = factory.buildMedication();

// Times cluster around month boundaries, where a month-by-month export can go wrong.
const timeArbitrary = fc
  .tuple(
    fc.constantFrom(...MONTH_BOUNDARIES),
    fc.integer({ min: -90_000, max: 90_000 }),
    fc.constantFrom(-660, -210, 0, 345, 780),
  )
  .map(([boundary, seconds, offsetMinutes]) => ({
    instant: boundary + seconds * 1000,
    offsetMinutes,
  }));
const noteArbitrary = fc.string({ unit: fc.constantFrom(...'aé薬😀=-@ ,;"\\\r\n'), maxLength: 8 });
const eventArbitrary = fc.oneof(
  fc
    .tuple(timeArbitrary, fc.integer({ min: 1, max: 1440 }), noteArbitrary)
    .map(([start, minutes, note]) =>
      factory.buildOffPeriod(
        start,
        { ...start, instant: start.instant + minutes * MINUTE_MS },
        { note },
      ),
    ),
  fc.oneof(
    timeArbitrary.map((time) => factory.buildOffPeriod(time, null)),
    timeArbitrary.map((time) => factory.buildNoOffDay(time)),
    fc
      .tuple(timeArbitrary, noteArbitrary)
      .map(([time, note]) => factory.buildDose(medication, time, { note })),
    fc
      .tuple(timeArbitrary, noteArbitrary)
      .map(([time, note]) => factory.buildSymptom(time, { note })),
  ),
);

function assertForAnyDiary(assertDiary) {
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 25, size: 'max' });
  return fc.assert(
    fc.asyncProperty(eventsArbitrary, async (events) =>
      assertDiary(await createDiary([medication, ...events]), events),
    ),
    { seed: 20260615, numRuns: 100 },
  );
}

test('the JSON holds every event once, with every field', () =>
  assertForAnyDiary(async (diary, events) => {
    const { months } = await exportJson(diary);
    const exported = months.flatMap(({ month, ...recordsByEntity }) =>
      Object.entries(recordsByEntity).flatMap(([entity, records]) =>
        records.map((record) => ({ entity, record })),
      ),
    );

    expect(exported).toHaveLength(events.length);
    for (const { entity, record } of events) {
      expect(exported).toContainEqual({
        entity,
        record: { ...record, updatedAt: expect.any(Number) },
      });
    }
  }));

test('the CSV holds every event once, with its note', () =>
  assertForAnyDiary(async (diary, events) => {
    const exported = (await exportCsvRows(diary))
      .filter((row) => row['Record ID'] !== '')
      .map((row) => [row['Record ID'], row.Note.replace(/^'/, '')]);

    expect(exported.sort()).toEqual(
      events.map(({ record }) => [record.id, record.note ?? '']).sort(),
    );
  }));

test('no CSV cell starts a formula', () =>
  assertForAnyDiary(async (diary) => {
    const cells = (await exportCsvRows(diary)).flatMap(Object.values);

    expect(cells.filter((cell) => /^[=+\-@]/.test(cell.trim()))).toEqual([]);
  }));

test('the CSV day totals equal the off minutes of the consultation summary', () =>
  assertForAnyDiary(async (diary) => {
    const dayTotals = getDayTotals(await exportCsvRows(diary));
    const { days } = await loadSummary(diary.context, RANGE);

    expect(dayTotals.filter(([, minutes]) => minutes > 0)).toEqual(
      days.filter((day) => day.offMinutes > 0).map(({ day, offMinutes }) => [day, offMinutes]),
    );
  }));

test('the CSV has one day total for each logged day of the consultation summary', () =>
  assertForAnyDiary(async (diary) => {
    const dayTotals = getDayTotals(await exportCsvRows(diary));
    const { offAverage } = await loadSummary(diary.context, RANGE);

    expect(dayTotals).toHaveLength(offAverage.loggedDayCount);
  }));
