import fc from 'fast-check';

import { parseCustomRange, resolvePeriod } from '../../../../src/domain/summary/period';
import { addDays } from '../../../../src/domain/time/calendar';

const TODAY = '2026-05-20';

test.each([
  ['two-weeks', TODAY, '2026-05-07'],
  ['one-month', TODAY, '2026-04-21'],
  ['one-month', '2026-03-31', '2026-03-01'],
  ['three-months', TODAY, '2026-02-21'],
])('the preset %s on %s starts on %s', (base, today, from) => {
  expect(resolvePeriod({ base, stepCount: 0 }, today)).toEqual({ from, to: today });
});

test('stepping to an earlier period neither skips nor repeats a day', () => {
  const bases = [
    'two-weeks',
    'one-month',
    'three-months',
    { from: '2026-01-05', to: '2026-01-14' },
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...bases),
      fc.nat(1500),
      fc.nat(60),
      (base, dayCount, stepCount) => {
        const today = addDays(TODAY, dayCount);
        const later = resolvePeriod({ base, stepCount: -stepCount }, today);
        const earlier = resolvePeriod({ base, stepCount: -stepCount - 1 }, today);
        expect(addDays(earlier.to, 1)).toBe(later.from);
      },
    ),
    { seed: 1 },
  );
});

test('stepping a custom period later stops at today', () => {
  const base = { from: '2026-05-06', to: '2026-05-15' };
  expect(resolvePeriod({ base, stepCount: 1 }, TODAY)).toEqual({ from: '2026-05-16', to: TODAY });
});

test('a custom period of exactly ten years is accepted', () => {
  expect(parseCustomRange({ from: '2016-05-21', to: TODAY }, TODAY).ok).toBe(true);
});

test('a custom period that ends in the future ends today', () => {
  const result = parseCustomRange({ from: '2026-05-01', to: '2026-05-31' }, TODAY);
  expect(result.value).toEqual({ from: '2026-05-01', to: TODAY });
});

test.each([
  ['2016-05-20', TODAY, 'ten years at most'],
  ['2026-05-10', '2026-05-09', 'after the last day'],
  ['2026-05-21', '2026-05-30', 'in the future'],
  ['0026-05-01', '0026-05-30', '1970 or later'],
])('the custom period %s to %s is refused: %s', (from, to, expectedMessage) => {
  expect(parseCustomRange({ from, to }, TODAY).refusal.message).toContain(expectedMessage);
});
