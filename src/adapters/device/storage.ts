import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore } from '../../types/storage';

/**
 * On iOS, AsyncStorage keeps values of up to 1,024 characters in a shared manifest and longer ones
 * in files. When a value shrinks, it deletes the file before it writes the manifest, so a process
 * kill in between loses the key. This prefix keeps every value in an atomically replaced file.
 * It is part of the stored format and must not change.
 */
const VALUE_PREFIX = Platform.OS === 'ios' ? ' '.repeat(1025) : '';

/** iOS reports an unreadable value once, and reports its key as absent afterwards. */
const unreadableKeys = new Set<string>();

function recordUnreadableKeys(errors?: readonly (Error | null)[] | null): void {
  for (const error of errors ?? []) {
    if (error && 'key' in error && typeof error.key === 'string') unreadableKeys.add(error.key);
  }
}

/** `multiSet` and `multiRemove` reject with an array of errors. */
function throwFirstError(rejection: unknown): never {
  throw Array.isArray(rejection) ? rejection[0] : rejection;
}

// AsyncStorage rejects an empty batch of writes or removals, so those calls are skipped.
export const deviceStorage: KeyValueStore = {
  async getMany(keys) {
    const entries = await AsyncStorage.multiGet(keys, recordUnreadableKeys);
    return entries.map(([key, value]) => {
      if (value !== null) return value.slice(VALUE_PREFIX.length);
      if (unreadableKeys.has(key)) throw new Error(`The value of key "${key}" is unreadable.`);
      return null;
    });
  },

  async setMany(entries) {
    if (entries.length === 0) return;
    const storedEntries = entries.map(([key, value]) => [key, VALUE_PREFIX + value] as const);
    await AsyncStorage.multiSet(storedEntries).catch(throwFirstError);
  },

  async removeMany(keys) {
    if (keys.length === 0) return;
    await AsyncStorage.multiRemove(keys).catch(throwFirstError);
    keys.forEach((key) => unreadableKeys.delete(key));
  },

  listKeys: () => AsyncStorage.getAllKeys(),
};
