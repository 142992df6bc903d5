export const MATCH_WINDOW_MINUTES = 90;

/** A matching as a linked list, last pair first. */
interface Matching {
  pairCount: number;
  totalDistance: number;
  lastPair: { doseIndex: number; logIndex: number; previous: Matching } | null;
}

const EMPTY_MATCHING: Matching = { pairCount: 0, totalDistance: 0, lastPair: null };

/** Returns `first` on a tie. */
function selectBetter(first: Matching, second: Matching): Matching {
  if (first.pairCount !== second.pairCount) {
    return first.pairCount > second.pairCount ? first : second;
  }
  return first.totalDistance <= second.totalDistance ? first : second;
}

/**
 * Pairs doses with logs one to one within `MATCH_WINDOW_MINUTES`: most pairs first, then least
 * total distance, then the earlier dose. Both arguments are ascending epoch minutes. Returns the
 * log index for each matched dose index.
 *
 * On a line, an optimal matching without crossed pairs always exists, so this is a sequence
 * alignment. Each log updates only the doses within its window, which keeps the cost linear.
 */
export function matchMinutes(
  doseMinutes: readonly number[],
  logMinutes: readonly number[],
): Map<number, number> {
  // Element n is the best matching between the first n doses and the logs visited so far.
  const bestByDoseCount = [EMPTY_MATCHING];
  const getBest = (doseCount: number) => bestByDoseCount[doseCount] ?? EMPTY_MATCHING;
  const getDoseMinute = (doseIndex: number) => doseMinutes[doseIndex] ?? Infinity;
  let windowStart = 0;
  let windowEnd = 0;

  logMinutes.forEach((logMinute, logIndex) => {
    while (getDoseMinute(windowStart) < logMinute - MATCH_WINDOW_MINUTES) windowStart += 1;
    while (getDoseMinute(windowEnd) <= logMinute + MATCH_WINDOW_MINUTES) {
      bestByDoseCount.push(getBest(windowEnd));
      windowEnd += 1;
    }

    let previous = getBest(windowStart);
    for (let doseIndex = windowStart; doseIndex < windowEnd; doseIndex += 1) {
      const withoutDose = getBest(doseIndex);
      const withoutLog = getBest(doseIndex + 1);
      const withPair = {
        pairCount: previous.pairCount + 1,
        totalDistance: previous.totalDistance + Math.abs(getDoseMinute(doseIndex) - logMinute),
        lastPair: { doseIndex, logIndex, previous },
      };
      bestByDoseCount[doseIndex + 1] = selectBetter(
        selectBetter(withoutDose, withoutLog),
        withPair,
      );
      previous = withoutLog;
    }
  });

  const logIndexByDoseIndex = new Map<number, number>();
  for (let pair = getBest(windowEnd).lastPair; pair; pair = pair.previous.lastPair) {
    logIndexByDoseIndex.set(pair.doseIndex, pair.logIndex);
  }
  return logIndexByDoseIndex;
}
