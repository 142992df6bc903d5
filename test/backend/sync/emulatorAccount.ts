import { randomUUID } from 'node:crypto';

import { provisionAccount, signInNewConnection } from '../../../dev/backend/accounts';
import { createManualClock } from '../../../dev/memory/manualClock';
import { openHeadlessAccount } from '../../../dev/memory/memoryDiary';
import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { createRecordFactory } from '../../../dev/sample/recordFactory';
import { createRemoteStore } from '../../../src/adapters/firebase/remoteStore';
import { createMeteredRemote } from '../../support/meteredRemote';
import { NOW } from '../../support/syncHarness';

export async function createUser(): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  return (await provisionAccount({ email, displayName: 'Alex' })).userId;
}

/** Opens `userId` on a new phone that uses the real adapter against the emulators. */
export async function connectPhone(userId: string) {
  const connection = await signInNewConnection(userId);
  const { remote, usage } = createMeteredRemote(createRemoteStore(connection));
  const clock = createManualClock(NOW);
  const account = await openHeadlessAccount(
    { storage: createMemoryStorage(), clock, remote },
    userId,
  );
  return { ...account, connection, clock, usage, factory: createRecordFactory(userId) };
}
