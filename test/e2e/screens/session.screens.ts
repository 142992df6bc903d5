import { createTestAccount } from '../../../dev/driver/appDriver';
import { completeSignIn, openHostedPage } from '../support/hostedSignIn';
import { defineScreenTour } from '../support/screens';
import {
  answerUnlockPrompt,
  deleteServerAccount,
  expireSignIn,
  submitAccountDeletion,
} from '../support/sessionActions';

defineScreenTour('Welcome', async (app, capture) => {
  await app.launch();
  await capture('welcome');
  await app.tap('Privacy');
  await capture('welcome-privacy');
  await app.tap('Close');
  await app.goOffline();
  await app.tap('Sign in');
  await app.getControl('Retry').waitFor();
  await capture('welcome-failure');
});

defineScreenTour('Quick unlock offer', async (app, capture) => {
  const { email } = await app.open();
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.tap('Yes, sign out');
  await completeSignIn(await openHostedPage(app, 'Sign in'), email);
  await app.getControl('Not now').waitFor();
  await capture('unlock-offer');
  await app.tap('Turn on quick unlock');
  await answerUnlockPrompt(app, 'Recognised');
  await app.getControl('Show my card').waitFor();
  await capture('unlock-offer-card');
});

defineScreenTour('Lock', async (app, capture) => {
  await app.open({ session: { isQuickUnlockEnabled: true, isLockScreenCardEnabled: true } });
  await answerUnlockPrompt(app, 'Cancel');
  await capture('lock');
  await app.tap('Unlock');
  await answerUnlockPrompt(app, 'Not recognised');
  await app.getText('Daytide did not unlock').waitFor();
  await capture('lock-failure');

  const otherAccount = await createTestAccount();
  await app.tap('Sign in again');
  await completeSignIn(await openHostedPage(app, 'Sign in'), otherAccount.email);
  await app.getControl('Switch account').waitFor();
  await capture('sign-in-different-account');
});

defineScreenTour('Expired sign-in', async (app, capture) => {
  const { userId } = await app.open();
  await expireSignIn(app, userId);
  await app.getControl(/Backup is paused/).waitFor();
  await capture('sign-in-expired');
  await app.tap(/Backup is paused/);
  await capture('sign-in-again');
  await app.tap('Back to my diary');
  await submitAccountDeletion(app);
  await app.getText('Please sign in first').waitFor();
  await capture('delete-account-expired');
});

defineScreenTour('Deleted account', async (app, capture) => {
  const { userId } = await app.open();
  await deleteServerAccount(userId);
  await app.relaunch();
  await app.getControl('Export a copy').waitFor();
  await capture('account-deleted');
  await app.tap('Clear this diary');
  await capture('account-deleted-clear');
});
