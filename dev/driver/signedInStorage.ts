import { createRemoteStore } from '../../src/adapters/firebase/remoteStore';
import { createSessionRecord, writeSessionRecord } from '../../src/services/session/sessionStorage';
import type { AccountIdentity } from '../../src/types/auth';
import type { Clock } from '../../src/types/clock';
import type { SessionRecord } from '../../src/types/session';
import { signInNewConnection } from '../backend/accounts';
import { openHeadlessAccount } from '../memory/memoryDiary';
import { createMemoryStorage } from '../memory/memoryStorage';

interface StorageOptions {
  clock: Clock;
  session?: Partial<SessionRecord>;
  isRestored: boolean;
}

/** Returns the localStorage entries of a browser that has signed in as `identity`. */
export async function createSignedInStorage(
  identity: AccountIdentity,
  { clock, session, isRestored }: StorageOptions,
) {
  const connection = await signInNewConnection(identity.userId);
  const storage = createMemoryStorage();
  await writeSessionRecord(storage, { ...createSessionRecord(identity), ...session });

  if (isRestored) {
    const account = await openHeadlessAccount(
      { storage, clock, remote: createRemoteStore(connection) },
      identity.userId,
    );
    await account.sync.syncNow();
    const { blocker } = account.sync.store.getState();
    if (blocker) throw new Error(`Restoring the test account failed: ${blocker}`);
    await account.close();
  }

  const { currentUser, config } = connection.getAuth();
  const tokens = JSON.stringify(currentUser?.toJSON());
  await connection.clearSession();
  return {
    ...Object.fromEntries(storage.values),
    [`firebase:authUser:${config.apiKey}:daytide`]: tokens,
  };
}
