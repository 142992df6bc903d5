import { openHeadlessAccount } from '../../dev/memory/memoryDiary';
import type { EntityRecord } from '../../src/domain/records/entities';
import { createSessionRecord, writeSessionRecord } from '../../src/services/session/sessionStorage';
import type { SessionRecord } from '../../src/types/session';
import { TEST_IDENTITY, TEST_USER_ID, type TestDevice } from './createTestPlatform';

export interface SessionSeed {
  /** Stored on both the server and the device. Build them for `TEST_USER_ID`. */
  records?: readonly EntityRecord[];
  sessionRecord?: Partial<SessionRecord>;
}

/** Leaves the device as a completed sign-in and restore would. */
export async function seedSession(
  { platform, server, controls }: TestDevice,
  { records = [], sessionRecord }: SessionSeed = {},
) {
  controls.setTokenUserId(TEST_USER_ID);
  server.seedRecords(TEST_USER_ID, records);
  const account = await openHeadlessAccount(platform, TEST_USER_ID);
  await account.sync.syncNow();
  await account.close();
  const { blocker } = account.sync.store.getState();
  if (blocker) throw new Error(`Restoring records failed with blocker "${blocker}"`);

  await writeSessionRecord(platform.storage, {
    ...createSessionRecord(TEST_IDENTITY),
    ...sessionRecord,
  });
}
