import { randomUUID } from 'node:crypto';

import { createMemoryServer } from '../../dev/memory/memoryServer';
import { testRemoteContract } from './remoteContract';

let serverTime = Date.now();
const server = createMemoryServer(() => ++serverTime);

testRemoteContract(async () => {
  const userId = randomUUID();
  server.createAccount({ userId, accountId: 'ABCD-EFGH', displayName: 'Alex' });
  return {
    userId,
    remote: server.connect(() => userId),
    signedOutRemote: server.connect(() => null),
    seedRecords: (changes) => server.seedRecords(userId, changes),
    deleteAccount: () => server.deleteAccount(userId),
  };
});
