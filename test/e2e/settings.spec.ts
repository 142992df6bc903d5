import { adminAuth, adminFirestore } from '../../dev/backend/admin';
import { buildSampleDetails } from '../../dev/sample/samplePatient';
import { readServerRecords } from '../../dev/sample/serverRecords';
import { expect, test } from './support/fixtures';
import { createSampleRecords } from './support/sampleRecords';
import {
  confirmAccountDeletion,
  deleteServerAccount,
  listStorageKeys,
  submitAccountDeletion,
} from './support/sessionActions';

const buildRecords = (factory) => [
  ...createSampleRecords(2)(factory),
  ...buildSampleDetails(factory),
];

async function expectNothingOnServer(userId: string) {
  const profileRef = adminFirestore.doc(`users/${userId}`);
  expect((await profileRef.get()).exists).toBe(false);
  expect(await profileRef.listCollections()).toEqual([]);
  expect((await adminFirestore.doc(`accounts/${userId}`).get()).exists).toBe(false);
  await expect(adminAuth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

async function expectClearedPhone(app) {
  await expect(app.getControl('Create account')).toBeVisible({ timeout: 60_000 });
  expect(await listStorageKeys(app)).toEqual([]);
}

/** Runs `serverStep` instead of the function, then drops the connection. */
async function submitInterruptedDeletion(app, serverStep) {
  async function interruptRequest(route) {
    await serverStep();
    await route.abort();
  }
  await app.page.route('**/deleteAccount', interruptRequest, { times: 1 });
  await submitAccountDeletion(app);
  await expect(app.getText('Deleting did not finish')).toBeVisible();
}

test('acceptance 12: deleting the account clears the server and the phone', async ({ app }) => {
  const { userId } = await app.open({ records: buildRecords });
  expect(await readServerRecords(userId, 'doseLogs')).not.toEqual([]);
  expect(await adminAuth.getUser(userId)).toMatchObject({ uid: userId });

  await submitAccountDeletion(app);

  await expectClearedPhone(app);
  await expectNothingOnServer(userId);
});

test('a failed deletion keeps the diary, and Retry completes it', async ({ app }) => {
  const { userId } = await app.open({ records: buildRecords });
  const storageKeys = await listStorageKeys(app);
  await app.goOffline();
  await submitAccountDeletion(app);
  await expect(app.getText('Deleting did not finish')).toBeVisible();
  expect(await listStorageKeys(app)).toEqual(expect.arrayContaining(storageKeys));

  await app.goOnline();
  await app.tap('Retry');

  await expectClearedPhone(app);
  await expectNothingOnServer(userId);
});

test('a deletion that stopped part-way is offered for Retry at the next launch', async ({
  app,
}) => {
  const { userId } = await app.open({ records: buildRecords });
  await submitInterruptedDeletion(app, () =>
    adminFirestore.doc(`accounts/${userId}`).update({ status: 'deleting' }),
  );

  await app.relaunch();
  await app.tap('Retry');
  await confirmAccountDeletion(app);

  await expectClearedPhone(app);
  await expectNothingOnServer(userId);
});

test('a deletion whose response was lost can be completed at the next launch', async ({ app }) => {
  const { userId } = await app.open({ records: buildRecords });
  await submitInterruptedDeletion(app, () => deleteServerAccount(userId));

  await app.relaunch();
  await app.tap('Retry');
  await confirmAccountDeletion(app);

  await expectClearedPhone(app);
});

test('a second phone with queued records explains the deletion and uploads nothing', async ({
  app,
  otherApp,
}) => {
  const account = await app.open();
  await otherApp.goOffline();
  await otherApp.open({ account });
  await otherApp.tap('Off started');
  await submitAccountDeletion(app);
  await expectClearedPhone(app);

  await otherApp.goOnline();

  await expect(otherApp.getText(/its backup were deleted/)).toBeVisible();
  await expectNothingOnServer(account.userId);
  await otherApp.tap('Back');
  await expect(otherApp.getControl(/Off ended/)).toBeVisible();
});

test('sign-out warns of records that are not backed up, then clears the phone', async ({ app }) => {
  await app.goOffline();
  await app.open();
  await app.tap('Off started');
  await app.tap('Settings');

  await app.tap('Sign out');
  await expect(app.getText('1 record is not backed up')).toBeVisible();
  await app.tap('Sign out anyway');

  await expectClearedPhone(app);
});

test('the text size buttons keep their position from 100% to 200%', async ({ app }) => {
  await app.open();
  await app.tap('Settings');
  await app.tap(/^Text size/);
  const largerButton = app.getControl('Larger text');
  const initialBox = await largerButton.boundingBox();

  for (let percent = 110; percent <= 200; percent += 10) {
    await app.tap(largerButton);
    await expect(app.getText(`${percent}%`)).toBeVisible();
    expect(await largerButton.boundingBox()).toEqual(initialBox);
  }
});
