import type { EntityRecord } from '../domain/records/entities';
import { planMerge } from './changePlanner';
import type { DeviceCopy } from './deviceCopy';

/**
 * Durably stores each of `changes` unless the device holds a newer version. It works through one
 * origin partition at a time, which bounds memory use however many months `changes` span.
 */
export async function mergeRecords(
  deviceCopy: DeviceCopy,
  changes: readonly EntityRecord[],
  { needsUpload = false } = {},
): Promise<void> {
  const changesByOrigin = new Map<string, EntityRecord[]>();
  for (const change of changes) {
    const origin = 'originMonth' in change.record ? change.record.originMonth : change.entity;
    const group = changesByOrigin.get(origin) ?? [];
    group.push(change);
    changesByOrigin.set(origin, group);
  }
  for (const group of changesByOrigin.values()) {
    await deviceCopy.commit(group, (change) => planMerge(deviceCopy.cache, change, needsUpload));
    await deviceCopy.checkpoint();
  }
}
