import { buildLongDiary, interruptRestore } from '../support/backup';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screens';
import { expireSignIn } from '../support/sessionActions';

defineScreenTour('Backup', async (app, capture) => {
  const endInterruption = await interruptRestore(app);
  const { userId } = await app.open({ records: buildLongDiary, isRestored: false });
  await expect(app.getControl('Restoring your diary')).toBeVisible();
  await expect(app.getText('200 of 450 records')).toBeVisible();
  await capture('backup-home-restoring');

  await app.goOffline();
  await app.tap('Off started');
  await app.tap('Consultation');
  await expect(app.getControl('1 record not backed up')).toBeVisible();
  await capture('backup-badge');
  await app.tap('1 record not backed up');
  await capture('backup-waiting');

  await endInterruption();
  await app.goOnline();
  await expect(app.getText('Everything is backed up')).toBeVisible();
  await capture('backup');

  await expireSignIn(app, userId);
  await app.tap('Backup needs attention');
  await capture('backup-sign-in-expired');
});
