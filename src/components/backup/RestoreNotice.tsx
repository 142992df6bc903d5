import { useSyncState } from '../../hooks/useSyncState';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ProgressMeter } from '../common/ProgressMeter';
import { describeDamage } from './backupText';
import { useSustainedFlag } from './useSustainedFlag';

function formatProgress(restoredCount: number, totalCount: number): string {
  const shownCount = Math.min(restoredCount, totalCount);
  return `${shownCount.toLocaleString('en-GB')} of ${totalCount.toLocaleString('en-GB')} records`;
}

/** Shows that this phone does not hold the whole diary yet, and nothing once it does. */
export function RestoreNotice() {
  const restore = useSyncState((state) => state.restore);
  const damagedMonths = useSyncState((state) => state.damagedMonths);
  const isPaused = useSyncState((state) => state.blocker !== null && !state.isSyncing);
  // A new account also starts with a restore, which finds nothing and should pass unseen.
  const isSlow = useSustainedFlag(restore !== null);

  if (!restore) {
    return damagedMonths.length > 0 ? <Notice text={describeDamage(damagedMonths)} /> : null;
  }
  const totalCount = restore.totalCount ?? 0;
  if (totalCount === 0 && !isSlow) return null;
  return (
    <Card title="Restoring your diary">
      {totalCount > 0 && (
        <>
          <ProgressMeter label="Records restored" fraction={restore.restoredCount / totalCount} />
          <AppText bold>{formatProgress(restore.restoredCount, totalCount)}</AppText>
        </>
      )}
      <AppText tone="muted">
        {isPaused ? 'Paused for now.' : 'Recent records come first.'} You can log as usual.
      </AppText>
    </Card>
  );
}
