import type { MonthKey } from '../../domain/time/calendar';
import type { SyncState } from '../../types/sync';

/** True while a restore or a damaged partition leaves any of `months` without all its records. */
export function hasIncompleteMonth(
  { restore, damagedMonths }: Pick<SyncState, 'restore' | 'damagedMonths'>,
  months: readonly MonthKey[],
): boolean {
  if (damagedMonths.some((month) => months.includes(month))) return true;
  if (restore === null) return false;
  const { hasReferenceData, completeFromMonth } = restore;
  if (!hasReferenceData || completeFromMonth === null) return true;
  return months.some((month) => month < completeFromMonth);
}
