import { createTestAccount } from '../../dev/driver/appDriver';
import { readServerRecords } from '../../dev/sample/serverRecords';
import { expect, test } from './support/fixtures';
import { completeSignIn, createAccountInApp, openHostedPage } from './support/hostedSignIn';
import { answerUnlockPrompt, expireSignIn } from './support/sessionActions';

const buildRecords = (factory) => [factory.buildEmergencyCard({ allergies: 'Penicillin' })];

test('acceptance 1: a fresh install shows the notice and sign-in, and no tabs', async ({ app }) => {
  await app.launch();

  await expect(app.getText(/not a medical device/)).toBeInViewport();
  await expect(app.getControl('Sign in')).toBeInViewport();
  await expect(app.getControl('Create account')).toBeInViewport();
  await expect(app.page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
});

test('a new account stays signed in and shows its issued ID in Settings', async ({ app }) => {
  await app.launch();
  const { accountId, displayName } = await createAccountInApp(app);

  await app.relaunch();
  await app.tap('Settings');

  await expect(app.getText(displayName)).toBeVisible();
  await expect(app.getText(accountId)).toBeVisible();
});

test('a failed sign-in shows a message, and Retry leads to Home', async ({ app }) => {
  const { email, accountId } = await createTestAccount();
  await app.launch({ device: { hasDeviceLock: false } });
  await app.goOffline();
  await app.tap('Sign in');
  await expect(app.page.getByRole('alert')).toContainText('Check your internet connection');

  await app.goOnline();
  await completeSignIn(await openHostedPage(app, 'Retry'), email, accountId);

  await expect(app.getControl('Off started')).toBeVisible();
});

test('quick unlock comes before any token read or backend request', async ({ app, page }) => {
  const backendUrls: string[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).hostname !== 'localhost') backendUrls.push(request.url());
  });
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('firebase:authUser')) window.hasReadTokens = true;
      return getItem.call(this, key);
    };
  });
  await app.open({ session: { isQuickUnlockEnabled: true } });
  await answerUnlockPrompt(app, 'Cancel');
  await app.tap('Unlock');
  expect(backendUrls).toEqual([]);
  expect(await page.evaluate(() => window.hasReadTokens)).toBeUndefined();

  await answerUnlockPrompt(app, 'Recognised');

  await expect.poll(() => page.evaluate(() => window.hasReadTokens)).toBe(true);
});

test('quick unlock is asked again after time in the background', async ({ app }) => {
  await app.open({ now: '2026-05-20T12:00+01:00' });
  await app.tap('Settings');
  await app.tap(/^Quick unlock/);
  await answerUnlockPrompt(app, 'Recognised');
  await app.tap('Keep it locked');

  await app.setVisibility('background');
  await app.setTime('2026-05-20T12:06+01:00');
  await app.setVisibility('active');

  await expect(app.getText('Daytide is locked')).toBeVisible();
  await answerUnlockPrompt(app, 'Recognised');
  await expect(app.getControl('Off started')).toBeVisible();
});

test('the diary is covered in the app switcher', async ({ app }) => {
  await app.open();

  await app.setVisibility('inactive');

  expect(await app.page.getByTestId('privacy-cover').boundingBox()).toMatchObject(
    app.page.viewportSize(),
  );
});

test('"Sign in again" gets past a failed unlock', async ({ app }) => {
  const { email } = await app.open({ session: { isQuickUnlockEnabled: true } });
  await answerUnlockPrompt(app, 'Not recognised');
  await expect(app.page.getByRole('tab', { includeHidden: true })).toHaveCount(0);

  await app.tap('Sign in again');
  await completeSignIn(await openHostedPage(app, 'Sign in'), email);

  await expect(app.getControl('Off started')).toBeVisible();
});

test('the shortcut opens the card straight after unlock, offline', async ({ app }) => {
  await app.goOffline();
  await app.open({
    records: buildRecords,
    session: { isQuickUnlockEnabled: true },
    path: '/#emergency',
  });
  await expect(app.page.getByText('Penicillin')).toHaveCount(0);

  await answerUnlockPrompt(app, 'Recognised');

  await expect(app.getText('Penicillin')).toBeVisible();
});

test('a log made after the sign-in expired is backed up by signing in again', async ({ app }) => {
  const { email, userId } = await app.open();
  await expireSignIn(app, userId);
  await app.tap('Off started');
  await expect(app.getControl(/1 record not backed up/)).toBeVisible();

  await app.tap(/Backup is paused/);
  await completeSignIn(await openHostedPage(app, 'Sign in'), email);

  await expect.poll(() => readServerRecords(userId, 'offPeriods')).toHaveLength(1);
  await expect(app.getControl(/Backup is paused/)).toBeHidden();
});
