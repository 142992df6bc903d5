import { NOT_ENTERED } from '../../domain/emergency/card';
import { useHasReferenceData } from '../../hooks/useHasReferenceData';
import { AppText } from '../common/AppText';

/** During a restore an empty field may still have a value on the server. */
export function MissingValue() {
  const hasReferenceData = useHasReferenceData();
  return <AppText tone="muted">{hasReferenceData ? NOT_ENTERED : 'Not on this phone yet'}</AppText>;
}
