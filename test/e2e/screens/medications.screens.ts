import type { RecordFactory } from '../../../dev/sample/recordFactory';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screens';

function buildMedications({ buildMedication }: RecordFactory) {
  return [
    buildMedication({
      enteredAt: '2025-12-01T00:00Z',
      name: 'Co-careldopa',
      strength: '25/100 mg',
      scheduledTimes: ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'],
      scheduledAmounts: [1.5, 1, 1, 1, 1, 0.5],
    }),
    buildMedication({
      name: 'Rotigotine',
      strength: '4 mg',
      form: 'patch',
      scheduledTimes: ['09:00'],
      endDate: '2026-05-31',
    }),
    buildMedication({
      name: 'Opicapone',
      form: 'capsule',
      scheduledTimes: ['22:00'],
      startDate: '2026-06-01',
    }),
    buildMedication({ name: 'Amantadine', strength: '100 mg', endDate: '2026-03-14' }),
  ];
}

defineScreenTour('Medications, empty', async (app, capture) => {
  await app.open();
  await app.tap('Health');
  await app.tap(/^Medications/);
  await capture('medications-empty');
  await app.tap('Add medication');
  await capture('medication-new');
  await app.tap('Add a time');
  await app.tap('Done');
  await app.page.getByRole('textbox', { name: 'Usual amount' }).fill('1,000');
  await app.tap('Save');
  await capture('medication-errors');
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Rasagiline');
  await app.page.getByRole('textbox', { name: 'Usual amount' }).fill('1');
  await app.tap('Save');
  await expect(app.getText('Would you like reminders?')).toBeVisible();
  await capture('reminders-offer');
});

defineScreenTour('Medications, filled', async (app, capture) => {
  await app.open({ records: buildMedications });
  await app.tap('Health');
  await app.tap(/^Medications/);
  await capture('medications');
  await app.tap(/^Co-careldopa/);
  await capture('medication-edit');
  await app.tap('Change 09:00');
  await capture('medication-time');
  await app.tap('Close');
  await app.tap(/^End date/);
  await capture('medication-date');
  await app.tap('Close');
  await app.tap('Mark as stopped');
  await capture('medication-stop');
  await app.tap('Yes, stopped');
  await app.tap(/^Amantadine/);
  await capture('medication-stopped');
  await app.tap('Delete');
  await capture('medication-delete');
});

defineScreenTour('Reminders on a new phone', async (app, capture) => {
  await app.open({ records: buildMedications, isRestored: false });
  await expect(app.getControl('Turn them on')).toBeVisible();
  await capture('reminders-new-phone');
});

defineScreenTour('Reminders', async (app, capture) => {
  await app.open({
    records: buildMedications,
    device: { notificationPermission: 'granted', exactAlarms: 'granted' },
  });
  await app.tap('Settings');
  await app.tap(/^Reminders/);
  await capture('reminders-off');
  await app.tap(/^Dose reminders/);
  await capture('reminders-on');
  await app.updateDevice({ notificationPermission: 'denied' });
  await app.setVisibility('inactive');
  await app.setVisibility('active');
  await expect(app.getControl('Open phone settings')).toBeVisible();
  await capture('reminders-blocked');
  await app.page.evaluate(() =>
    window.phone.respondToReminder({
      action: 'taken',
      roundTime: '09:00',
      deliveredAt: Date.parse('2026-05-20T09:00+01:00'),
    }),
  );
  await expect(app.getText('When did you take it?')).toBeVisible();
  await capture('reminders-late-taken');
});
