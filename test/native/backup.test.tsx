import { act, screen } from '@testing-library/react-native';

import { RemoteError } from '../../src/types/remote';
import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

const BADGE_LABEL = '1 record not backed up';

/** Starts an off period after `applyFault`, and lets its upload fail. */
async function logWithFault(applyFault) {
  const app = await renderApp();
  applyFault(app);
  await pressControl('Off started');
  await act(() => jest.advanceTimersByTimeAsync(2500));
  return app;
}

beforeEach(() => void jest.useFakeTimers());

test('a log that uploads promptly never shows the badge', async () => {
  await renderApp();

  await pressControl('Off started');

  for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 250) {
    expect(screen.queryByLabelText(BADGE_LABEL)).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
});

test('an upload that hangs shows the badge', async () => {
  await logWithFault(({ platform }) =>
    jest.spyOn(platform.remote, 'writeRecord').mockReturnValue(new Promise(() => undefined)),
  );

  expect(screen.getByLabelText(BADGE_LABEL)).toBeOnTheScreen();
});

test.each([
  ['Backup is paused', 'Sign in again', ({ controls }) => controls.setTokenUserId(null)],
  [
    '1 record not accepted',
    'Try now',
    ({ platform }) =>
      jest.spyOn(platform.remote, 'writeRecord').mockRejectedValue(new RemoteError('denied')),
  ],
])('Backup says "%s" and offers "%s"', async (title, action, applyFault) => {
  await logWithFault(applyFault);

  await pressControl(BADGE_LABEL);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('Home names a month that could not be read', async () => {
  const records = [factory.buildSymptom('2026-05-03T08:00+01:00')];
  const { platform, server, relaunchApp } = await renderApp({ records });
  await platform.storage.setMany([[`diary/${TEST_USER_ID}/records/2026-05`, '{"len']]);
  server.setReachable(false);

  await relaunchApp();

  expect(screen.getByText(/records for May 2026 could not be read/)).toBeOnTheScreen();
});
