import type { OffPeriod } from '../records/events';
import { toEpochMinute } from '../time/calendar';
import { sortOffPeriods } from './offTime';

/** An open period occupies all time from its start onward. */
function getEndMinute({ endAt }: OffPeriod): number {
  return endAt === null ? Infinity : toEpochMinute(endAt);
}

/** Compares whole minutes, so periods whose displayed times only touch do not overlap. */
export function hasOverlap(first: OffPeriod, second: OffPeriod): boolean {
  return (
    toEpochMinute(first.startAt) < getEndMinute(second) &&
    toEpochMinute(second.startAt) < getEndMinute(first)
  );
}

/** Returns the id of every period that overlaps another, which only two devices can produce. */
export function collectOverlappingIds(periods: readonly OffPeriod[]): Set<string> {
  const ids = new Set<string>();
  let unfinished: OffPeriod[] = [];
  for (const period of sortOffPeriods(periods)) {
    unfinished = unfinished.filter((other) => getEndMinute(other) > toEpochMinute(period.startAt));
    for (const other of unfinished) {
      if (hasOverlap(other, period)) ids.add(other.id).add(period.id);
    }
    unfinished.push(period);
  }
  return ids;
}
