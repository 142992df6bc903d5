import { defineScreenTour } from '../support/screens';
import { answerUnlockPrompt } from '../support/sessionActions';

defineScreenTour('Settings', async (app, capture) => {
  await app.goOffline();
  await app.open({ session: { isQuickUnlockEnabled: true } });
  await answerUnlockPrompt(app, 'Recognised');
  await app.tap('Settings');
  await capture('settings');
  await app.tap(/^Text size/);
  await capture('settings-text-size');
  await app.tap('Back');
  await app.tap('About');
  await capture('about');
  await app.tap(/^Privacy/);
  await capture('privacy');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('Sign out');
  await capture('sign-out');
  await app.tap('Stay signed in');
  await app.tap(/^Quick unlock/);
  await app.tap('Sign out');
  await capture('sign-out-warning');
  await app.tap('Close');

  await app.tap('Delete account');
  await capture('delete-account');
  await app.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');
  await app.getControl('Retry').waitFor();
  await capture('delete-account-failure');
});
