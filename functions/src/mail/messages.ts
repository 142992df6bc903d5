// Anyone can cause these messages to be sent to any address, so none includes user input.

import { CODE_LIFETIME_MINUTES } from '../signIn/limits';
import type { MailContent } from './mailer';

export function composeCodeMail(code: string): MailContent {
  const groupedCode = `${code.slice(0, 4)} ${code.slice(4)}`;
  return {
    subject: `${groupedCode} is your Daytide code`,
    text: [
      'Your Daytide code is:',
      groupedCode,
      `Type it on the sign-in page. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      'Nobody from Daytide will ever ask you for it. If you did not ask for a code, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

export function composeAccountIdMail(accountId: string): MailContent {
  return {
    subject: 'Your Daytide account ID',
    text: [
      'Welcome to Daytide. Your account ID is:',
      accountId,
      'To sign in on another phone, use this ID or your e-mail address. The ID is also in the app, under Settings.',
    ].join('\n\n'),
  };
}

export const NO_ACCOUNT_MAIL: MailContent = {
  subject: 'There is no Daytide account for this address',
  text: [
    'Someone asked to sign in to Daytide with this e-mail address, but no account uses it.',
    'If that was you, go back to the sign-in page and choose Start again. Then try your account ID or another address, or choose Create a new account.',
    'If it was not you, you can ignore this e-mail.',
  ].join('\n\n'),
};
