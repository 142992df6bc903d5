import type { SecretStore } from '../../src/types/storage';

export function createMemorySecretStore(entries = new Map<string, string>()): SecretStore {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    removeItem: async (key) => {
      entries.delete(key);
    },
  };
}
