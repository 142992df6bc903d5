import { createManualClock } from '../../../../dev/memory/manualClock';
import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import {
  checkEventTime,
  formatEventTime,
  getEventZone,
} from '../../../../src/domain/time/eventTime';

const factory = createRecordFactory('user');
const london = createManualClock('2027-06-10T12:00Z', 'Europe/London');

test.each([
  ['2027-06-10T12:05:00Z', undefined],
  ['2027-06-10T12:05:01Z', 'future'],
  ['1927-06-10T12:00:00Z', 'too-old'],
])('at 12:00, the refusal code for %s is %s', (time, expected) => {
  expect(checkEventTime(Date.parse(time), london.now(), 'at')?.code).toBe(expected);
});

test('an event logged in the device zone follows its daylight saving', () => {
  const zone = getEventZone(factory.buildSymptom('2027-03-27T12:00+00:00').record, london);
  expect(zone.getOffsetMinutes(Date.parse('2027-03-29T12:00Z'))).toBe(60);
});

test('an event logged in another zone keeps its offset', () => {
  const zone = getEventZone(factory.buildSymptom('2027-03-27T12:00+09:00').record, london);
  expect(zone.getOffsetMinutes(Date.parse('2027-03-29T12:00Z'))).toBe(540);
});

test('a period that ended in another zone keeps both offsets', () => {
  const { record } = factory.buildOffPeriod('2027-06-01T10:00+01:00', '2027-06-01T13:00+02:00');
  const zone = getEventZone(record, london);
  expect([record.startAt, record.endAt].map(zone.getOffsetMinutes)).toEqual([60, 120]);
});

test.each([
  ['2027-06-10', '14:05'],
  ['2027-06-11', '14:05 yesterday'],
  ['2027-06-12', '14:05 on Thu 10 Jun'],
])('on %s, a time of 10 June reads "%s"', (today, expected) => {
  expect(formatEventTime(Date.parse('2027-06-10T14:05+09:00'), 540, today)).toBe(expected);
});
