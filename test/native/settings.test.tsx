import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PALETTES } from '../../src/constants/palette';
import { MEDICAL_NOTICE } from '../../src/domain/labels';
import { factory, TEST_IDENTITY, TEST_USER_ID } from '../support/createTestPlatform';
import { pressControl, renderApp, waitForStoredText } from '../support/renderApp';

async function renderSettings(options?) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

async function submitDeletion(confirmation) {
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), confirmation);
  await pressControl('Delete my account');
}

test('shows the account name and ID', async () => {
  await renderSettings();

  expect(screen.getByText(TEST_IDENTITY.displayName)).toBeOnTheScreen();
  expect(screen.getByText(TEST_IDENTITY.accountId)).toBeOnTheScreen();
});

test('the last text size step doubles the preview and disables the button', async () => {
  await renderSettings({ records: [factory.buildProfile({ textScale: 1.9 })] });

  await pressControl(/Text size/);
  await pressControl('Larger text');

  expect(screen.getByText(/use this size/)).toHaveStyle({ fontSize: 36 });
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
});

test('a text size step is announced', async () => {
  const { platform } = await renderSettings();

  await pressControl(/Text size/);
  await pressControl('Larger text');

  expect(platform.feedback.announce).toHaveBeenCalledWith('110%');
});

test('a chosen theme applies at once', async () => {
  await renderSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Display')).toHaveStyle({ color: PALETTES.dark.text });
});

test('a chosen theme also applies to system dialogs', async () => {
  const { platform } = await renderSettings();

  await pressControl('Dark', 'radio');

  expect(platform.system.setTheme).toHaveBeenLastCalledWith('dark');
});

test('About repeats the medical notice', async () => {
  await renderSettings();

  await pressControl('About');

  expect(screen.getByText(MEDICAL_NOTICE)).toBeOnTheScreen();
});

test('About leads to the privacy page', async () => {
  await renderSettings();

  await pressControl('About');
  await pressControl(/Privacy/);

  expect(screen.getByText('What Daytide keeps')).toBeOnTheScreen();
});

describe('quick unlock', () => {
  test('turning it on offers the lock-screen card', async () => {
    await renderSettings();

    await pressControl(/Quick unlock/, 'switch');
    await pressControl('Show my card');

    expect(screen.getByRole('switch', { name: /Emergency card while locked/ })).toBeChecked();
  });

  test('is mirrored to the profile', async () => {
    const { server } = await renderSettings();

    await pressControl(/Quick unlock/, 'switch');

    await waitFor(() =>
      expect(server.listRecords(TEST_USER_ID, 'profile')).toMatchObject([{ quickUnlock: true }]),
    );
  });

  test('explains that it needs a screen lock', async () => {
    const { platform } = await renderSettings();
    platform.deviceLock.authenticate.mockResolvedValue('unavailable');

    await pressControl(/Quick unlock/, 'switch');

    expect(screen.getByText(/needs a screen lock/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Quick unlock/ })).not.toBeChecked();
  });
});

describe('signing out', () => {
  test('leads to Welcome after confirmation', async () => {
    await renderSettings();

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  test('warns with the count of pending records', async () => {
    const { server } = await renderSettings();
    server.setReachable(false);
    await pressControl('Dark', 'radio');

    await pressControl('Sign out');

    expect(screen.getByText('1 record is not backed up')).toBeOnTheScreen();
  });

  test('never claims a backup for an account that was deleted elsewhere', async () => {
    const { server, platform } = await renderSettings();
    server.deleteAccount(TEST_USER_ID);
    await pressControl('Dark', 'radio');
    await waitForStoredText(platform, '"isAccountDeleted":true');

    await pressControl('Sign out');

    expect(screen.getByText(/its backup were deleted/)).toBeOnTheScreen();
  });

  test('withdraws the claim of a backup when the account is deleted meanwhile', async () => {
    const { server, controls } = await renderSettings();
    await pressControl('Sign out');

    server.deleteAccount(TEST_USER_ID);
    await act(async () => controls.setVisibility('background'));
    await act(async () => controls.setVisibility('active'));

    expect(await screen.findByText(/its backup were deleted/)).toBeOnTheScreen();
    expect(screen.queryByText(/Everything is backed up/)).not.toBeOnTheScreen();
  });

  test('offers Retry when the phone could not be cleared', async () => {
    const { platform } = await renderSettings();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    platform.auth.signOut.mockRejectedValueOnce(new Error('Keychain error'));

    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  test('sends no request without the confirmation word', async () => {
    const { platform } = await renderSettings();
    await pressControl('Delete account');

    await submitDeletion('remove');

    expect(screen.getByText('Please type the word DELETE.')).toBeOnTheScreen();
    expect(platform.auth.deleteAccount).not.toHaveBeenCalled();
  });

  test('offers Retry after a failure', async () => {
    const { platform } = await renderSettings();
    platform.auth.deleteAccount.mockResolvedValueOnce('failed');
    await pressControl('Delete account');

    await submitDeletion('delete');
    await pressControl('Retry');

    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
  });

  test('leads to sign-in when the sign-in has expired', async () => {
    const { controls } = await renderSettings();
    controls.setTokenUserId(null);
    await pressControl('Delete account');

    await submitDeletion('delete');
    await pressControl('Sign in again');

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  test('offers Retry at a launch after an interrupted deletion', async () => {
    await renderApp({
      sessionRecord: { isDeletionRequested: true },
      beforeLaunch: ({ server }) => server.deleteAccount(TEST_USER_ID),
    });

    await pressControl('Retry');
    await submitDeletion('delete');

    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
  });
});
