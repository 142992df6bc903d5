import { deleteAccount } from '../../../../src/services/session/deleteAccount';
import { updateSessionRecord } from '../../../../src/services/session/session';
import { signOut } from '../../../../src/services/session/signOut';
import { factory, TEST_USER_ID } from '../../../support/createTestPlatform';
import {
  flushPromises,
  getPhase,
  launchSession,
  launchSignedIn,
  listDiaryKeys,
} from '../../../support/launchSession';

const WITH_RECORDS = {
  records: [factory.buildMedication(), factory.buildSymptom('2026-05-04T08:00+01:00')],
};

const ERASE_STEPS = [
  ['notifications', 'cancelAll'],
  ['documents', 'removeTemporaryFiles'],
  ['auth', 'signOut'],
  ['storage', 'listKeys'],
  ['storage', 'removeMany'],
];

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('signOut', () => {
  test('removes reminders, temporary files, tokens and every stored key', async () => {
    const { session, platform } = await launchSignedIn(WITH_RECORDS);

    await signOut(session);

    expect(platform.notifications.cancelAll).toHaveBeenCalled();
    expect(platform.documents.removeTemporaryFiles).toHaveBeenCalled();
    expect(platform.auth.signOut).toHaveBeenCalled();
    expect(await platform.storage.listKeys()).toEqual([]);
  });

  test('keeps the records on the server', async () => {
    const { session, server } = await launchSignedIn(WITH_RECORDS);

    await signOut(session);

    expect(server.listRecords(TEST_USER_ID, 'symptoms')).toHaveLength(1);
  });

  test.each(ERASE_STEPS)(
    'the next launch completes it after a kill in %s.%s',
    async (service, method) => {
      const { session, platform, device } = await launchSignedIn(WITH_RECORDS);
      const step = jest
        .spyOn(platform[service], method)
        .mockReturnValueOnce(new Promise(() => undefined));
      void signOut(session);
      await flushPromises();
      step.mockClear();

      const nextSession = await launchSession(device);

      expect(step).toHaveBeenCalled();
      expect(getPhase(nextSession).status).toBe('signed-out');
      expect(platform.storage.values.size).toBe(0);
    },
  );

  test.each(ERASE_STEPS)(
    'a failure in %s.%s is reported and can be retried',
    async (service, method) => {
      const { session, platform } = await launchSignedIn(WITH_RECORDS);
      jest.spyOn(platform[service], method).mockRejectedValueOnce(new Error('I/O error'));
      await signOut(session);
      expect(getPhase(session).status).toBe('erase-failed');

      await getPhase(session).retry();

      expect(getPhase(session).status).toBe('signed-out');
      expect(platform.storage.values.size).toBe(0);
    },
  );

  test('removes nothing until the pending erase is stored', async () => {
    const { session, platform, device } = await launchSignedIn(WITH_RECORDS);
    const diaryKeys = listDiaryKeys(device);
    jest.spyOn(platform.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await signOut(session);

    expect(getPhase(session).status).toBe('erase-failed');
    expect(listDiaryKeys(device)).toEqual(diaryKeys);
  });

  test('writes in flight leave nothing behind', async () => {
    const { session, platform, account } = await launchSignedIn();

    await Promise.allSettled([
      account.repository.save([factory.buildMedication()]),
      updateSessionRecord(session, { isQuickUnlockEnabled: true }),
      signOut(session),
    ]);

    expect(await platform.storage.listKeys()).toEqual([]);
  });
});

describe('deleteAccount', () => {
  test('erases the device once the server confirms', async () => {
    const { session, platform } = await launchSignedIn(WITH_RECORDS);

    expect(await deleteAccount(session)).toBe('deleted');

    expect(getPhase(session)).toEqual({ status: 'signed-out', reason: 'account-deleted' });
    expect(await platform.storage.listKeys()).toEqual([]);
  });

  test.each(['failed', 'sign-in-required'])(
    'keeps the diary when the outcome is %s',
    async (outcome) => {
      const { session, platform, device } = await launchSignedIn(WITH_RECORDS);
      const diaryKeys = listDiaryKeys(device);
      platform.auth.deleteAccount.mockResolvedValue(outcome);

      expect(await deleteAccount(session)).toBe(outcome);

      expect(getPhase(session).status).toBe('signed-in');
      expect(listDiaryKeys(device)).toEqual(diaryKeys);
    },
  );

  test('a request interrupted by a kill is remembered at the next launch', async () => {
    const { session, platform, device } = await launchSignedIn(WITH_RECORDS);
    platform.auth.deleteAccount.mockReturnValue(new Promise(() => undefined));
    void deleteAccount(session);
    await flushPromises();

    const nextSession = await launchSession(device);

    expect(getPhase(nextSession).record.isDeletionRequested).toBe(true);
  });

  test('a retry works after sync has reported the account as deleted', async () => {
    const { session, platform, server, account } = await launchSignedIn(WITH_RECORDS);
    platform.auth.deleteAccount.mockResolvedValueOnce('failed');
    await deleteAccount(session);
    server.deleteAccount(TEST_USER_ID);
    await account.sync.syncNow();
    expect(account.sync.store.getState().blocker).toBe('account-deleted');

    expect(await deleteAccount(session)).toBe('deleted');

    expect(await platform.storage.listKeys()).toEqual([]);
  });
});
