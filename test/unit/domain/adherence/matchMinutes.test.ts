import fc from 'fast-check';

import { matchMinutes } from '../../../../src/domain/adherence/matchMinutes';

/** Tries every assignment, crossed pairs included. */
function findBestScore([dose, ...otherDoses]: number[], logs: number[]) {
  if (dose === undefined) return { pairCount: 0, distance: 0 };
  const scores = logs.flatMap((log, index) => {
    if (Math.abs(log - dose) > 90) return [];
    const rest = findBestScore(otherDoses, logs.toSpliced(index, 1));
    return { pairCount: rest.pairCount + 1, distance: rest.distance + Math.abs(log - dose) };
  });
  return [findBestScore(otherDoses, logs), ...scores].sort(
    (first, second) => second.pairCount - first.pairCount || first.distance - second.distance,
  )[0];
}

const ascendingMinutes = fc
  .array(fc.integer({ min: 0, max: 60 }), { maxLength: 6 })
  .map((values) => values.map((value) => value * 10).sort((first, second) => first - second));

test('finds as many pairs, at as small a distance, as brute force', () => {
  fc.assert(
    fc.property(ascendingMinutes, ascendingMinutes, (doses, logs) => {
      const pairs = [...matchMinutes(doses, logs)];
      const distance = pairs.reduce(
        (sum, [dose, log]) => sum + Math.abs(doses[dose] - logs[log]),
        0,
      );
      expect({ pairCount: pairs.length, distance }).toEqual(findBestScore(doses, logs));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('uses each log at most once', () => {
  fc.assert(
    fc.property(ascendingMinutes, ascendingMinutes, (doses, logs) => {
      const pairs = matchMinutes(doses, logs);
      expect(new Set(pairs.values()).size).toBe(pairs.size);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  [-91, 0],
  [-90, 1],
  [90, 1],
  [91, 0],
])('a log at %d minutes from the dose makes %d pairs', (logMinute, expectedCount) => {
  expect(matchMinutes([0], [logMinute]).size).toBe(expectedCount);
});

test('a log midway between two doses matches the earlier one', () => {
  expect([...matchMinutes([0, 120], [60]).keys()]).toEqual([0]);
});
