import { test } from '../support/fixtures';
import { defineScreenTour } from '../support/screens';

// Error 520 is React's report that it retried the render that threw.
test.use({
  expectedConsoleMessage: /Storage is full|Storage read failed|Invalid time value|React error #520/,
});

/** Runs inside the page. */
function injectReadFailure(failingKey: string) {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key === failingKey) throw new Error(`Injected read failure for "${key}"`);
    return getItem.call(this, key);
  };
}

defineScreenTour('Storage problems', async (app, capture) => {
  const { userId } = await app.open();
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.updateDevice({ isStorageFull: true });
  await app.tap('Yes, sign out');
  await app.getText('This phone is not cleared yet').waitFor();
  await capture('problem-erase-failed');

  const formatKey = `diary/${userId}/format`;
  await app.page.evaluate((key) => localStorage.setItem(key, '999'), formatKey);
  await app.page.reload();
  await app.getText('Please update Daytide').waitFor();
  await capture('problem-newer-format');

  await app.page.addInitScript(injectReadFailure, formatKey);
  await app.page.reload();
  await app.getText('Your diary could not be opened').waitFor();
  await capture('problem-read-failed');
});

defineScreenTour('Error boundary', async (app, capture) => {
  await app.open();
  await app.getControl('Off started').waitFor();
  // An invalid time makes Home throw while rendering.
  await app.updateDevice({ fixedTime: Number.MAX_SAFE_INTEGER });
  await app.getText('Something went wrong').waitFor();
  await capture('problem-render-failed');
});
