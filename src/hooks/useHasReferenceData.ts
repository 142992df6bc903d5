import { hasReferenceData } from '../services/completeness';
import { useSyncState } from './useSyncState';

/** False while a new device still waits for the profile, card, medications and contacts. */
export function useHasReferenceData(): boolean {
  return useSyncState(hasReferenceData);
}
