import { expect, test } from './support/fixtures';
import { createSampleRecords } from './support/sampleRecords';

const TEXT_FIELDS = {
  'Full name': 'Margaret Anne Ward',
  Allergies: 'Penicillin <b>and</b> latex',
  'Implanted devices': 'Brain stimulator, left chest',
  'Swallowing needs': 'Thickened drinks',
  "My doctor's instructions": 'Keep to my usual times',
  'Other conditions': 'Asthma',
  'Blood type': 'AB+',
  Notes: 'Spare tablets are in my bag',
  'Regular doctor': 'Dr Anita Rao',
  'Regular hospital': 'Riverside General',
  'Local emergency number': '999',
};
const FORMATTED_FIELDS = {
  'Day of birth': '7',
  'Month of birth': '3',
  'Year of birth': '1950',
  'Hospital phone': '020 7946 0500',
};

test('acceptance 10: a filled card shows every field offline after a relaunch', async ({
  app,
  page,
}) => {
  await app.open({
    records: ({ buildMedication, buildContact }) => [
      buildMedication({ strength: '100 mg', scheduledTimes: ['08:00', '14:00'] }),
      buildContact({ isEmergency: true }),
    ],
  });
  await app.goOffline();
  await app.tap('Emergency card');
  await app.tap('Edit card');
  for (const [label, text] of Object.entries({ ...TEXT_FIELDS, ...FORMATTED_FIELDS })) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await app.tap('Save');
  await expect(app.getText('Card saved')).toBeVisible();

  await app.relaunch();
  await app.tap('Emergency card');

  for (const [label, text] of Object.entries(TEXT_FIELDS)) {
    await expect(page.getByTestId(`card-entry-${label}`)).toContainText(text);
  }
  await expect(app.getText("I have Parkinson's disease")).toBeInViewport();
  await expect(app.getText('7 March 1950 (age 76)')).toBeVisible();
  await expect(app.getText('Levodopa 100 mg')).toBeVisible();
  await expect(app.getText('1 tablet at 08:00, 14:00')).toBeVisible();
  await expect(app.getControl('Call the hospital, +44 20 7946 0500')).toBeVisible();
  await expect(app.getControl(/^Call Helen Ward/).first()).toBeVisible();
});

test('the shortcut launches to the card offline, with allergies on the first screen', async ({
  app,
}) => {
  await app.goOffline();
  await app.open({ records: createSampleRecords(1), path: '/#emergency' });
  await expect(app.getText('Penicillin')).toBeInViewport();
});

test('Back leads from the shortcut’s card to Home', async ({ app }) => {
  await app.open({ path: '/#emergency' });
  await app.tap('Back');
  await expect(app.getControl('Off started')).toBeVisible();
});

for (const [width, height, textScale] of [
  [320, 568, 1],
  [320, 568, 2],
  [360, 640, 1],
  [390, 844, 2],
]) {
  test(`allergies need no scrolling at ${width}×${height} with text at ${textScale}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({
      records: createSampleRecords(1),
      profile: { textScale },
      path: '/#emergency',
    });
    await expect(app.getControl('Speak for me')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('card-entry-Allergies')).toBeInViewport({ ratio: 1 });
  });
}

test('Speak for me is one tap from the card, and reads a phrase aloud', async ({ app, page }) => {
  await app.open({ path: '/#emergency' });
  await app.tap('Speak for me');
  await app.tap(/I am not drunk/);
  expect(await page.evaluate(() => window.phone.output.spokenTexts)).toEqual([
    "I have Parkinson's. I am not drunk. Please give me time.",
  ]);
});

test('adding an emergency contact from the card form keeps the typed text', async ({
  app,
  page,
}) => {
  await app.open({ path: '/#emergency' });
  await app.tap('Edit card');
  await page.getByLabel('Allergies').fill('Latex');
  await app.tap('Add an emergency contact');
  await app.tap('Choose from address book');
  await app.tap('Peter Ward');
  await app.tap('Save');
  await expect(app.getText('On the card')).toBeVisible();
  await app.tap('Save');
  await expect(page.getByTestId('card-entry-Allergies')).toContainText('Latex');
  await expect(app.getControl(/^Call Peter Ward/).first()).toBeVisible();
});
