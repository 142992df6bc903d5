import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceCopy } from '../../data/deviceCopy';
import { isMonthPartition, REFERENCE_ENTITIES } from '../../data/partition';
import type { RestoreProgress, SyncState } from '../../types/sync';
import { getRestoreProgress } from './restore';

/** The progress while only reference data is missing: every month is complete. */
const REFERENCE_REFILL: RestoreProgress = {
  hasReferenceData: false,
  completeFromMonth: '1970-01',
  restoredCount: 0,
  totalCount: null,
};

function selectRestore({ status, pullState }: DeviceCopy): RestoreProgress | null {
  const { restore } = pullState.getState();
  const { damagedPartitions } = status.getState();
  const progress = restore && getRestoreProgress(restore);
  const isReferenceDamaged = REFERENCE_ENTITIES.some((name) => damagedPartitions.includes(name));
  if (!isReferenceDamaged) return progress;
  return progress ? { ...progress, hasReferenceData: false } : REFERENCE_REFILL;
}

function selectStoredState(deviceCopy: DeviceCopy): Omit<SyncState, 'isSyncing' | 'blocker'> {
  const { pendingCountByEntity, refusedCount, damagedPartitions } = deviceCopy.status.getState();
  return {
    pendingCount: Object.values(pendingCountByEntity).reduce((sum, count) => sum + count, 0),
    pendingCountByEntity,
    refusedCount,
    lastSyncedAt: deviceCopy.pullState.getState().lastSyncedAt,
    restore: selectRestore(deviceCopy),
    damagedMonths: damagedPartitions.filter(isMonthPartition),
  };
}

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** Follows the device copy. The controller sets `isSyncing` and `blocker`. */
export function createSyncStore(deviceCopy: DeviceCopy): StoreApi<SyncState> {
  const store = createStore<SyncState>(() => ({
    ...selectStoredState(deviceCopy),
    isSyncing: false,
    blocker: deviceCopy.pullState.getState().isAccountDeleted ? 'account-deleted' : null,
  }));

  function publishState(): void {
    const next = selectStoredState(deviceCopy);
    store.setState((state) =>
      keepIfEqual(state, {
        ...state,
        ...next,
        pendingCountByEntity: keepIfEqual(state.pendingCountByEntity, next.pendingCountByEntity),
        restore: keepIfEqual(state.restore, next.restore),
        damagedMonths: keepIfEqual(state.damagedMonths, next.damagedMonths),
      }),
    );
  }

  deviceCopy.status.subscribe(publishState);
  deviceCopy.pullState.subscribe(publishState);
  return store;
}
