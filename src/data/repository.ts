import type { EntityRecord } from '../domain/records/entities';
import { addMonths, getLocalDay, toMonthKey } from '../domain/time/calendar';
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

interface RepositoryOptions {
  userId: string;
  deviceCopy: DeviceCopy;
  clock: Clock;
  onSave: () => void;
}

/** Loads the reference data, the open off periods, and the current and previous months. */
export async function openRepository({
  userId,
  deviceCopy,
  clock,
  onSave,
}: RepositoryOptions): Promise<DiaryRepository> {
  const { cache, diary } = deviceCopy;

  async function loadPartitions(names: readonly PartitionName[]): Promise<void> {
    cache.pin(names);
    await cache.load(names);
    const { months } = diary.store.getState();
    diary.publishPartitions(names.filter((name) => !months[name]));
  }

  async function save(changes: readonly EntityRecord[]): Promise<void> {
    if (changes.length === 0) return;
    const changesByKey = new Map<string, EntityRecord>();
    for (const { entity, record } of changes) {
      const validation = validateRecord(userId, entity, record);
      if (!validation.isValid) throw validation.error;
      changesByKey.set(getRecordKey(validation.change), validation.change);
    }
    const now = clock.now();
    await deviceCopy.commit([...changesByKey.values()], (change) => planSave(cache, change, now));
    onSave();
  }

  const currentMonth = toMonthKey(getLocalDay(clock.now(), clock));
  const recentMonths = [addMonths(currentMonth, -1), currentMonth];
  await loadPartitions([...REFERENCE_ENTITIES, OPEN_OFF_PERIODS, ...recentMonths]);

  return {
    store: diary.store,
    loadMonths: loadPartitions,
    readMonth: async (month) => selectMonthEvents(month, await deviceCopy.readPartition(month)),
    listStoredMonths: () => cache.listMonths(),
    save,
  };
}
