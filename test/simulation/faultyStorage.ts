import type { KeyValueStore } from '../../src/types/storage';
import { blockIfKilled, type AppProcess, type World } from './world';

const MAX_LATENCY_MS = 20;

/** `flaky` fails one call in five, and a failed write may still have been stored. */
export const STORAGE_MODES = ['healthy', 'full', 'flaky'] as const;

export interface StorageFaults {
  mode: (typeof STORAGE_MODES)[number];
  /** The process is killed right after this many more writes. */
  writesUntilKill: number;
}

export function createFaultyStorage(
  world: World,
  storage: KeyValueStore,
  faults: StorageFaults,
  appProcess: AppProcess,
): KeyValueStore {
  function throwIfFlaky(): void {
    if (faults.mode === 'flaky' && world.getInteger(10) === 0) throw new Error('I/O error');
  }

  async function runCall<Value>(call: () => Promise<Value>): Promise<Value> {
    await world.sleep(world.getInteger(MAX_LATENCY_MS));
    await blockIfKilled(appProcess);
    throwIfFlaky();
    const value = await call();
    await blockIfKilled(appProcess);
    throwIfFlaky();
    return value;
  }

  function runWrite(write: () => Promise<void>): Promise<void> {
    return runCall(async () => {
      await write();
      if (--faults.writesUntilKill === 0) appProcess.isKilled = true;
    });
  }

  return {
    getMany: (keys) => runCall(() => storage.getMany(keys)),
    listKeys: () => runCall(() => storage.listKeys()),
    removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
    setMany: (entries) =>
      runWrite(async () => {
        if (faults.mode === 'full') throw new Error('No space left on device');
        await storage.setMany(entries);
      }),
  };
}
