import { randomInt } from 'node:crypto';

import { readSignInCode } from '../../../dev/backend/inbox';
import { openHostedPage, submitHostedForm } from '../support/hostedSignIn';
import { defineScreenTour } from '../support/screens';

defineScreenTour('hosted sign-in page', async (app, capture) => {
  const email = `ann.lee${randomInt(1e8)}@example.com`;
  await app.launch();
  const page = await openHostedPage(app, 'Sign in');

  /** The page follows the browser's text size, so the narrow phone doubles that. */
  async function captureWithText(screenName: string, expectedText: string) {
    await page.getByText(expectedText).waitFor();
    const fontSize = app.page.viewportSize().width === 320 ? '200%' : '100%';
    await page.evaluate(async (size) => {
      document.documentElement.style.fontSize = size;
      await document.fonts.ready;
    }, fontSize);
    await capture(screenName, page);
  }

  await captureWithText('hosted-sign-in', 'Account ID or e-mail');
  await page.getByRole('link', { name: 'Create a new account' }).click();
  await captureWithText('hosted-create-account', 'Your name');
  await submitHostedForm(page, 'Send code', { 'Your e-mail': 'ann.lee' });
  await captureWithText('hosted-create-account-errors', 'Enter your name.');
  await submitHostedForm(page, 'Send code', { 'Your name': 'Ann Lee', 'Your e-mail': email });
  await captureWithText('hosted-code', '8-digit code');
  await submitHostedForm(page, 'Continue', { '8-digit code': '0000 0000' });
  await captureWithText('hosted-code-wrong', '4 tries left');
  await submitHostedForm(page, 'Continue', { '8-digit code': await readSignInCode(email) });
  await captureWithText('hosted-account-ready', 'This is your account ID');
  await page.goto(page.url().split('?')[0]);
  await captureWithText('hosted-invalid-link', 'Close this page');
});
