import { randomUUID } from 'node:crypto';

import { provisionAccount } from '../../dev/backend/accounts';
import { listMail, readSignInCode } from '../../dev/backend/inbox';
import { expect, test } from './support/fixtures';
import { openHostedPage, submitHostedForm } from './support/hostedSignIn';

test('sign-in resumes at the code after the tab and the app were closed', async ({ app }) => {
  const email = `${randomUUID()}@example.com`;
  await provisionAccount({ email, displayName: 'Ann Lee' });
  await app.launch();
  const firstPage = await openHostedPage(app, 'Sign in');
  await submitHostedForm(firstPage, 'Send code', { 'Account ID or e-mail': email });
  const code = await readSignInCode(email);
  await firstPage.close();
  await app.relaunch();

  const secondPage = await openHostedPage(app, 'Sign in');
  await submitHostedForm(secondPage, 'Continue', { '8-digit code': code });

  await expect(app.getControl('Not now')).toBeVisible();
  expect(await listMail(email)).toHaveLength(1);
});
