import { createManualClock } from '../../dev/memory/manualClock';
import { openHeadlessAccount } from '../../dev/memory/memoryDiary';
import { createMemoryServer, type MemoryServer } from '../../dev/memory/memoryServer';
import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { createRecordFactory } from '../../dev/sample/recordFactory';
import { HOUR_MS } from '../../src/domain/time/calendar';
import type { AppVisibility } from '../../src/types/device';

export const USER_ID = 'user-1';
export const NOW = '2026-05-20T10:00Z';
export const KEY_PREFIX = `diary/${USER_ID}/`;
export const factory = createRecordFactory(USER_ID);

/** Builds `count` symptoms, going back from `NOW` in steps of `intervalMs`. */
export function buildSymptoms(count: number, intervalMs = HOUR_MS, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    factory.buildSymptom(
      { instant: Date.parse(NOW) - index * intervalMs, offsetMinutes: 0 },
      fields,
    ),
  );
}

export function editRecord<Change extends { record: object }>(
  change: Change,
  fields: Partial<Change['record']>,
): Change {
  return { ...change, record: { ...change.record, ...fields } };
}

export function createServer(): MemoryServer {
  const server = createMemoryServer(() => Date.now());
  server.createAccount({ userId: USER_ID, accountId: 'ABCD-EFGH', displayName: 'Alex' });
  return server;
}

/** Opens the account on one phone. Pass the result in again to relaunch that phone. */
export async function launchPhone({
  server = createServer(),
  storage = createMemoryStorage(),
  clock = createManualClock(NOW),
} = {}) {
  const remote = { ...server.remote };
  const network = { subscribe: jest.fn((_listener) => () => undefined) };
  const lifecycle = {
    getVisibility: (): AppVisibility => 'active',
    subscribe: jest.fn((_listener) => () => undefined),
  };
  const account = await openHeadlessAccount(
    { storage, clock, remote, network, lifecycle },
    USER_ID,
  );
  return {
    ...account,
    server,
    storage,
    clock,
    remote,
    getDiary: account.repository.store.getState,
    getSyncState: account.sync.store.getState,
    setConnected: (isConnected: boolean) => network.subscribe.mock.lastCall?.[0](isConnected),
    setVisibility: (visibility: AppVisibility) =>
      lifecycle.subscribe.mock.lastCall?.[0](visibility),
  };
}
