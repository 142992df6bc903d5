import { test } from '../support/fixtures';
import { defineScreenTour } from '../support/screens';

// Error 520 is React's report that it retried the render that threw.
test.use({
  expectedConsoleMessage: /Storage is full|Storage read failed|Invalid time value|React error #520/,
});

defineScreenTour('Storage problems', async (app, capture) => {
  async function relaunchWithValue(key: string, value: string) {
    await app.page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), {
      key,
      value,
    });
    await app.page.reload();
  }

  const { userId } = await app.open();
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.updateDevice({ isStorageFull: true });
  await app.tap('Yes, sign out');
  await app.getText('This phone is not cleared yet').waitFor();
  await capture('problem-erase-failed');

  await relaunchWithValue(`diary/${userId}/format`, 'unreadable');
  await app.getText('Your diary could not be opened').waitFor();
  await capture('problem-read-failed');

  await relaunchWithValue(`diary/${userId}/format`, '999');
  await app.getText('Please update Daytide').waitFor();
  await capture('problem-newer-format');
});

defineScreenTour('Error boundary', async (app, capture) => {
  await app.open();
  await app.getControl('Off started').waitFor();
  // An invalid time makes Home throw while rendering.
  await app.updateDevice({ fixedTime: Number.MAX_SAFE_INTEGER });
  await app.getText('Something went wrong').waitFor();
  await capture('problem-render-failed');
});
