import * as indexedDb from 'idb-keyval';

import { deviceStorage } from '../../src/adapters/device/storage';
import type { KeyValueStore } from '../../src/types/storage';
import { getDeviceState } from './deviceState';

function isPartitionKey(key: string): boolean {
  return key.includes('/records/');
}

/** Keeps the record partitions in IndexedDB, and the small values in AsyncStorage as usual. */
const indexedDbStorage: KeyValueStore = {
  async getMany(keys) {
    const values = await deviceStorage.getMany(keys);
    if (!keys.some(isPartitionKey)) return values;
    const partitions = await indexedDb.getMany<string>([...keys]);
    return values.map((value, index) => partitions[index] ?? value);
  },
  async setMany(entries) {
    for (const [key, value] of entries) {
      await (isPartitionKey(key)
        ? indexedDb.set(key, value)
        : deviceStorage.setMany([[key, value]]));
    }
  },
  async removeMany(keys) {
    await Promise.all([deviceStorage.removeMany(keys), indexedDb.delMany([...keys])]);
  },
  listKeys: async () => [...(await deviceStorage.listKeys()), ...(await indexedDb.keys<string>())],
};

/** Totals since launch, which the benchmark reads. */
export const storageUsage = { callCount: 0, characterCount: 0 };

function recordCall(values: readonly (string | null)[]) {
  storageUsage.callCount += 1;
  for (const value of values) storageUsage.characterCount += value?.length ?? 0;
}

function createBrowserStorage(): KeyValueStore {
  const storage = getDeviceState().usesIndexedDb ? indexedDbStorage : deviceStorage;
  return {
    async getMany(keys) {
      const values = await storage.getMany(keys);
      recordCall(values);
      return values;
    },
    async setMany(entries) {
      if (getDeviceState().isStorageFull) throw new Error('Storage is full (isStorageFull=true)');
      recordCall(entries.map(([, value]) => value));
      await storage.setMany(entries);
    },
    async removeMany(keys) {
      recordCall([]);
      await storage.removeMany(keys);
    },
    async listKeys() {
      const keys = await storage.listKeys();
      recordCall(keys);
      return keys;
    },
  };
}

export const browserStorage = createBrowserStorage();
