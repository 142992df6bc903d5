import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const HOLD_DURATION_MS = 600;
const DRAG_STEP_COUNT = 20;

function buildContacts({ buildContact }) {
  return [
    buildContact({ name: 'Helen', messages: ['Please come & help <now>', 'I am fine'] }),
    buildContact({ name: 'Tom', order: 1 }),
    buildContact({ name: 'Ann', order: 2 }),
  ];
}

/** Uses the mouse, because Chromium claims a moving touch for scrolling and cancels its pointer. */
async function dragElement(page: Page, source: Locator, target: Locator) {
  await source.hover();
  // After a touch, React Native Web ignores the mouse until its next release.
  await page.mouse.up();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

test('acceptance 8: with the address book denied, only a valid typed number is saved', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Contacts');
  await app.tap('Add contact');
  await app.tap('Choose from address book');
  await app.tap('Deny access');
  await expect(app.getControl('Open phone settings')).toBeVisible();

  await page.getByLabel('Name').fill('Helen Ward');
  await page.getByLabel('Phone number').fill('020 7946 012');
  await app.tap('Save');
  await expect(app.getText('This is not a valid phone number.')).toBeVisible();

  await page.getByLabel('Phone number').fill('020 7946 0123');
  await app.tap('Save');
  await expect(app.getText('+44 20 7946 0123')).toBeVisible();
});

test('acceptance 9: two taps from Home open the composer with the recipient and text', async ({
  app,
  page,
}) => {
  await app.open({ records: buildContacts });
  await app.tap('Contacts');
  await app.tap(/Please come/);
  await expect(
    page.getByRole('dialog', { name: 'SMS composer' }).getByRole('paragraph'),
  ).toHaveText(['To: +442079460123', 'Please come & help <now>']);
});

test('a contact from the address book gets a message without any typing', async ({ app, page }) => {
  await app.open();
  await app.tap('Contacts');
  await app.tap('Add contact');
  await app.tap('Choose from address book');
  await app.tap('Nurse Joanna Bell');
  await app.tap(/161 496 0333/);
  await app.tap('Save');
  await app.tap(/^Add a message/);
  await app.tap(/Please call me/);
  await app.tap('Save');
  await app.tap(/^Text Nurse Joanna Bell/);
  await expect(page.getByRole('dialog', { name: 'SMS composer' })).toContainText('+441614960333');
});

test.describe('ordering contacts', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ records: buildContacts });
    await app.tap('Contacts');
    await app.tap('Reorder');
  });

  test('a drag by the handle is kept after a relaunch', async ({ app, page }) => {
    const handles = page.getByTestId('drag-handle');
    await dragElement(page, handles.first(), handles.last());
    await expect(app.getText(/^\d\. /)).toHaveText(['1. Tom', '2. Ann', '3. Helen']);
    await app.relaunch();
    await app.tap('Contacts');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Tom', 'Ann', 'Helen']);
  });

  test('a long press on a name starts no drag', async ({ app, page }) => {
    await dragElement(page, app.getText('1. Helen'), app.getText('3. Ann'));
    await page.waitForTimeout(HOLD_DURATION_MS);
    await expect(app.getText(/^\d\. /)).toHaveText(['1. Helen', '2. Tom', '3. Ann']);
  });

  test('Move up moves a contact by one position', async ({ app }) => {
    await app.tap('Move up: Ann');
    await expect(app.getText(/^\d\. /)).toHaveText(['1. Helen', '2. Ann', '3. Tom']);
  });
});

test('a message is dragged above another', async ({ app, page }) => {
  await app.open({ records: buildContacts });
  await app.tap('Contacts');
  await app.tap('Edit Helen');
  await app.tap('Reorder messages');
  const handles = page.getByTestId('drag-handle');
  await dragElement(page, handles.last(), handles.first());
  await expect(app.getText('1. I am fine')).toBeVisible();
});

test('the phone field shows a whole number at 320 pt with the largest text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ profile: { textScale: 2 } });
  await app.tap('Contacts');
  await app.tap('Add contact');
  const phoneField = page.getByLabel('Phone number');
  await phoneField.fill('+44 20 7946 0123');
  expect(await phoneField.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});
