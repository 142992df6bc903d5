import { openAccount } from '../../src/services/account';
import { createCommandContext } from '../../src/services/commands/command';
import type { Account } from '../../src/types/account';
import type { Platform } from '../../src/types/platform';
import { createManualClock } from './manualClock';
import { createMemoryServer } from './memoryServer';
import { createMemoryStorage } from './memoryStorage';

type Signals = Pick<Platform, 'network' | 'lifecycle'>;

const STATIC_SIGNALS: Signals = {
  network: { subscribe: () => () => undefined },
  lifecycle: { getVisibility: () => 'active', subscribe: () => () => undefined },
};

/** Opens an account outside the app. By default the network and visibility never change. */
export async function openHeadlessAccount(
  platform: Pick<Platform, 'storage' | 'clock' | 'remote'> & Partial<Signals>,
  userId: string,
): Promise<Account> {
  const result = await openAccount({ ...STATIC_SIGNALS, ...platform }, userId);
  if (result.status !== 'opened') throw new Error(`openAccount returned "${result.status}"`);
  return result.account;
}

interface MemoryDiaryOptions {
  /** An ISO 8601 time. */
  now: string;
  /** An IANA time zone. */
  zone?: string;
  userId?: string;
}

/** Opens a new account that holds only its profile. Automatic sync is not started. */
export async function createMemoryDiary({ now, zone, userId = 'user-1' }: MemoryDiaryOptions) {
  const clock = createManualClock(now, zone);
  const storage = createMemoryStorage();
  const server = createMemoryServer();
  server.createAccount({ userId, accountId: 'ABCD-EFGH-JKMN', displayName: 'Alex Morgan' });
  const account = await openHeadlessAccount({ storage, clock, remote: server.remote }, userId);
  await account.sync.syncNow();

  let idCount = 0;
  const createId = () => `id-${String(++idCount).padStart(6, '0')}`;
  const context = createCommandContext(account, { clock, createId });
  return { context, account, clock, storage, server };
}
