import fc from 'fast-check';

import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import {
  collectLoggedDays,
  listEffectiveNoOffDays,
  listOffSegments,
  sumOffMinutesByDay,
} from '../../../../src/domain/off/offTime';
import { collectOverlappingIds, hasOverlap } from '../../../../src/domain/off/overlap';
import { EMPTY_EVENTS } from '../../../../src/domain/records/events';
import { MINUTE_MS, toDayKey } from '../../../../src/domain/time/calendar';

const factory = createRecordFactory('user');
const PROPERTY_OPTIONS = { seed: 1817, numRuns: 200 };

function buildPeriod(start, end) {
  return factory.buildOffPeriod(start, end).record;
}

function getDailyMinutes(periods) {
  const minutesByDay = sumOffMinutesByDay(listOffSegments(periods));
  return Object.fromEntries([...minutesByDay].map(([day, minutes]) => [toDayKey(day), minutes]));
}

const closedPeriodsArbitrary = fc.array(
  fc
    .record({
      startSecond: fc.noBias(fc.integer({ min: 0, max: 4 * 86_400 })),
      durationSeconds: fc.integer({ min: 1, max: 86_400 }),
      offsetMinutes: fc.constantFrom(-600, -240, 0, 60, 345, 840),
    })
    .map(({ startSecond, durationSeconds, offsetMinutes }) => {
      const instant = Date.parse('2027-12-30T00:00Z') + startSecond * 1000;
      const endInstant = instant + durationSeconds * 1000;
      return buildPeriod({ instant, offsetMinutes }, { instant: endInstant, offsetMinutes });
    }),
  { maxLength: 6 },
);

describe('daily off minutes', () => {
  test('splits a period at midnight, across a month edge', () => {
    const period = buildPeriod('2028-02-29T23:35+01:00', '2028-03-01T01:10+01:00');
    expect(getDailyMinutes([period])).toEqual({ '2028-02-29': 25, '2028-03-01': 70 });
  });

  test('adds nothing to the next day for an end at exactly midnight', () => {
    const period = buildPeriod('2027-06-10T23:00Z', '2027-06-11T00:00Z');
    expect(getDailyMinutes([period])).toEqual({ '2027-06-10': 60 });
  });

  test('adds nothing for an open period', () => {
    expect(getDailyMinutes([buildPeriod('2027-06-10T09:00Z', null)])).toEqual({});
  });

  test('equals the difference of the displayed times', () => {
    const period = buildPeriod('2027-06-10T09:00:50Z', '2027-06-10T09:45:05Z');
    expect(getDailyMinutes([period])).toEqual({ '2027-06-10': 45 });
  });

  test('counts overlapping and nested periods once', () => {
    const periods = [
      buildPeriod('2027-06-10T09:00Z', '2027-06-10T10:00Z'),
      buildPeriod('2027-06-10T09:10Z', '2027-06-10T09:20Z'),
      buildPeriod('2027-06-10T09:40Z', '2027-06-10T10:30Z'),
    ];
    expect(getDailyMinutes(periods)).toEqual({ '2027-06-10': 90 });
  });

  test.each([
    ['2027-03-28', '+00:00', '+01:00', 1380],
    ['2027-10-31', '+01:00', '+00:00', 1500],
  ])('counts elapsed minutes on %s, when %s becomes %s', (day, before, after, expected) => {
    const periods = [
      buildPeriod(`${day}T00:00${before}`, `${day}T12:00${after}`),
      buildPeriod(`${day}T12:00${after}`, `${day}T24:00${after}`),
    ];
    expect(getDailyMinutes(periods)).toEqual({ [day]: expected });
  });

  test('splits by the offset of the start when the offset changes', () => {
    const period = buildPeriod('2027-06-10T22:00+01:00', '2027-06-11T01:30+03:00');
    expect(getDailyMinutes([period])).toEqual({ '2027-06-10': 90 });
  });

  test('agrees with a minute-by-minute count', () => {
    fc.assert(
      fc.property(closedPeriodsArbitrary, (periods) => {
        const dayByMinute = new Map();
        const latestFirst = [...periods].sort((first, second) => second.startAt - first.startAt);
        for (const { startAt, endAt, offsetMinutes } of latestFirst) {
          const endMinute = Math.floor(endAt / MINUTE_MS);
          for (let minute = Math.floor(startAt / MINUTE_MS); minute < endMinute; minute += 1) {
            dayByMinute.set(minute, Math.floor((minute + offsetMinutes) / 1440));
          }
        }
        const expected = new Map();
        for (const day of dayByMinute.values()) expected.set(day, (expected.get(day) ?? 0) + 1);
        expect(sumOffMinutesByDay(listOffSegments(periods))).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('logged days', () => {
  test('includes the local day of every kind of log', () => {
    const events = {
      doseLogs: [factory.buildDose(factory.buildMedication(), '2027-06-01T00:30+09:00').record],
      symptoms: [factory.buildSymptom('2027-06-02T23:30-07:00').record],
      noOffDays: [factory.buildNoOffDay('2027-06-04T20:00Z').record],
      offPeriods: [buildPeriod('2027-06-06T23:00Z', null)],
    };
    const days = [...collectLoggedDays(events)].map(toDayKey).sort();
    expect(days).toEqual(['2027-06-01', '2027-06-02', '2027-06-04', '2027-06-06']);
  });

  test('includes a day that has only the end of an overnight period', () => {
    const offPeriods = [buildPeriod('2027-06-10T23:00Z', '2027-06-11T00:01Z')];
    const days = [...collectLoggedDays({ ...EMPTY_EVENTS, offPeriods })].map(toDayKey);
    expect(days).toEqual(['2027-06-10', '2027-06-11']);
  });
});

describe('no-off-time entries', () => {
  const entry = factory.buildNoOffDay('2027-06-10T12:00Z').record;

  test('are overridden by an off period on the same day', () => {
    const offPeriods = [buildPeriod('2027-06-10T18:00Z', null)];
    expect(listEffectiveNoOffDays({ noOffDays: [entry], offPeriods })).toEqual([]);
  });

  test('appear once when two devices logged the same day', () => {
    const noOffDays = [entry, factory.buildNoOffDay('2027-06-10T21:00Z').record];
    expect(listEffectiveNoOffDays({ noOffDays, offPeriods: [] })).toEqual([entry]);
  });
});

describe('overlaps', () => {
  test('excludes periods that touch within one minute', () => {
    const first = buildPeriod('2027-06-10T10:00Z', '2027-06-10T11:00:40Z');
    const second = buildPeriod('2027-06-10T11:00:00Z', '2027-06-10T11:30Z');
    expect(hasOverlap(first, second)).toBe(false);
  });

  test('includes any period after the start of an open one', () => {
    const open = buildPeriod('2027-06-10T10:00Z', null);
    const later = buildPeriod('2027-06-13T11:00Z', '2027-06-13T11:30Z');
    expect(collectOverlappingIds([later, open])).toEqual(new Set([open.id, later.id]));
  });

  test('agrees with a comparison of every pair', () => {
    fc.assert(
      fc.property(closedPeriodsArbitrary, (periods) => {
        const expected = periods
          .filter((period) =>
            periods.some((other) => other !== period && hasOverlap(period, other)),
          )
          .map((period) => period.id);
        expect(collectOverlappingIds(periods)).toEqual(new Set(expected));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
