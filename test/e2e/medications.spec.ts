import type { AppDriver } from '../../dev/driver/appDriver';
import { readServerRecords } from '../../dev/sample/serverRecords';
import { expect, test } from './support/fixtures';

async function openMedications(app: AppDriver) {
  await app.tap('Health');
  await app.tap(/^Medications/);
}

test('six daily times, one with its own amount, are entered and backed up', async ({ app }) => {
  const { userId } = await app.open();
  await openMedications(app);
  await app.tap('Add medication');
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Madopar');
  await app.page.getByRole('combobox', { name: 'Form' }).selectOption('Capsule');
  await app.tap('Add a time');
  await app.tap('Time: 1 hour earlier');
  await app.tap('Done');
  const suggestedTimes = ['10:00', '13:00', '16:00', '19:00', '22:00'];
  for (const time of suggestedTimes) await app.tap(`Add ${time}`);
  await app.tap('Amount differs by time');
  await app.page.getByRole('textbox', { name: 'Amount at 07:00' }).fill('2');
  await app.tap('Save');

  await expect
    .poll(() => readServerRecords(userId, 'medications'))
    .toMatchObject([
      {
        name: 'Madopar',
        form: 'capsule',
        scheduledTimes: ['07:00', ...suggestedTimes],
        scheduledAmounts: [2, 1, 1, 1, 1, 1],
      },
    ]);
});

test('a stopped medication is no longer offered on Home', async ({ app }) => {
  await app.open({
    records: ({ buildMedication }) => [
      buildMedication({ name: 'Levodopa', scheduledTimes: ['12:00'] }),
      buildMedication({ name: 'Entacapone', scheduledTimes: ['12:00'] }),
    ],
  });
  await openMedications(app);
  await app.tap(/^Entacapone/);
  await app.tap('Mark as stopped');
  await app.tap('Yes, stopped');
  await expect(app.page.getByRole('heading', { name: 'Stopped' })).toBeVisible();
  await app.tap('Back');
  await app.tap('Home');
  await app.tap('Took dose');

  await expect(app.getControl(/^Log Levodopa/)).toBeVisible();
  await expect(app.getText('Entacapone')).toHaveCount(0);
});

test('deleting a medication clears its name on the server', async ({ app }) => {
  const { userId } = await app.open({ records: ({ buildMedication }) => [buildMedication()] });
  await openMedications(app);
  await app.tap(/^Levodopa/);
  await app.tap('Delete');
  await app.tap('Yes, delete');

  await expect(app.getText('No medications yet')).toBeVisible();
  await expect
    .poll(() => readServerRecords(userId, 'medications'))
    .toMatchObject([{ name: '', deleted: true }]);
});
