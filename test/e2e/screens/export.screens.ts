import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screens';

defineScreenTour('Export', async (app, capture) => {
  const restoreNotice = app.getText(/still being restored/);
  await app.goOffline();
  await app.open({ isRestored: false });
  await app.tap('Settings');
  await app.tap('Export');
  await expect(restoreNotice).toBeVisible();
  await capture('export-restoring');

  await app.goOnline();
  await expect(restoreNotice).toBeHidden({ timeout: 60_000 });
  await capture('export');
});
