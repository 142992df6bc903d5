import fc from 'fast-check';
import moment from 'moment-timezone';

import { createManualClock } from '../../../../dev/memory/manualClock';
import {
  addMonths,
  getClockTime,
  getDayKey,
  getMonthRange,
  listMonths,
  resolveLocalTime,
  toEpochDay,
  toMinuteOfDay,
} from '../../../../src/domain/time/calendar';
import {
  formatHoursMinutes,
  formatIsoLocalTime,
  formatRelativeDay,
} from '../../../../src/domain/time/format';

test('the local day, clock time and ISO text agree with moment for any offset', () => {
  const instants = fc.integer({ min: 0, max: Date.parse('2100-01-01') });
  const offsets = fc.integer({ min: -24, max: 28 }).map((halfHours) => halfHours * 30);
  fc.assert(
    fc.property(instants, offsets, (instant, offset) => {
      const expected = moment(instant).utcOffset(offset);
      expect(getDayKey(instant, offset)).toBe(expected.format('YYYY-MM-DD'));
      expect(getClockTime(instant, offset)).toBe(expected.format('HH:mm'));
      expect(formatIsoLocalTime(instant, offset)).toBe(expected.format('YYYY-MM-DDTHH:mm:ssZ'));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['an ordinary time', 'Asia/Kathmandu', '2026-05-04', '08:00', '2026-05-04T08:00+05:45'],
  ['a skipped time', 'America/New_York', '2026-03-08', '02:30', '2026-03-08T03:30-04:00'],
  ['a time after the gap', 'America/New_York', '2026-03-08', '08:00', '2026-03-08T08:00-04:00'],
  ['a repeated time', 'Europe/London', '2026-10-25', '01:30', '2026-10-25T01:30+01:00'],
  ['a time after the repeat', 'Europe/London', '2026-10-25', '02:00', '2026-10-25T02:00+00:00'],
  ['a skipped midnight', 'America/Santiago', '2026-09-06', '00:00', '2026-09-06T01:00-03:00'],
  ['a half-hour gap', 'Australia/Lord_Howe', '2026-10-04', '02:15', '2026-10-04T02:45+11:00'],
])('resolveLocalTime resolves %s', (_title, zoneName, day, time, expected) => {
  const zone = createManualClock(expected, zoneName);
  expect(resolveLocalTime(toEpochDay(day), toMinuteOfDay(time), zone)).toBe(Date.parse(expected));
});

test('addMonths crosses a year backwards', () => {
  expect(addMonths('2026-01', -1)).toBe('2025-12');
});

test('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('listMonths includes both partial months', () => {
  expect(listMonths({ from: '2025-12-31', to: '2026-02-01' })).toEqual([
    '2025-12',
    '2026-01',
    '2026-02',
  ]);
});

test('formatHoursMinutes does not wrap a 25-hour day', () => {
  expect(formatHoursMinutes(1500)).toBe('25:00');
});

test.each([
  ['2026-01-03', 'Today'],
  ['2026-01-02', 'Yesterday'],
  ['2026-01-01', 'Thu 1 Jan'],
  ['2025-12-31', 'Wed 31 Dec 2025'],
])('formatRelativeDay shows %s as "%s"', (day, expected) => {
  expect(formatRelativeDay(day, '2026-01-03')).toBe(expected);
});
