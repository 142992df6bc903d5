import { createMemoryDiary } from '../../dev/memory/memoryDiary';
import { createRecordFactory } from '../../dev/sample/recordFactory';
import { loadEvents } from '../../src/services/loadEvents';

export const factory = createRecordFactory('user-1');

/** Opens an in-memory diary that holds `records`, for tests of the logging commands. */
export async function openLoggingDiary(now, records = [], zone = 'UTC') {
  const diary = await createMemoryDiary({ now, zone });
  const { repository } = diary.context;
  await repository.save(records);

  async function readEvents() {
    return loadEvents(repository, await repository.listStoredMonths());
  }
  return { ...diary, repository, readEvents };
}
