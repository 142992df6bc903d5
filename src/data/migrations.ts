import type { KeyValueStore } from '../types/storage';
import { createValueStore, getAccountPrefix, type ValueStore } from './valueStore';

/** Must be idempotent: after a process kill it runs again on partly migrated values. */
type Migration = (values: ValueStore) => Promise<void>;

/** `MIGRATIONS[index]` upgrades format `index + 1` to format `index + 2`. Append only. */
const MIGRATIONS: readonly Migration[] = [];

/** Upgrades an account's values to the current format. A newer format is left untouched. */
export async function migrateDeviceCopy(
  storage: KeyValueStore,
  userId: string,
  migrations = MIGRATIONS,
): Promise<'current' | 'newer-format'> {
  const formatKey = `${getAccountPrefix(userId)}format`;
  const currentFormat = migrations.length + 1;
  const writeFormat = (format: number) => storage.setMany([[formatKey, String(format)]]);

  const [text = null] = await storage.getMany([formatKey]);
  // Every launch migrates, so a damaged number was most likely the current one. Rejecting would
  // make the emergency card unreachable at every launch.
  if (text === null || !/^[1-9]\d*$/.test(text)) {
    // On a full disk the next launch repeats this write.
    await writeFormat(currentFormat).catch(() => undefined);
    return 'current';
  }

  let format = Number(text);
  if (format > currentFormat) return 'newer-format';
  for (const migrate of migrations.slice(format - 1)) {
    await migrate(createValueStore(storage, userId));
    await writeFormat(++format);
  }
  return 'current';
}
