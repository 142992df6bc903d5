import * as indexedDb from 'idb-keyval';

import { deviceStorage } from '../../src/adapters/device/storage';
import type { KeyValueStore } from '../../src/types/storage';
import { getDeviceState } from './deviceState';

const indexedDbStorage: KeyValueStore = {
  getMany: async (keys) =>
    (await indexedDb.getMany<string>([...keys])).map((value) => value ?? null),
  setMany: (entries) => indexedDb.setMany(entries.map(([key, value]) => [key, value])),
  removeMany: (keys) => indexedDb.delMany([...keys]),
  listKeys: () => indexedDb.keys<string>(),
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
