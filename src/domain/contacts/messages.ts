import { z } from 'zod';

import { createRequiredTextInput } from '../input/draft';
import type { Contact } from '../records/contact';
import { COUNT_LIMITS, TEXT_LIMITS } from '../records/limits';

const SUGGESTED_MESSAGES = [
  'I am having an off period. Please come and help me.',
  'Please call me when you can.',
  'I cannot speak easily right now. Please text me.',
  'I have fallen and need help.',
  'I am all right, but I will be late.',
];

export const MESSAGE_LIMIT_TEXT = `A contact holds up to ${COUNT_LIMITS.messageTemplates} messages. Change or delete one to make room.`;

export const messageInput = z.object({
  text: createRequiredTextInput(TEXT_LIMITS.message, 'Enter a message, or choose a suggestion.'),
});

export type MessageDraft = z.input<typeof messageInput>;

export function canAddMessage(contact: Contact): boolean {
  return contact.messageTemplates.length < COUNT_LIMITS.messageTemplates;
}

/** Lists the suggested wordings that `contact` does not have yet. */
export function listSuggestedMessages(contact: Contact): string[] {
  return SUGGESTED_MESSAGES.filter((text) =>
    contact.messageTemplates.every((message) => message.text !== text),
  );
}
