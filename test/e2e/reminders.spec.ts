import { expect, test } from './support/fixtures';
import { addFirstMedication } from './support/medicationActions';

test('an accepted offer leads to a reminder that is snoozed, then taken', async ({ app }) => {
  await app.open({ now: '2026-05-20T07:30+01:00' });
  await addFirstMedication(app);
  await app.tap('Turn on reminders');
  await app.tap('Allow');
  await expect(app.getText('Reminders are on')).toBeVisible();

  await app.setTime('2026-05-20T08:00+01:00');
  await app.tap('Snooze');
  await expect(app.getText('Snoozed until 08:10')).toBeVisible();
  await app.setTime('2026-05-20T08:10+01:00');
  await app.tap('Taken');

  await expect(app.getText('Levodopa logged at 08:10')).toBeVisible();
  await expect(app.getControl('Undo')).toBeVisible();
});

test('signing out cancels every reminder', async ({ app }) => {
  const listPendingReminders = () =>
    app.page.evaluate(() => window.phone.getState().pendingReminders);
  await app.open({
    records: ({ buildMedication }) => [buildMedication({ scheduledTimes: ['08:00', '20:00'] })],
    device: { notificationPermission: 'granted' },
  });
  await app.tap('Settings');
  await app.tap(/^Reminders/);
  await app.tap(/^Dose reminders/);
  await expect.poll(listPendingReminders).toHaveLength(2);

  await app.tap('Back');
  await app.tap('Sign out');
  await app.tap(/sign out/i);

  await expect.poll(listPendingReminders).toEqual([]);
});
