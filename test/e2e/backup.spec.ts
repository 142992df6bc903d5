import { createTestAccount } from '../../dev/driver/appDriver';
import { readServerRecords } from '../../dev/sample/serverRecords';
import { buildLongDiary, createOfflineStorage, interruptRestore } from './support/backup';
import { expect, test } from './support/fixtures';

test('a new phone shows its restore, logs meanwhile, and resumes after a relaunch', async ({
  app,
}) => {
  const endInterruption = await interruptRestore(app);
  const { userId } = await app.open({ records: buildLongDiary, isRestored: false });
  await expect(app.getText('200 of 450 records')).toBeVisible();

  await app.tap('Off started');
  await expect.poll(() => readServerRecords(userId, 'offPeriods')).toHaveLength(1);
  await app.tap('Emergency card');
  await expect(app.getText('Penicillin')).toBeVisible();
  await app.tap('Back');
  await app.tap('Consultation');
  await expect(app.getText(/still being restored/)).toBeVisible();

  await endInterruption();
  await app.relaunch();
  await app.tap('Settings');
  await app.tap(/^Backup/);
  await expect(app.getText('Everything is backed up')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Consultation');
  await expect(app.getText(/over 113 logged days/)).toBeVisible();
  await expect(app.getText(/still being restored/)).toBeHidden();
});

test('the badge opens what is waiting, why, and the last backup; Try now uploads it', async ({
  app,
  page,
}) => {
  const { userId } = await app.open();
  await page.route(/:commit/, (route) => route.abort('internetdisconnected'));
  await app.tap('Off started');
  await app.setTime('2026-05-20T13:00:00+01:00');

  await app.tap('1 record not backed up');
  await expect(app.getText('1 off period')).toBeVisible();
  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getText('Today at 12:05')).toBeVisible();

  await app.tap('Try now');
  await expect(app.getText('Not finished. No connection.')).toBeVisible();
  await page.unroute(/:commit/);
  await app.tap('Try now');
  await expect(app.getText('Today at 13:00')).toBeVisible();
  expect(await readServerRecords(userId, 'offPeriods')).toHaveLength(1);
});

test('an off period started on one phone can be ended on another', async ({ app, otherApp }) => {
  const account = await app.open();
  await app.tap('Off started');
  const readPeriods = () => readServerRecords(account.userId, 'offPeriods');
  await expect.poll(readPeriods).toHaveLength(1);

  await otherApp.open({ account, isRestored: false, now: '2026-05-20T12:50:00+01:00' });
  await otherApp.tap(/^Off ended/);
  await expect.poll(readPeriods).toMatchObject([{ endAt: expect.any(Number) }]);

  await app.setVisibility('background');
  await app.setVisibility('active');
  await expect(app.page.getByTestId('today-off-total')).toHaveText('0:45');
});

test('logging works while a month of offline records is uploaded', async ({ app }) => {
  test.slow();
  const account = await createTestAccount();
  const storage = await createOfflineStorage(account.userId, 775);
  // A mobile network's latency, so that the upload outlasts the tap on any machine.
  await app.page.route(/:commit/, (route) => setTimeout(() => void route.continue(), 100));
  await app.open({ account, storage, isRestored: false });
  const badge = app.getControl(/records? not backed up/);
  await expect(badge).toBeVisible();

  await app.tap('Off started');
  await expect(app.getText('Off period started at 12:05')).toBeVisible();
  await expect(badge).toBeVisible();

  await expect(badge).toBeHidden({ timeout: 180_000 });
  expect((await readServerRecords(account.userId, 'symptoms')).length).toBe(775);
});
