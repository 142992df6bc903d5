import type { PartitionName } from '../../data/partition';
import { rebuildPartitions } from '../../data/repair';
import { ENTITY_NAMES, type EntityName } from '../../domain/records/entities';
import { MINUTE_MS, type Instant } from '../../domain/time/calendar';
import type { SyncBlocker } from '../../types/sync';
import { recordFailure, recordSuccess } from './passOutcome';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { refillPartition } from './refill';
import { restoreDiary } from './restore';
import { recheckUnreadable } from './storeDocuments';
import type { SyncContext } from './syncContext';

/** This soon after a full pull, the pull after an upload reads only the uploaded entities. */
const FULL_PULL_INTERVAL_MS = 2 * MINUTE_MS;

/** The steps of a sync pass, and what they remember between the passes of one launch. */
export function createSyncPass() {
  const rebuiltPartitions = new Set<PartitionName>();
  let hasNewSaves = false;
  let hasRecheckedUnreadable = false;
  let lastFullPullAt: Instant | null = null;

  async function rebuildDamagedPartitions({ deviceCopy }: SyncContext): Promise<void> {
    const { damagedPartitions } = deviceCopy.status.getState();
    const names = damagedPartitions.filter((name) => !rebuiltPartitions.has(name));
    if (names.length === 0) return;
    await rebuildPartitions(deviceCopy, names);
    for (const name of names) rebuiltPartitions.add(name);
  }

  function pushSaves(context: SyncContext): Promise<EntityName[]> {
    hasNewSaves = false;
    return pushOutbox(context);
  }

  async function runSteps(context: SyncContext, needsFullPull: boolean): Promise<void> {
    const { deviceCopy, clock } = context;
    const previousFullPullAt = needsFullPull ? null : lastFullPullAt;
    // If this pass fails, the next one pulls everything.
    lastFullPullAt = null;

    await rebuildDamagedPartitions(context);
    const sentEntities = await pushSaves(context);
    for (const name of [...rebuiltPartitions]) {
      await refillPartition(context, name);
      rebuiltPartitions.delete(name);
    }

    const { restore } = deviceCopy.pullState.getState();
    if (restore) {
      await restoreDiary(context, restore, async () => {
        if (hasNewSaves) await pushSaves(context);
      });
    }

    const hasRecentFullPull =
      previousFullPullAt !== null &&
      Math.abs(clock.now() - previousFullPullAt) < FULL_PULL_INTERVAL_MS;
    await pullChanges(context, hasRecentFullPull ? sentEntities : ENTITY_NAMES);
    lastFullPullAt = hasRecentFullPull ? previousFullPullAt : clock.now();

    if (!hasRecheckedUnreadable) await recheckUnreadable(context);
    hasRecheckedUnreadable = true;
  }

  return {
    /** Lets a running restore upload between two pages. */
    notifySave(): void {
      hasNewSaves = true;
    },
    /** Never rejects. */
    run: (context: SyncContext, needsFullPull: boolean): Promise<SyncBlocker | null> =>
      runSteps(context, needsFullPull)
        .then(() => recordSuccess(context))
        .catch((error: unknown) => recordFailure(context, error)),
  };
}
