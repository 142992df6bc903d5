import moment from 'moment';

import { createFailure, createSuccess, type Result } from '../refusal';
import { addDays, countDays, type DayKey, type DayRange } from '../time/calendar';

const MAX_PERIOD_YEARS = 10;
const FIRST_SUPPORTED_DAY = '1970-01-01';

interface PeriodLength {
  amount: number;
  unit: 'days' | 'months' | 'years';
}

const PRESET_LENGTHS = {
  'two-weeks': { amount: 14, unit: 'days' },
  'one-month': { amount: 1, unit: 'months' },
  'three-months': { amount: 3, unit: 'months' },
} satisfies Record<string, PeriodLength>;

export type PeriodPreset = keyof typeof PRESET_LENGTHS;

export interface PeriodSelection {
  /** A preset ends today; a custom range has fixed dates. */
  base: PeriodPreset | DayRange;
  /** The number of whole periods from `base`. Negative values are earlier. */
  stepCount: number;
}

function shiftDay(day: DayKey, { amount, unit }: PeriodLength, stepCount: number): DayKey {
  return moment
    .utc(Date.parse(day))
    .add(amount * stepCount, unit)
    .format('YYYY-MM-DD');
}

function clampRange({ from, to }: DayRange, lastDay: DayKey): DayRange {
  return { from: from > lastDay ? lastDay : from, to: to > lastDay ? lastDay : to };
}

/** Consecutive values of `stepCount` give adjacent ranges. */
export function resolvePeriod({ base, stepCount }: PeriodSelection, today: DayKey): DayRange {
  if (typeof base !== 'string') return clampRange(shiftRange(base, stepCount), today);
  const tomorrow = addDays(today, 1);
  return {
    from: shiftDay(tomorrow, PRESET_LENGTHS[base], stepCount - 1),
    to: addDays(shiftDay(tomorrow, PRESET_LENGTHS[base], stepCount), -1),
  };
}

/** Moves `range` by `stepCount` times its own length. */
export function shiftRange(range: DayRange, stepCount: number): DayRange {
  const dayCount = countDays(range) * stepCount;
  return { from: addDays(range.from, dayCount), to: addDays(range.to, dayCount) };
}

function findRangeError({ from, to }: DayRange, today: DayKey): string | null {
  if (from > to) return 'The first day is after the last day. Change one of them.';
  if (from > today) return 'The first day is in the future. Choose today or an earlier day.';
  if (to >= shiftDay(from, { amount: MAX_PERIOD_YEARS, unit: 'years' }, 1)) {
    return 'A period can be ten years at most. Choose dates that are closer together.';
  }
  return from < FIRST_SUPPORTED_DAY ? 'Choose a first day in 1970 or later.' : null;
}

/** Validates a custom range. A range that ends in the future is shortened to end `today`. */
export function parseCustomRange(range: DayRange, today: DayKey): Result<DayRange> {
  const message = findRangeError(range, today);
  if (message !== null) return createFailure({ code: 'invalid', message });
  return createSuccess(clampRange(range, today));
}
