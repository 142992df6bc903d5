import { loadSession } from '../../../../src/services/session/launch';
import { APPEARANCE_KEY, SESSION_KEY } from '../../../../src/services/session/sessionStorage';
import { signOut } from '../../../../src/services/session/signOut';
import { createTestPlatform, factory, TEST_USER_ID } from '../../../support/createTestPlatform';
import {
  createSignedInDevice,
  getPhase,
  launchSession,
  launchSignedIn,
  listDiaryKeys,
} from '../../../support/launchSession';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  test('a fresh install is signed out after one storage call', async () => {
    const device = createTestPlatform();
    const getMany = jest.spyOn(device.platform.storage, 'getMany');

    const session = await launchSession(device);

    expect(getPhase(session)).toEqual({ status: 'signed-out', reason: 'no-session' });
    expect(getMany).toHaveBeenCalledTimes(1);
  });

  test('tokens that survived a reinstall are discarded', async () => {
    const device = createTestPlatform();
    device.controls.setTokenUserId(TEST_USER_ID);

    expect(getPhase(await launchSession(device)).status).toBe('signed-out');
    expect(device.platform.auth.signOut).toHaveBeenCalled();
  });

  test('opens the diary while every network request hangs', async () => {
    const device = await createSignedInDevice();
    const { remote } = device.platform;
    for (const method of Object.keys(remote)) remote[method] = () => new Promise(() => undefined);

    const session = await launchSession(device);

    expect(session.store.getState()).toMatchObject({
      phase: { status: 'signed-in' },
      isLocked: false,
    });
  });

  test('a failed read of the session is an error, not a sign-out', async () => {
    const device = await createSignedInDevice();
    jest.spyOn(device.platform.storage, 'getMany').mockRejectedValue(new Error('I/O error'));

    expect(getPhase(await launchSession(device)).status).toBe('read-failed');
  });

  test('a failed read of the diary is an error, not an empty diary', async () => {
    const device = await createSignedInDevice();
    const { getMany } = device.platform.storage;
    jest
      .spyOn(device.platform.storage, 'getMany')
      .mockImplementationOnce(getMany)
      .mockRejectedValue(new Error('I/O error'));

    expect(getPhase(await launchSession(device)).status).toBe('read-failed');
  });

  test('a retry after a failed read opens the diary', async () => {
    const device = await createSignedInDevice();
    const getMany = jest.spyOn(device.platform.storage, 'getMany');
    getMany.mockRejectedValue(new Error('I/O error'));
    const session = await launchSession(device);
    getMany.mockRestore();

    await loadSession(session);

    expect(getPhase(session).status).toBe('signed-in');
  });

  test.each(['{"version":1,"ident', '{"version":1}', 'null', ''])(
    'the damaged session record %j requires sign-in and keeps the diary',
    async (text) => {
      const device = await createSignedInDevice();
      const diaryKeys = listDiaryKeys(device);
      device.platform.storage.values.set(SESSION_KEY, text);

      const session = await launchSession(device);

      expect(getPhase(session)).toEqual({ status: 'signed-out', reason: 'damaged-session' });
      expect(listDiaryKeys(device)).toEqual(diaryKeys);
    },
  );

  test.each([
    [SESSION_KEY, '{"version":2}'],
    [`diary/${TEST_USER_ID}/format`, '999'],
  ])('a newer format in %s leaves storage untouched', async (key, value) => {
    const device = await createSignedInDevice();
    const { values } = device.platform.storage;
    values.set(key, value);
    const valuesBefore = new Map(values);

    const session = await launchSession(device);

    expect(getPhase(session).status).toBe('newer-format');
    expect(values).toEqual(valuesBefore);
  });
});

describe('appearance', () => {
  const LARGE_DARK = { theme: 'dark', textScale: 1.6 };
  const profile = factory.buildProfile(LARGE_DARK);

  test('follows a profile that arrives from another device', async () => {
    const { session, server, account } = await launchSignedIn();
    server.seedRecords(TEST_USER_ID, [profile]);

    await account.sync.syncNow();

    expect(session.store.getState().appearance).toEqual(LARGE_DARK);
  });

  test('applies before unlock', async () => {
    const { session } = await launchSignedIn({
      records: [profile],
      sessionRecord: { isQuickUnlockEnabled: true },
    });

    expect(session.store.getState()).toMatchObject({ isLocked: true, appearance: LARGE_DARK });
  });

  test('still applies at a launch after sign-out', async () => {
    const { session, device } = await launchSignedIn({ records: [profile] });
    await signOut(session);

    const nextSession = await launchSession(device);

    expect(nextSession.store.getState().appearance).toEqual(LARGE_DARK);
  });

  test('an unreadable cache does not prevent the diary from opening', async () => {
    const device = await createSignedInDevice();
    const { getMany } = device.platform.storage;
    device.platform.storage.getMany = async (keys) => {
      if (keys.includes(APPEARANCE_KEY)) throw new Error('I/O error');
      return getMany(keys);
    };

    expect(getPhase(await launchSession(device)).status).toBe('signed-in');
  });

  test('a damaged cache gives the defaults', async () => {
    const device = createTestPlatform();
    device.platform.storage.values.set(APPEARANCE_KEY, '{"theme":"dark","textScale":40}');

    const session = await launchSession(device);

    expect(session.store.getState().appearance).toEqual({ theme: 'system', textScale: 1 });
  });
});
