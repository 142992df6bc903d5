import { z } from 'zod';

import { parseAccountId } from '../accounts/accountId';
import type { Applicant } from '../collections';
import { CODE_LENGTH } from './limits';

const MAX_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter one e-mail address, in full.';

/** Converts full-width characters, and removes the invisible ones that pasting can add. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** U+30FC is what a Japanese keyboard types for the dash key. */
function removeSeparators(text: string): string {
  return normalizeText(text).replace(/[\s\p{Dash}\u30FC]/gu, '');
}

const emailInput = z
  .string(EMAIL_MESSAGE)
  .transform((text) => normalizeText(text).toLowerCase())
  .pipe(z.email(EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, 'That e-mail address is too long.'));

const nameInput = z
  .string('Enter your name.')
  .overwrite((text) =>
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  )
  .refine((text) => normalizeText(text) !== '', 'Enter your name.')
  .refine((text) => text.length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

function parseIdentifier(text: string): Applicant | null {
  const email = emailInput.safeParse(text).data;
  if (email) return { kind: 'email', identifier: email };
  const accountId = parseAccountId(removeSeparators(text));
  return accountId ? { kind: 'account-id', identifier: accountId } : null;
}

const identifierInput = z
  .string()
  .prefault('')
  .transform((text, context) => {
    const applicant = parseIdentifier(text);
    if (applicant) return applicant;
    context.addIssue(
      normalizeText(text).includes('@')
        ? EMAIL_MESSAGE
        : 'Enter your e-mail address, or check the 12 letters and digits of your account ID.',
    );
    return z.NEVER;
  });

export const APPLICANT_FORMS = {
  'sign-in': z.object({ identifier: identifierInput }).transform((form) => form.identifier),
  'create-account': z
    .object({ name: nameInput, email: emailInput })
    .transform((form): Applicant => ({
      kind: 'new-account',
      identifier: form.email,
      displayName: form.name,
    })),
};

/** Returns the digits of the code, or `null` if `text` is not a complete code. */
export function parseCode(text: string): string | null {
  const digits = removeSeparators(text);
  return digits.length === CODE_LENGTH && /^\d+$/.test(digits) ? digits : null;
}
