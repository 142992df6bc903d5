import { readServerRecords } from '../../dev/sample/serverRecords';
import { expect, test } from './support/fixtures';
import { createSampleRecords } from './support/sampleRecords';

function buildMorningOffPeriod(factory) {
  return [
    factory.buildOffPeriod('2026-05-20T10:00+01:00', '2026-05-20T11:00+01:00', {
      note: 'At the market',
    }),
  ];
}

async function pickTime(app, fieldLabel, time) {
  await app.tap(`${fieldLabel}: Use the clock`);
  await app.page.getByLabel('Clock', { exact: true }).fill(time);
  await app.tap('Done');
}

test('acceptance 7: a symptom logged offline is saved at once and backed up on reconnect', async ({
  app,
}) => {
  const { userId } = await app.open();
  await app.goOffline();
  await app.tap('Symptom');
  await app.tap('Stiffness');
  await app.tap('4 – Severe');
  await expect(app.getText('Stiffness logged, severity 4')).toBeVisible();
  await expect(app.getControl('1 record not backed up')).toBeVisible();
  expect(await readServerRecords(userId, 'symptoms')).toEqual([]);

  await app.goOnline();
  await expect(app.getControl(/not backed up/)).toBeHidden();
  expect(await readServerRecords(userId, 'symptoms')).toMatchObject([
    { type: 'stiffness', severity: 4, deleted: false },
  ]);
});

test('acceptance 11: an overlapping off period is refused, and the other one can be opened', async ({
  app,
}) => {
  await app.open({ records: buildMorningOffPeriod });
  await app.tap('History');
  await app.tap('Add entry');
  await app.tap('Off period');
  await pickTime(app, 'Started', '10:30');
  await pickTime(app, 'Ended', '10:50');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toContainText(/overlaps.*10:00.*11:00/);

  await app.tap('Open the other period');
  await expect(app.page.getByRole('textbox', { name: 'Note' })).toHaveValue('At the market');
});

test('an edited time shows in the list', async ({ app }) => {
  await app.open({ records: buildMorningOffPeriod });
  await app.tap('History');
  await app.tap(/Off period/);
  await app.tap('Ended: 5 minutes later');
  await app.tap('Save');
  await expect(app.getText('1 h 5 min, until 11:05')).toBeVisible();
});

test('a deleted entry leaves the list, and its note leaves the server', async ({ app }) => {
  const { userId } = await app.open({ records: buildMorningOffPeriod });
  await app.tap('History');
  await app.tap(/Off period/);
  await app.tap('Delete');
  await app.tap('Yes, delete');
  await expect(app.getText('No records to show')).toBeVisible();
  await expect
    .poll(() => readServerRecords(userId, 'offPeriods'))
    .toMatchObject([{ deleted: true, note: null }]);
});

test('an entry added to a month with no records appears in the list', async ({ app }) => {
  await app.open();
  await app.tap('History');
  await app.tap('Go to date');
  await app.tap('Date: 1 year earlier');
  await app.tap('Show this day');
  await app.tap('Add entry');
  await app.tap('Off period');
  await app.tap('Save');
  await app.tap('Back to today');
  await expect(app.getText('Tue 20 May 2025')).toBeVisible();
});

test('a refused form scrolls to its error', async ({ app }) => {
  await app.open();
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.tap('History');
  await app.tap('Add entry');
  await app.tap('Symptom');
  await app.page.getByRole('textbox', { name: 'Note' }).fill('Left hand');
  await app.tap('Save');
  await expect(app.getText('Choose a symptom.')).toBeInViewport();
});

test('scrolling reaches earlier months with a bounded number of mounted rows', async ({ app }) => {
  await app.open({
    now: '2026-05-05T12:00+01:00',
    records: createSampleRecords(8, '2026-05-05T12:00+01:00'),
  });
  await app.tap('History');
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 1500);
    await expect(app.getText('Wed 29 Apr').or(app.getText('Tue 28 Apr')).first()).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [100] });
  await expect.poll(() => app.page.getByTestId('history-row').count()).toBeLessThan(70);
});
