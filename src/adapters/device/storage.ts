import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../../types/storage';

// AsyncStorage rejects an empty batch of writes or removals, so those calls are skipped.
export const deviceStorage: KeyValueStore = {
  async getMany(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value);
  },

  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },

  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  listKeys: () => AsyncStorage.getAllKeys(),
};
