import { readServerRecords } from '../../dev/sample/serverRecords';
import { expect, test } from './support/fixtures';
import { createAccountInApp } from './support/hostedSignIn';
import { addFirstMedication } from './support/medicationActions';

test('a new patient logs offline, is backed up on reconnect, and reads the average after a relaunch', async ({
  app,
}) => {
  await app.launch({ now: '2026-05-20T07:55+01:00' });
  const { userId } = await createAccountInApp(app);

  await addFirstMedication(app);
  await app.tap('Not now');
  await app.tap('Back');
  await app.tap('Home');

  await app.goOffline();
  await app.tap('Log as taken');
  await app.tap('Off started');
  await expect(app.getControl('Off ended')).toBeVisible();
  await app.setTime('2026-05-20T08:40+01:00');
  await app.tap('Off ended');
  await expect(app.getControl(/not backed up/)).toBeVisible();

  await app.goOnline();
  await expect(app.getControl(/not backed up/)).toBeHidden();
  expect(await readServerRecords(userId, 'doseLogs')).toMatchObject([
    { medicationName: 'Levodopa', scheduledTime: '08:00' },
  ]);
  expect(await readServerRecords(userId, 'offPeriods')).toMatchObject([
    { endAt: Date.parse('2026-05-20T08:40+01:00') },
  ]);

  await app.relaunch();
  await app.tap('Consultation');
  await expect(app.page.getByTestId('average-2026-05')).toContainText('0:45');
});
