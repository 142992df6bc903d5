import type { SyncState } from '../types/sync';

/** False while part of the diary is only in the backup. */
export function isDiaryComplete({ restore, damagedMonths }: SyncState): boolean {
  return restore === null && damagedMonths.length === 0;
}

/** False while a new device still waits for the profile, card, medications and contacts. */
export function hasReferenceData({ restore }: SyncState): boolean {
  return restore?.hasReferenceData ?? true;
}
