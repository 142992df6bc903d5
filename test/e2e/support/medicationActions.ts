import type { AppDriver } from '../../../dev/driver/appDriver';

/** Goes from Home to the reminder offer that follows saving Levodopa at 08:00. */
export async function addFirstMedication(app: AppDriver) {
  await app.tap('Health');
  await app.tap(/^Medications/);
  await app.tap('Add medication');
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Levodopa');
  await app.tap('Add a time');
  await app.tap('Done');
  await app.tap('Save');
}
