import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { adminFirestore } from '../../../dev/backend/admin';
import { readSignInCode } from '../../../dev/backend/inbox';
import type { AppDriver } from '../../../dev/driver/appDriver';
import { SAMPLE_NAME } from '../../../dev/sample/samplePatient';
import { findAccountByEmail } from '../../../functions/src/accounts/findAccount';

/** Taps the app's button named `buttonName`, and returns the hosted page that it opens. */
export async function openHostedPage(app: AppDriver, buttonName: string): Promise<Page> {
  const [hostedPage] = await Promise.all([app.page.waitForEvent('popup'), app.tap(buttonName)]);
  await hostedPage.getByRole('heading').waitFor();
  return hostedPage;
}

export async function submitHostedForm(
  hostedPage: Page,
  buttonName: string,
  valuesByLabel: Record<string, string> = {},
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await hostedPage.getByLabel(label).fill(value);
  }
  // The last step closes the page, so there may be no navigation to wait for.
  await hostedPage.getByRole('button', { name: buttonName }).click({ noWaitAfter: true });
}

export async function completeSignIn(hostedPage: Page, email: string, identifier = email) {
  await submitHostedForm(hostedPage, 'Send code', { 'Account ID or e-mail': identifier });
  await submitHostedForm(hostedPage, 'Continue', { '8-digit code': await readSignInCode(email) });
}

/** Goes from Welcome to Home through the hosted page, declining quick unlock. */
export async function createAccountInApp(app: AppDriver) {
  const email = `${randomUUID()}@example.com`;
  const hostedPage = await openHostedPage(app, 'Create account');
  await submitHostedForm(hostedPage, 'Send code', {
    'Your name': SAMPLE_NAME,
    'Your e-mail': email,
  });
  await submitHostedForm(hostedPage, 'Continue', { '8-digit code': await readSignInCode(email) });
  await submitHostedForm(hostedPage, 'Open Daytide');
  await app.tap('Not now');

  const account = await findAccountByEmail(adminFirestore, email);
  if (!account) throw new Error(`No account exists for ${email}`);
  return account;
}
