import { withGlobal } from '@sinonjs/fake-timers';
import seedrandom from 'seedrandom';

import { createMemoryServer } from '../../dev/memory/memoryServer';
import type { EntityRecord } from '../../src/domain/records/entities';

export const USER_IDS = ['patient-a', 'patient-b'];

/** Histories start shortly before a month boundary. */
const START_TIME = Date.parse('2026-05-31T23:57:00Z');

export interface SaveAttempt {
  phoneIndex: number;
  change: EntityRecord;
  /** The `updatedAt` of the version that the screen showed before the save, or -1. */
  replacedUpdatedAt: number;
  /** True once `save` has resolved, which is when the screen reports success. */
  isConfirmed: boolean;
}

/** What the phones of one history share: virtual time, randomness, the server and the audit log. */
export function createWorld(seed: number) {
  const timers = withGlobal(globalThis).install({
    now: START_TIME,
    toFake: ['setTimeout', 'clearTimeout'],
  });
  const getRandom = seedrandom.alea(String(seed));
  const server = createMemoryServer(() => timers.now);
  for (const userId of USER_IDS) {
    server.createAccount({ userId, accountId: userId, displayName: userId });
  }

  return {
    timers,
    server,
    saveAttempts: [] as SaveAttempt[],
    /** Every write that the server evaluated, whether it was accepted or stale. */
    receivedWrites: [] as EntityRecord[],
    getInteger: (limit: number) => Math.floor(getRandom() * limit),
    sleep: (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs)),
  };
}

export type World = ReturnType<typeof createWorld>;

/** One run of the app. After a kill, none of its storage or network calls ever settles. */
export interface AppProcess {
  isKilled: boolean;
}

export async function blockIfKilled(appProcess: AppProcess): Promise<void> {
  if (appProcess.isKilled) await new Promise(() => undefined);
}
