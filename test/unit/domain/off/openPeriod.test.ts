import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { getOpenPeriodStage, listEarlierStarts } from '../../../../src/domain/off/openPeriod';

const period = createRecordFactory('user').buildOffPeriod('2027-06-10T10:00:30Z', null).record;

test.each([
  ['2027-06-10T09:30:00Z', 'not-started'],
  ['2027-06-10T10:01:29Z', 'just-started'],
  ['2027-06-10T10:01:30Z', 'running'],
  ['2027-06-10T14:00:30Z', 'running'],
  ['2027-06-10T14:00:31Z', 'long'],
  ['2027-06-11T10:00:30Z', 'long'],
  ['2027-06-11T10:00:31Z', 'forgotten'],
])('at %s, a period that started at 10:00:30 is %s', (now, expected) => {
  expect(getOpenPeriodStage(period, Date.parse(now))).toBe(expected);
});

test('offers only the starts that lengthen the period', () => {
  const choices = listEarlierStarts(period, Date.parse('2027-06-10T10:15Z'));
  const available = choices.filter((choice) => choice.isAvailable);
  expect(available.map((choice) => choice.minutesAgo)).toEqual([30, 60]);
});
