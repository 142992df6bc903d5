import moment from 'moment';
import { z } from 'zod';

import { normalizeCharacters } from '../input/normalizeCharacters';
import type { DayKey } from '../time/calendar';
import { formatDay } from '../time/format';

const MIN_BIRTH_YEAR = 1900;
/** Opening the picker at this age keeps most users' years of birth within a short scroll. */
const TYPICAL_AGE_YEARS = 70;
const DATE_PATTERNS = ['YYYY M D', 'YYYY MMM D', 'YYYY MMMM D'];

const partInput = z
  .string()
  .overwrite((text) => normalizeCharacters(text).replace(/\s/g, ''))
  .overwrite((text) => text.replace(/^0(?=\d$)/, ''));
const partsInput = z.object({ day: partInput, month: partInput, year: partInput });

/** The parts are typed separately, so that 03/04 is never ambiguous. */
type BirthDateDraft = z.input<typeof partsInput>;

/** Schema from typed parts to a day key, or `null` when all of them are empty. */
export function createBirthDateInput(today: DayKey) {
  return partsInput.transform(({ day, month, year }, context) => {
    function rejectInput(message: string) {
      context.addIssue(message);
      return z.NEVER;
    }

    if (!day && !month && !year) return null;
    if (!day || !month || !year) return rejectInput('Enter the day, the month and the year.');
    if (!/^\d{4}$/.test(year)) return rejectInput('Enter the year in four digits, such as 1950.');
    if (Number(year) < MIN_BIRTH_YEAR)
      return rejectInput(`Enter a year from ${MIN_BIRTH_YEAR} on.`);
    const date = moment.utc(`${year} ${month} ${day}`, DATE_PATTERNS, true);
    if (!date.isValid()) return rejectInput('There is no such date. Check the day and the month.');
    const birthDate = date.format('YYYY-MM-DD');
    return birthDate > today ? rejectInput('A date of birth cannot be in the future.') : birthDate;
  });
}

export function toBirthDateDraft(birthDate: DayKey | null): BirthDateDraft {
  const [year = '', month = '', day = ''] = birthDate?.split('-') ?? [];
  return { day, month, year };
}

/** Returns the typed date, else 1 January of the typed year, else 1 January of a typical year. */
export function getBirthPickerDay(draft: BirthDateDraft, today: DayKey): DayKey {
  const input = createBirthDateInput(today);
  return (
    input.safeParse(draft).data ??
    input.safeParse({ ...draft, day: '1', month: '1' }).data ??
    `${moment.utc(today).year() - TYPICAL_AGE_YEARS}-01-01`
  );
}

/** Formats a date of birth as "12 March 1950 (age 76)". */
export function formatBirthDateWithAge(birthDate: DayKey, today: DayKey): string {
  return `${formatDay(birthDate, 'long')} (age ${moment.utc(today).diff(moment.utc(birthDate), 'years')})`;
}
