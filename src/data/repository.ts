import type { EntityRecord } from '../domain/records/entities';
import { getLocalDay, listRecentMonths } from '../domain/time/calendar';
import type { Clock } from '../types/clock';
import type { DiaryRepository } from '../types/diary';
import { planSave, validateRecord } from './changePlanner';
import type { DeviceCopy } from './deviceCopy';
import { selectMonthEvents } from './diaryStore';
import {
  getRecordKey,
  OPEN_OFF_PERIODS,
  REFERENCE_ENTITIES,
  type PartitionName,
} from './partition';

/** Loads the reference data, the open off periods, and the current and previous months. */
export async function openRepository(
  userId: string,
  deviceCopy: DeviceCopy,
  clock: Clock,
): Promise<DiaryRepository> {
  const { cache, diary } = deviceCopy;

  async function loadPartitions(names: readonly PartitionName[]): Promise<void> {
    cache.pin(names);
    await cache.load(names);
    const { months } = diary.store.getState();
    diary.publishPartitions(names.filter((name) => !months[name]));
  }

  async function save(changes: readonly EntityRecord[]): Promise<void> {
    const changesByKey = new Map<string, EntityRecord>();
    for (const { entity, record } of changes) {
      const validation = validateRecord(userId, entity, record);
      if (!validation.isValid) throw validation.error;
      changesByKey.set(getRecordKey(validation.change), validation.change);
    }
    const now = clock.now();
    // Distinct stamps let a pull's checksum tell the records of one save apart.
    await deviceCopy.commit([...changesByKey.values()], (change, index) =>
      planSave(cache, change, now + index),
    );
  }

  const recentMonths = listRecentMonths(getLocalDay(clock.now(), clock));
  await loadPartitions([...REFERENCE_ENTITIES, OPEN_OFF_PERIODS]);
  // The emergency card must open without them. A screen that needs a month reads it again.
  await loadPartitions(recentMonths).catch(() => undefined);

  return {
    store: diary.store,
    loadMonths: loadPartitions,
    readMonth: async (month) => selectMonthEvents(month, await deviceCopy.readPartition(month)),
    listStoredMonths: () => cache.listMonths(),
    save,
  };
}
