import { signIn, switchAccount } from '../../../../src/services/session/signIn';
import { signOut } from '../../../../src/services/session/signOut';
import {
  createTestPlatform,
  factory,
  TEST_IDENTITY,
  TEST_USER_ID,
} from '../../../support/createTestPlatform';
import {
  flushPromises,
  getPhase,
  launchSession,
  launchSignedIn,
} from '../../../support/launchSession';

const OTHER_IDENTITY = { userId: 'user-2', accountId: 'PQRS-TUVW-XYZ2', displayName: 'Sam Lee' };
const WITH_LOCK = { sessionRecord: { isQuickUnlockEnabled: true } };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function launchSignedOut() {
  const device = createTestPlatform();
  return { ...device, device, session: await launchSession(device) };
}

/** Launches an account whose sign-in has expired, with one medication waiting for upload. */
async function launchExpired() {
  const app = await launchSignedIn();
  app.controls.setTokenUserId(null);
  await app.account.repository.save([factory.buildMedication()]);
  await app.account.sync.syncNow();
  return app;
}

describe('the first sign-in', () => {
  test('calls the auth gateway synchronously', async () => {
    const { session, platform } = await launchSignedOut();

    const attempt = signIn(session, 'create-account');

    expect(platform.auth.signIn).toHaveBeenCalledWith('create-account');
    await attempt;
  });

  test('lasts across a relaunch', async () => {
    const { session, device } = await launchSignedOut();

    await signIn(session, 'sign-in');

    expect(getPhase(await launchSession(device)).record.identity).toEqual(TEST_IDENTITY);
  });

  test.each([true, false])(
    'offers quick unlock only with a device lock (%s)',
    async (isAvailable) => {
      const { session, platform } = await launchSignedOut();
      platform.deviceLock.isAvailable.mockResolvedValue(isAvailable);

      await signIn(session, 'sign-in');

      expect(session.store.getState().isUnlockOfferPending).toBe(isAvailable);
    },
  );

  test.each(['cancelled', 'unreachable', 'refused'])('stores nothing when %s', async (status) => {
    const { session, platform } = await launchSignedOut();
    platform.auth.signIn.mockResolvedValue({ status });

    expect(await signIn(session, 'sign-in')).toEqual({ status: 'failed', failure: status });
    expect(platform.storage.values.size).toBe(0);
  });

  test('fails when the session record cannot be stored', async () => {
    const { session, platform } = await launchSignedOut();
    jest.spyOn(platform.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    expect(await signIn(session, 'sign-in')).toEqual({
      status: 'failed',
      failure: 'storage-failure',
    });
    expect(getPhase(session).status).toBe('signed-out');
  });
});

describe('signing in again', () => {
  test('uploads the records saved while the sign-in was expired', async () => {
    const { session, server } = await launchExpired();

    await signIn(session, 'sign-in');
    await flushPromises();

    expect(server.listRecords(TEST_USER_ID, 'medications')).toHaveLength(1);
  });

  test('does not repeat the quick unlock offer', async () => {
    const { session } = await launchExpired();

    await signIn(session, 'sign-in');

    expect(session.store.getState().isUnlockOfferPending).toBe(false);
  });

  test('releases the lock and keeps quick unlock enabled', async () => {
    const { session } = await launchSignedIn(WITH_LOCK);

    await signIn(session, 'sign-in');

    expect(session.store.getState().isLocked).toBe(false);
    expect(getPhase(session).record.isQuickUnlockEnabled).toBe(true);
  });

  test('disables quick unlock when the device no longer has a lock', async () => {
    const { session, platform } = await launchSignedIn(WITH_LOCK);
    platform.deviceLock.isAvailable.mockResolvedValue(false);

    await signIn(session, 'sign-in');

    expect(getPhase(session).record.isQuickUnlockEnabled).toBe(false);
  });
});

describe('signing in as a different account', () => {
  function signInAsOther({ session, server, controls }) {
    server.createAccount(OTHER_IDENTITY);
    controls.setHostedIdentity(OTHER_IDENTITY);
    return signIn(session, 'sign-in');
  }

  async function launchAndSwitch() {
    const app = await launchExpired();
    await signInAsOther(app);
    await switchAccount(app.session, OTHER_IDENTITY);
    await flushPromises();
    return app;
  }

  test("does not release the first account's lock", async () => {
    const app = await launchSignedIn(WITH_LOCK);

    expect(await signInAsOther(app)).toEqual({
      status: 'different-account',
      identity: OTHER_IDENTITY,
    });
    expect(app.session.store.getState().isLocked).toBe(true);
  });

  test("a switch shows none of the first account's records", async () => {
    const { session } = await launchAndSwitch();

    expect(getPhase(session).account.repository.store.getState()).toMatchObject({
      profile: { displayName: 'Sam Lee' },
      medications: [],
    });
  });

  test("a switch uploads none of the first account's records", async () => {
    const { server } = await launchAndSwitch();

    expect(server.listRecords(OTHER_IDENTITY.userId, 'medications')).toEqual([]);
    expect(server.listRecords(TEST_USER_ID, 'medications')).toEqual([]);
  });

  test("a switch cancels the first account's reminders", async () => {
    const { platform } = await launchAndSwitch();

    expect(platform.notifications.cancelAll).toHaveBeenCalled();
  });

  test("the first account's pending records survive the second account's sign-out", async () => {
    const { session, server, controls } = await launchAndSwitch();
    await signOut(session);

    controls.setHostedIdentity(TEST_IDENTITY);
    await signIn(session, 'sign-in');
    await flushPromises();

    expect(server.listRecords(TEST_USER_ID, 'medications')).toHaveLength(1);
  });
});
