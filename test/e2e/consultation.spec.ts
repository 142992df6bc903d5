import { expect, test } from './support/fixtures';
import { createSampleRecords } from './support/sampleRecords';

async function printReport(app) {
  await app.tap('Print or share');
  await app.tap('Print');
  return app.page.frameLocator('#print-frame').locator('body');
}

function getFontSize(locator) {
  return locator.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
}

test('acceptance 6: 600 off minutes over 10 logged days in March show as 1:00 per day', async ({
  app,
  page,
}) => {
  await app.open({
    now: '2026-04-30T12:00+01:00',
    records: (factory) => [
      ...[10, 11, 12, 13, 14].map((day) =>
        factory.buildOffPeriod(`2026-03-${day}T10:00Z`, `2026-03-${day}T12:00Z`),
      ),
      ...[20, 21, 22, 23, 24].map((day) => factory.buildSymptom(`2026-03-${day}T09:00Z`)),
    ],
  });
  await app.tap('Consultation');
  await app.tap('1 month');
  await app.tap('Earlier period');

  await expect(app.getText('1 Mar – 31 Mar 2026')).toBeVisible();
  await expect(page.getByTestId('average-2026-03')).toHaveText(
    /Monthly average\s*March 2026\s*1:00\s*per day\s*over 10 logged days/,
  );
});

test('Show to doctor enlarges the text and hides the tabs', async ({ app, page }) => {
  await app.open({ records: createSampleRecords(3) });
  await app.tap('Consultation');
  const normalSize = await getFontSize(app.getText('Monthly average'));
  await app.tap('Show to doctor');

  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await getFontSize(app.getText('Monthly average'))).toBeGreaterThan(normalSize * 1.4);
});

test('a question typed offline prints with the report, markup included, as text', async ({
  app,
  page,
}) => {
  const question = 'Is <b>1½</b> & "more" too much?';
  await app.open({ records: createSampleRecords(3) });
  await app.goOffline();
  await app.tap('Consultation');
  await app.tap('Add a question');
  await page.getByRole('textbox', { name: 'Question for my doctor' }).fill(question);
  await app.tap('Save');

  await expect(await printReport(app)).toContainText(question);
});

test('the screen and the report say that they are incomplete until a restore ends', async ({
  app,
}) => {
  await app.goOffline();
  await app.open({ records: createSampleRecords(3), isRestored: false });
  await app.tap('Consultation');
  await expect(app.getText(/^Incomplete:/)).toBeVisible();
  await expect(await printReport(app)).toContainText('Incomplete:');

  await app.goOnline();
  await expect(app.getText('Dose adherence')).toBeVisible();
  await expect(app.getText(/^Incomplete:/)).toBeHidden();
});
