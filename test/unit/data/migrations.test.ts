import { createManualClock } from '../../../dev/memory/manualClock';
import { openHeadlessAccount } from '../../../dev/memory/memoryDiary';
import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { migrateDeviceCopy } from '../../../src/data/migrations';
import { createServer, KEY_PREFIX, NOW, USER_ID } from '../../support/syncHarness';

const FORMAT_KEY = `${KEY_PREFIX}format`;

test('a new device copy starts at the current format and runs no migration', async () => {
  const storage = createMemoryStorage();
  const migration = jest.fn();

  await migrateDeviceCopy(storage, USER_ID, [migration]);

  expect(migration).not.toHaveBeenCalled();
  expect(storage.values.get(FORMAT_KEY)).toBe('2');
});

test('runs only the outstanding migrations, in order', async () => {
  const storage = createMemoryStorage([[FORMAT_KEY, '2']]);
  const targetFormats: number[] = [];
  const migrations = [2, 3, 4].map((format) => async () => void targetFormats.push(format));

  await migrateDeviceCopy(storage, USER_ID, migrations);

  expect(targetFormats).toEqual([3, 4]);
  expect(storage.values.get(FORMAT_KEY)).toBe('4');
});

test('resumes at the migration that failed', async () => {
  const storage = createMemoryStorage([[FORMAT_KEY, '1']]);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('Disk full'))];
  await expect(migrateDeviceCopy(storage, USER_ID, migrations)).rejects.toThrow('Disk full');

  await migrateDeviceCopy(storage, USER_ID, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2]);
});

test('a copy with a newer format is not opened or changed', async () => {
  const entries = [
    [FORMAT_KEY, '99'],
    [`${KEY_PREFIX}journal`, 'unknown layout'],
  ] as const;
  const storage = createMemoryStorage(entries);
  const platform = { storage, clock: createManualClock(NOW), remote: createServer().remote };

  await expect(openHeadlessAccount(platform, USER_ID)).rejects.toThrow('newer-format');

  expect([...storage.values]).toEqual(entries);
});

test('a damaged format number is replaced by the current one', async () => {
  const storage = createMemoryStorage([[FORMAT_KEY, '']]);

  expect(await migrateDeviceCopy(storage, USER_ID, [jest.fn()])).toBe('current');
  expect(storage.values.get(FORMAT_KEY)).toBe('2');
});
