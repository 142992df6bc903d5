import { createContactInput, type ContactDraft } from '../../domain/contacts/contactDraft';
import {
  canAddMessage,
  MESSAGE_LIMIT_TEXT,
  messageInput,
  type MessageDraft,
} from '../../domain/contacts/messages';
import { assignOrder, getNextOrder, sortByIds } from '../../domain/contacts/ordering';
import { parseDraft } from '../../domain/input/draft';
import type { PhoneRegion } from '../../domain/input/phone';
import type { Contact, MessageTemplate } from '../../domain/records/contact';
import { createTombstone } from '../../domain/records/entities';
import { MAX_ORDER } from '../../domain/records/limits';
import { createFailure, createSuccess, type Result } from '../../domain/refusal';
import { createRecordFields, defineCommand, type CommandContext } from './command';

/** Sorts a contact added during a restore after the contacts that have not arrived yet. */
const MIN_ORDER_DURING_RESTORE = MAX_ORDER / 2;

const CONTACT_NOT_FOUND = createFailure({
  code: 'not-found',
  message: 'This contact has been deleted, perhaps on another phone.',
});

function findContact({ repository }: CommandContext, contactId: string): Contact | undefined {
  return repository.store.getState().contacts.find(({ id }) => id === contactId);
}

async function storeContact(context: CommandContext, contact: Contact): Promise<Result<Contact>> {
  await context.repository.save([{ entity: 'contacts', record: contact }]);
  return createSuccess(contact);
}

function storeMessages(context: CommandContext, contact: Contact, messages: MessageTemplate[]) {
  return storeContact(context, { ...contact, messageTemplates: assignOrder(messages) });
}

export const addContact = defineCommand(
  async (context, draft: ContactDraft, region: PhoneRegion | null) => {
    const parsed = parseDraft(createContactInput(region), draft);
    if (!parsed.ok) return parsed;
    const minOrder = context.hasReferenceData() ? 0 : MIN_ORDER_DURING_RESTORE;
    return storeContact(context, {
      ...createRecordFields(context),
      ...parsed.value,
      order: Math.max(minOrder, getNextOrder(context.repository.store.getState().contacts)),
      messageTemplates: [],
    });
  },
);

/** Fields absent from `changes` keep their stored values. */
export const updateContact = defineCommand(
  async (
    context,
    contactId: string,
    changes: Partial<ContactDraft>,
    region: PhoneRegion | null,
  ) => {
    const contact = findContact(context, contactId);
    if (!contact) return CONTACT_NOT_FOUND;
    const parsed = parseDraft(createContactInput(region).partial(), changes);
    return parsed.ok ? storeContact(context, { ...contact, ...parsed.value }) : parsed;
  },
);

export const deleteContact = defineCommand(async (context, contactId: string) => {
  const record = findContact(context, contactId);
  if (record) await context.repository.save([createTombstone({ entity: 'contacts', record })]);
  return createSuccess(undefined);
});

/** Keeps the lowest `order` in use, and saves only the contacts whose `order` changes. */
export const reorderContacts = defineCommand(async (context, orderedIds: readonly string[]) => {
  const { contacts } = context.repository.store.getState();
  const changes = assignOrder(sortByIds(contacts, orderedIds), contacts[0]?.order)
    .filter((contact) => !contacts.includes(contact))
    .map((record) => ({ entity: 'contacts' as const, record }));
  await context.repository.save(changes);
  return createSuccess(undefined);
});

/** Replaces the text of `messageId`. Appends a message if that id is omitted or was deleted. */
export const saveMessage = defineCommand(
  async (context, contactId: string, draft: MessageDraft, messageId?: string) => {
    const contact = findContact(context, contactId);
    if (!contact) return CONTACT_NOT_FOUND;
    const parsed = parseDraft(messageInput, draft);
    if (!parsed.ok) return parsed;

    const { text } = parsed.value;
    const messages = contact.messageTemplates;
    if (messages.some(({ id }) => id === messageId)) {
      const updatedMessages = messages.map((message) =>
        message.id === messageId ? { ...message, text } : message,
      );
      return storeMessages(context, contact, updatedMessages);
    }
    if (!canAddMessage(contact)) {
      return createFailure({ code: 'limit-reached', message: MESSAGE_LIMIT_TEXT });
    }
    const newMessage = { id: context.createId(), contactId, text, order: messages.length };
    return storeMessages(context, contact, [...messages, newMessage]);
  },
);

export const deleteMessage = defineCommand(
  async (context, contactId: string, messageId: string) => {
    const contact = findContact(context, contactId);
    if (!contact) return CONTACT_NOT_FOUND;
    const remainingMessages = contact.messageTemplates.filter(({ id }) => id !== messageId);
    return storeMessages(context, contact, remainingMessages);
  },
);

export const reorderMessages = defineCommand(
  async (context, contactId: string, orderedIds: readonly string[]) => {
    const contact = findContact(context, contactId);
    if (!contact) return CONTACT_NOT_FOUND;
    return storeMessages(context, contact, sortByIds(contact.messageTemplates, orderedIds));
  },
);
