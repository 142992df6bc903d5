import { suggestNextTime } from '../../../../src/domain/medications/suggestNextTime';

test.each([
  [[], null],
  [['06:00'], '09:00'],
  [['06:00', '08:30'], '11:00'],
  [['06:00', '07:00', '11:00'], '15:00'],
  [['08:00', '20:00'], null],
])('after %j suggests %j', (times, expected) => {
  expect(suggestNextTime(times)).toBe(expected);
});
