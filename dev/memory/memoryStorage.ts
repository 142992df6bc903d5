import type { KeyValueStore } from '../../src/types/storage';

export interface MemoryStorage extends KeyValueStore {
  /** The stored values, for a test to inspect or damage. */
  values: Map<string, string>;
}

export function createMemoryStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const values = new Map(initialEntries);
  return {
    values,
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}
