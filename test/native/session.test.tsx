import { act, screen, waitFor } from '@testing-library/react-native';

import { TabHeader } from '../../app/navigation/tab-header';
import { MEDICAL_NOTICE } from '../../src/domain/labels';
import { MINUTE_MS } from '../../src/domain/time/calendar';
import { SESSION_KEY } from '../../src/services/session/sessionStorage';
import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('../../app/navigation/tab-header', () => ({ TabHeader: jest.fn() }));

const ALLERGY = 'Penicillin';
const records = [factory.buildEmergencyCard({ allergies: ALLERGY })];

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });
const queryTabs = () => screen.queryAllByRole('tab', { includeHiddenElements: true });

/** Launches with quick unlock enabled and a prompt that the user cancels. */
function renderLockedApp({ isLockScreenCardEnabled = false, ...options } = {}) {
  return renderApp({
    records,
    sessionRecord: { isQuickUnlockEnabled: true, isLockScreenCardEnabled },
    platform: { deviceLock: { authenticate: jest.fn().mockResolvedValue('cancelled') } },
    ...options,
  });
}

async function unlockApp({ deviceLock }) {
  deviceLock.authenticate.mockResolvedValueOnce('success');
  await pressControl('Unlock');
}

beforeEach(() => {
  const ActualTabHeader = jest.requireActual('../../app/navigation/tab-header').TabHeader;
  TabHeader.mockImplementation((props) => <ActualTabHeader {...props} />);
});

describe('Welcome', () => {
  test('shows the medical notice and no tabs', async () => {
    await renderApp({ signedIn: false });

    expect(screen.getByText(MEDICAL_NOTICE)).toBeOnTheScreen();
    expect(queryTabs()).toEqual([]);
  });

  test('offers the privacy page before sign-in', async () => {
    await renderApp({ signedIn: false });

    await pressControl('Privacy');

    expect(screen.getByText('What Daytide keeps')).toBeOnTheScreen();
  });

  test('Retry repeats the mode that failed', async () => {
    const { platform } = await renderApp({ signedIn: false });
    platform.auth.signIn.mockResolvedValue({ status: 'unreachable' });

    await pressControl('Create account');
    expect(screen.getByText(/Check your internet connection/)).toBeOnTheScreen();
    await pressControl('Retry');

    expect(platform.auth.signIn.mock.calls).toEqual([['create-account'], ['create-account']]);
  });

  test('accepting the quick unlock offer leads to the card question, then to Home', async () => {
    await renderApp({ signedIn: false });

    await pressControl('Sign in');
    await pressControl('Turn on quick unlock');
    await pressControl('Keep it locked');

    expect(await findHomeTab()).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  test('opens Home without a tap when the automatic prompt succeeds', async () => {
    await renderApp({ sessionRecord: { isQuickUnlockEnabled: true } });

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('mounts neither the diary nor a card button', async () => {
    await renderLockedApp();

    expect(screen.getByText('Daytide is locked')).toBeOnTheScreen();
    expect(queryTabs()).toEqual([]);
    expect(screen.queryByText('Emergency card')).toBeNull();
  });

  test("does not prompt again when the prompt's own dismissal reactivates the app", async () => {
    const { platform, controls } = await renderLockedApp();

    await act(async () => controls.setVisibility('background'));
    await act(async () => controls.setVisibility('active'));

    expect(platform.deviceLock.authenticate).toHaveBeenCalledTimes(1);
  });

  test('unmounts the diary after time in the background', async () => {
    const { platform, controls } = await renderLockedApp();
    await unlockApp(platform);

    await act(async () => controls.setVisibility('background'));
    platform.clock.advance(6 * MINUTE_MS);
    await act(async () => controls.setVisibility('active'));

    expect(queryTabs()).toEqual([]);
  });

  test('a launch by the shortcut shows the chosen lock-screen card without a prompt', async () => {
    const { platform } = await renderLockedApp({
      isLockScreenCardEnabled: true,
      beforeLaunch: ({ controls }) => controls.openEmergencyShortcut(),
    });

    expect(screen.getByText(ALLERGY)).toBeOnTheScreen();
    expect(platform.deviceLock.authenticate).not.toHaveBeenCalled();
  });

  test('a launch by the shortcut otherwise shows the card straight after unlock', async () => {
    const { platform } = await renderLockedApp({
      beforeLaunch: ({ controls }) => controls.openEmergencyShortcut(),
    });
    expect(screen.queryByText(ALLERGY)).toBeNull();

    await unlockApp(platform);

    expect(await screen.findByText(ALLERGY)).toBeOnTheScreen();
  });

  test('Back from "Sign in again" returns to the lock', async () => {
    await renderLockedApp();

    await pressControl('Sign in again');
    await pressControl('Back');

    expect(screen.getByText('Daytide is locked')).toBeOnTheScreen();
  });

  test('declining a switch to a different account discards its tokens', async () => {
    const { platform, controls } = await renderLockedApp();
    controls.setHostedIdentity({ userId: 'user-2', accountId: 'PQRS', displayName: 'Sam Lee' });

    await pressControl('Sign in again');
    await pressControl('Sign in');

    expect(screen.getByText('This is a different account')).toBeOnTheScreen();
    await pressControl('Cancel');

    expect(platform.auth.signOut).toHaveBeenCalled();
    expect(queryTabs()).toEqual([]);
  });
});

test('an expired sign-in offers sign-in and a way back to the diary', async () => {
  await renderApp({ beforeLaunch: ({ controls }) => controls.setTokenUserId(null) });

  await pressControl(/Backup is paused/);
  await pressControl('Back to my diary');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('an account deleted elsewhere is cleared only after confirmation', async () => {
  const { platform } = await renderApp({
    records,
    beforeLaunch: ({ server }) => server.deleteAccount(TEST_USER_ID),
  });
  await pressControl('Clear this diary');
  expect([...platform.storage.values.values()].join()).toContain(ALLERGY);

  await pressControl('Yes, clear it');

  await waitFor(() => expect(platform.storage.values.size).toBe(0));
});

test('the explanation of a deleted account does not cover a requested card', async () => {
  const { controls, relaunchApp } = await renderApp({
    records,
    beforeLaunch: ({ server }) => server.deleteAccount(TEST_USER_ID),
  });
  await screen.findByText('Account deleted');

  await relaunchApp(controls.openEmergencyShortcut);

  expect(await screen.findByText(ALLERGY)).toBeOnTheScreen();
});

describe('failures', () => {
  let consoleSpies;

  beforeEach(() => {
    consoleSpies = ['warn', 'error'].map((level) =>
      jest.spyOn(console, level).mockImplementation(),
    );
  });
  afterEach(() => consoleSpies.forEach((spy) => spy.mockRestore()));

  function breakTabHeader() {
    TabHeader.mockImplementation(() => {
      throw new Error('Render error');
    });
  }

  test('Retry after a failed read opens the diary', async () => {
    const { platform } = await renderApp({
      beforeLaunch: ({ platform }) =>
        jest.spyOn(platform.storage, 'getMany').mockRejectedValue(new Error('I/O error')),
    });
    expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();
    platform.storage.getMany.mockRestore();

    await pressControl('Retry');

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('data from a newer release asks for an update', async () => {
    await renderApp({
      beforeLaunch: ({ platform }) => platform.storage.values.set(SESSION_KEY, '{"version":2}'),
    });

    expect(screen.getByText('Please update Daytide')).toBeOnTheScreen();
  });

  test('the error boundary offers the emergency card', async () => {
    await renderApp({ records, beforeLaunch: breakTabHeader });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressControl('Emergency card');

    expect(screen.getByText(ALLERGY)).toBeOnTheScreen();
  });

  test("the error boundary's card does not bypass the lock", async () => {
    const { platform, controls } = await renderLockedApp({ beforeLaunch: breakTabHeader });
    await unlockApp(platform);
    await act(async () => controls.setVisibility('background'));
    platform.clock.advance(6 * MINUTE_MS);
    await act(async () => controls.setVisibility('active'));
    platform.deviceLock.authenticate.mockClear();

    await pressControl('Emergency card');

    expect(platform.deviceLock.authenticate).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(ALLERGY)).toBeNull();
  });

  test('Retry in the error boundary remounts the diary', async () => {
    await renderApp({ beforeLaunch: breakTabHeader });
    TabHeader.mockImplementation(() => null);

    await pressControl('Retry');

    expect(await findHomeTab()).toBeOnTheScreen();
  });
});
