import { createMemoryDiary, openHeadlessAccount } from '../../../../dev/memory/memoryDiary';
import { createCommandContext } from '../../../../src/services/commands/command';
import {
  mirrorQuickUnlock,
  updateProfile,
} from '../../../../src/services/commands/profileCommands';
import { createTestPlatform, TEST_USER_ID } from '../../../support/createTestPlatform';

async function openUnrestoredAccount() {
  const { platform, controls } = createTestPlatform();
  controls.setTokenUserId(TEST_USER_ID);
  const account = await openHeadlessAccount(platform, TEST_USER_ID);
  return { account, context: createCommandContext(account, platform) };
}

const getProfile = ({ repository }) => repository.store.getState().profile;

test('concurrent updates of different fields are both kept', async () => {
  const { context, account } = await createMemoryDiary({ now: '2026-05-04T10:00Z' });

  await Promise.all([
    updateProfile(context, { textScale: 1.5 }),
    updateProfile(context, { theme: 'dark' }),
  ]);

  expect(getProfile(context)).toMatchObject({ textScale: 1.5, theme: 'dark' });
  await account.close();
});

test('an update is refused until the profile has been restored', async () => {
  const { context } = await openUnrestoredAccount();

  expect(await updateProfile(context, { theme: 'dark' })).toMatchObject({
    refusal: { code: 'restoring' },
  });
});

test('quick unlock is mirrored once the profile has been restored', async () => {
  const { context, account } = await openUnrestoredAccount();
  mirrorQuickUnlock(context, true);

  await account.sync.syncNow();
  await context.mutex.waitForUnlock();

  expect(getProfile(context).quickUnlock).toBe(true);
  await account.close();
});
