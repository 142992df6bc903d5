import {
  createBirthDateInput,
  formatBirthDateWithAge,
  getBirthPickerDay,
  toBirthDateDraft,
} from '../../../../src/domain/emergency/birthDate';

const birthDateInput = createBirthDateInput('2026-05-04');

test.each([
  ['7', '3', '1950', '1950-03-07'],
  ['07', '03', '1950', '1950-03-07'],
  [' ２７ ', '１２', '１９５０', '1950-12-27'],
  ['7', 'March', '1950', '1950-03-07'],
  ['7', 'mar', '1950', '1950-03-07'],
  ['29', '2', '1952', '1952-02-29'],
  ['', ' ', '', null],
])('reads %j %j %j as %j', (day, month, year, expected) => {
  expect(birthDateInput.parse({ day, month, year })).toBe(expected);
});

test.each([
  ['', '', '1950', /the day, the month and the year/],
  ['7', '3', '50', /four digits/],
  ['7', '3', '19500', /four digits/],
  ['7', '3', '1590', /from 1900/],
  ['29', '2', '1950', /no such date/],
  ['3', '27', '1950', /no such date/],
  ['0', '3', '1950', /no such date/],
  ['5', '5', '2026', /future/],
])('refuses %j %j %j, naming the cause', (day, month, year, expected) => {
  expect(birthDateInput.safeParse({ day, month, year }).error.issues[0].message).toMatch(expected);
});

test.each(['1950-03-07', null])('the draft of %j parses to the same value', (birthDate) => {
  expect(birthDateInput.parse(toBirthDateDraft(birthDate))).toBe(birthDate);
});

test.each([
  ['7', '3', '1950', '1950-03-07'],
  ['', '', '1950', '1950-01-01'],
  ['31', '2', '1950', '1950-01-01'],
  ['7', '3', '50', '1956-01-01'],
  ['', '', '', '1956-01-01'],
])('for %j %j %j the picker opens at %s', (day, month, year, expected) => {
  expect(getBirthPickerDay({ day, month, year }, '2026-05-04')).toBe(expected);
});

test.each([
  ['2026-03-06', '7 March 1950 (age 75)'],
  ['2026-03-07', '7 March 1950 (age 76)'],
])('on %s the date reads %j', (today, expected) => {
  expect(formatBirthDateWithAge('1950-03-07', today)).toBe(expected);
});
