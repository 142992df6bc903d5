// Recovers damaged values from the copies that the rest of the device's storage holds.

import type { EntityRecord } from '../domain/records/entities';
import type { DeviceCopy } from './deviceCopy';
import { mergeRecords } from './mergeRecords';
import { getItemChange, type SegmentSummary } from './outboxSegment';
import {
  listEntityRecords,
  listPartitionNames,
  OPEN_OFF_PERIODS,
  REFERENCE_ENTITIES,
  type PartitionName,
} from './partition';

async function scanPartitions(
  deviceCopy: DeviceCopy,
  visit: (records: EntityRecord[]) => Promise<void>,
): Promise<void> {
  const months = await deviceCopy.cache.listMonths();
  for (const name of [...REFERENCE_ENTITIES, OPEN_OFF_PERIODS, ...months]) {
    await visit(listEntityRecords(await deviceCopy.readPartition(name)));
  }
}

/** Puts back the records of the partitions `names` that other partitions or the outbox hold. */
export async function rebuildPartitions(
  deviceCopy: DeviceCopy,
  names: readonly PartitionName[],
): Promise<void> {
  function mergeLostRecords(records: readonly EntityRecord[]): Promise<void> {
    const lostRecords = records.filter((record) =>
      listPartitionNames(record).some((name) => names.includes(name)),
    );
    return mergeRecords(deviceCopy, lostRecords);
  }

  await scanPartitions(deviceCopy, mergeLostRecords);
  for (const { index } of deviceCopy.getJournalState().segments) {
    const items = await deviceCopy.accessOutbox((outbox) => outbox.readItems(index));
    await mergeLostRecords(items?.map(getItemChange) ?? []);
  }
}

/** Queues every record that the damaged `segment` may have held, then quarantines it. */
export async function requeueSegment(
  deviceCopy: DeviceCopy,
  segment: SegmentSummary,
): Promise<void> {
  await scanPartitions(deviceCopy, (records) => {
    const candidates = records.filter(({ record }) => record.updatedAt >= segment.minUpdatedAt);
    return mergeRecords(deviceCopy, candidates, { needsUpload: true });
  });
  await deviceCopy.accessOutbox((outbox) => outbox.quarantineSegment(segment.index));
}
