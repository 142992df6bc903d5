import { MINUTE_MS } from '../../../../src/domain/time/calendar';
import { shouldShowCard } from '../../../../src/services/session/cardRequest';
import {
  disableQuickUnlock,
  enableQuickUnlock,
  unlockDiary,
} from '../../../../src/services/session/quickUnlock';
import { factory } from '../../../support/createTestPlatform';
import {
  createSignedInDevice,
  flushPromises,
  getPhase,
  launchSession,
  launchSignedIn,
} from '../../../support/launchSession';

const WITH_LOCK = { sessionRecord: { isQuickUnlockEnabled: true } };
const WITH_LOCK_AND_CARD = {
  sessionRecord: { isQuickUnlockEnabled: true, isLockScreenCardEnabled: true },
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

const isLocked = (session) => session.store.getState().isLocked;

async function launchUnlocked() {
  const app = await launchSignedIn(WITH_LOCK);
  await unlockDiary(app.session);
  await flushPromises();
  return app;
}

/** Returns a function that counts the remote requests made since this call. */
function trackRemoteRequests({ remote }) {
  const spies = Object.keys(remote).map((method) => jest.spyOn(remote, method));
  return () => spies.flatMap((spy) => spy.mock.calls).length;
}

function leaveAndReturn({ platform, controls }, { wallMinutes, monotonicMinutes = wallMinutes }) {
  const monotonicClock = jest.spyOn(performance, 'now').mockReturnValue(0);
  controls.setVisibility('background');
  platform.clock.advance(wallMinutes * MINUTE_MS);
  monotonicClock.mockReturnValue(monotonicMinutes * MINUTE_MS);
  controls.setVisibility('active');
}

describe('at launch', () => {
  test('sync starts only after unlock', async () => {
    const device = await createSignedInDevice(WITH_LOCK);
    const countRequests = trackRemoteRequests(device.platform);
    const session = await launchSession(device);
    device.controls.setConnected(true);
    await flushPromises();
    expect(countRequests()).toBe(0);

    await unlockDiary(session);
    await flushPromises();

    expect(countRequests()).toBeGreaterThan(0);
  });

  test.each(['cancelled', 'failed', 'unavailable'])(
    'stays locked after a %s prompt',
    async (outcome) => {
      const { session, platform } = await launchSignedIn(WITH_LOCK);
      platform.deviceLock.authenticate.mockResolvedValue(outcome);

      expect(await unlockDiary(session)).toBe(outcome);
      expect(isLocked(session)).toBe(true);
    },
  );

  test('stays locked when the prompt throws', async () => {
    const { session, platform } = await launchSignedIn(WITH_LOCK);
    platform.deviceLock.authenticate.mockRejectedValue(new Error('Sensor error'));

    expect(await unlockDiary(session)).toBe('failed');
    expect(isLocked(session)).toBe(true);
  });

  test("another device's choice in the profile does not lock this device", async () => {
    const { session } = await launchSignedIn({
      records: [factory.buildProfile({ quickUnlock: true })],
    });

    expect(isLocked(session)).toBe(false);
  });
});

describe('on return from the background', () => {
  test.each([
    ['4 minutes', { wallMinutes: 4 }, false],
    ['5 minutes', { wallMinutes: 5 }, true],
    ['an hour of device sleep', { wallMinutes: 60, monotonicMinutes: 1 }, true],
    ['a clock set to the previous day', { wallMinutes: -1440, monotonicMinutes: 1 }, true],
    ['an hour that the clock shows as a minute', { wallMinutes: 1, monotonicMinutes: 60 }, true],
  ])('after %s (%j), isLocked is %s', async (_name, elapsed, expected) => {
    const app = await launchUnlocked();

    leaveAndReturn(app, elapsed);

    expect(isLocked(app.session)).toBe(expected);
  });

  test('short background intervals do not accumulate', async () => {
    const app = await launchUnlocked();

    leaveAndReturn(app, { wallMinutes: 3 });
    leaveAndReturn(app, { wallMinutes: 3 });

    expect(isLocked(app.session)).toBe(false);
  });

  test('time under a system prompt does not count', async () => {
    const { session, platform, controls } = await launchUnlocked();

    controls.setVisibility('inactive');
    platform.clock.advance(10 * MINUTE_MS);
    controls.setVisibility('active');

    expect(isLocked(session)).toBe(false);
  });

  test('never locks with quick unlock disabled', async () => {
    const app = await launchSignedIn();

    leaveAndReturn(app, { wallMinutes: 600 });

    expect(isLocked(app.session)).toBe(false);
  });

  test('locking stops sync before the foreground event can trigger it', async () => {
    const app = await launchUnlocked();
    const countRequests = trackRemoteRequests(app.platform);

    leaveAndReturn(app, { wallMinutes: 30 });
    await flushPromises();

    expect(countRequests()).toBe(0);
  });
});

describe('the emergency shortcut', () => {
  test('shows the card while locked if the user chose that', async () => {
    const { session, controls } = await launchSignedIn(WITH_LOCK_AND_CARD);

    controls.openEmergencyShortcut();

    expect(shouldShowCard(session.store.getState())).toBe(true);
  });

  test('is otherwise held from launch until unlock', async () => {
    const device = await createSignedInDevice(WITH_LOCK);
    device.controls.openEmergencyShortcut();
    const session = await launchSession(device);
    expect(shouldShowCard(session.store.getState())).toBe(false);

    await unlockDiary(session);

    expect(shouldShowCard(session.store.getState())).toBe(true);
  });

  test('does not bypass an expired timeout by arriving before the foreground event', async () => {
    const { session, platform, controls } = await launchUnlocked();
    controls.setVisibility('background');
    platform.clock.advance(30 * MINUTE_MS);

    controls.openEmergencyShortcut();

    expect(session.store.getState()).toMatchObject({ isLocked: true, isCardRequested: true });
  });
});

describe('changing the setting', () => {
  test('enabling it locks the next launch', async () => {
    const { session, device } = await launchSignedIn();

    await enableQuickUnlock(session);

    expect(isLocked(await launchSession(device))).toBe(true);
  });

  test('it stays disabled unless the prompt succeeds', async () => {
    const { session, platform } = await launchSignedIn();
    platform.deviceLock.authenticate.mockResolvedValue('failed');

    expect(await enableQuickUnlock(session)).toBe('failed');
    expect(getPhase(session).record.isQuickUnlockEnabled).toBe(false);
  });

  test('it stays disabled if the choice cannot be stored', async () => {
    const { session, platform } = await launchSignedIn();
    jest.spyOn(platform.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    expect(await enableQuickUnlock(session)).toBe('storage-failure');
    expect(getPhase(session).record.isQuickUnlockEnabled).toBe(false);
  });

  test('disabling it also resets the lock-screen card', async () => {
    const { session } = await launchSignedIn(WITH_LOCK_AND_CARD);

    await disableQuickUnlock(session);

    expect(getPhase(session).record.isLockScreenCardEnabled).toBe(false);
  });
});
