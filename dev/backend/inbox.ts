import { z } from 'zod';

import { getServiceUrl } from './addresses';
import { waitForValue } from './waitForValue';

const MAIL_TIMEOUT_MS = 30_000;
const MAIL_API_URL = `${getServiceUrl('inbox')}/api/email`;

const mailListSchema = z.array(
  z.object({ id: z.string(), read: z.boolean(), subject: z.string(), text: z.string() }),
);

/** Returns the mail sent to `email`, newest first. */
export async function listMail(email: string): Promise<z.infer<typeof mailListSchema>> {
  const query = new URLSearchParams({ 'to.address': email.toLowerCase() });
  const response = await fetch(`${MAIL_API_URL}?${query}`);
  return mailListSchema.parse(await response.json()).reverse();
}

export function extractSignInCode(subject: string): string | undefined {
  return /^\d{4} \d{4}/.exec(subject)?.[0].replace(' ', '');
}

/** Waits for an unread code and marks its mail as read, so that no code is returned twice. */
export async function readSignInCode(email: string): Promise<string> {
  return waitForValue(`a sign-in code for ${email}`, MAIL_TIMEOUT_MS, async () => {
    const mail = (await listMail(email)).find(({ subject }) => extractSignInCode(subject));
    if (!mail || mail.read) return undefined;
    await fetch(`${MAIL_API_URL}/${mail.id}`);
    return extractSignInCode(mail.subject);
  });
}
