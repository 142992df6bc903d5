import { expect, test } from './support/fixtures';
import { createSampleRecords } from './support/sampleRecords';

const MAX_TAB_PRESSES = 60;

// Reanimated reports the setting in a development build.
test.use({ expectedConsoleMessage: /Reduced motion setting is enabled/ });

/** Moves the focus to a control with Tab alone, and presses Enter. */
async function activateByKeyboard(app, name) {
  const control = await app.getControl(name).elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) {
      return app.page.keyboard.press('Enter');
    }
    await app.page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESSES} Tab presses did not reach "${name}"`);
}

test('logging, History and the emergency card work by keyboard with reduced motion', async ({
  app,
}) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ records: createSampleRecords(1) });
  for (const name of ['Off started', 'Symptom', 'Dizziness', '5 – Very severe', 'History']) {
    await activateByKeyboard(app, name);
  }
  await expect(app.getControl(/Dizziness Severity 5 of 5/)).toBeVisible();
  await expect(app.getControl(/Off period Ongoing/)).toBeVisible();

  await activateByKeyboard(app, 'Home');
  await activateByKeyboard(app, 'Emergency card');
  await expect(app.getText('Penicillin')).toBeVisible();
});

test('Tab does not enter the tabs behind the front one', async ({ app }) => {
  await app.open({ records: createSampleRecords(14) });
  await app.tap('History');
  await app.tap('Consultation');

  await activateByKeyboard(app, 'Show to doctor');

  await expect(app.getControl('Show to doctor')).toBeHidden();
});
