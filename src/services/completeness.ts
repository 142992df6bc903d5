import type { MonthKey } from '../domain/time/calendar';
import type { SyncState } from '../types/sync';

/** False while part of the diary is only in the backup. */
export function isDiaryComplete({ restore, damagedMonths }: SyncState): boolean {
  return restore === null && damagedMonths.length === 0;
}

/** False while a new device still waits for the profile, card, medications and contacts. */
export function hasReferenceData({ restore }: SyncState): boolean {
  return restore?.hasReferenceData ?? true;
}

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
