import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import {
  addContact,
  deleteContact,
  deleteMessage,
  reorderContacts,
  reorderMessages,
  saveMessage,
  updateContact,
} from '../../../../src/services/commands/contactCommands';
import { factory } from '../../../support/loggingDiary';

const DRAFT = { name: 'Helen', phone: '020 7946 0123', relation: '', isEmergency: false };

let context;

beforeEach(async () => {
  ({ context } = await createMemoryDiary({ now: '2026-05-04T12:00+01:00', zone: 'Europe/London' }));
});

const getContacts = () => context.repository.store.getState().contacts;
const getNames = () => getContacts().map(({ name }) => name);
const getMessages = () => getContacts()[0].messageTemplates;

async function createContact(name = 'Helen', messages = []) {
  const { value } = await addContact(context, { ...DRAFT, name }, 'GB');
  for (const text of messages) await saveMessage(context, value.id, { text });
  return value.id;
}

describe('contacts', () => {
  test('a new contact is stored with its number in E.164', async () => {
    await createContact(' Helen ');
    expect(getContacts()).toMatchObject([
      { name: 'Helen', phone: '+442079460123', relation: null },
    ]);
  });

  test('a refusal names every invalid field and saves nothing', async () => {
    const draft = { ...DRAFT, name: '', phone: '020 79', relation: 'x'.repeat(41) };
    const { refusal } = await addContact(context, draft, 'GB');
    expect(Object.keys(refusal.fieldErrors)).toEqual(['name', 'phone', 'relation']);
    expect(getContacts()).toEqual([]);
  });

  test('a new contact goes last, also after a deletion', async () => {
    const firstId = await createContact('Ann');
    await createContact('Ben');
    await deleteContact(context, firstId);
    await createContact('Cal');
    expect(getContacts()).toMatchObject([
      { name: 'Ben', order: 1 },
      { name: 'Cal', order: 2 },
    ]);
  });

  test('an update in another region keeps the stored number and messages', async () => {
    const contactId = await createContact('Helen', ['Please come']);
    await updateContact(context, contactId, { name: 'Helen Ward' }, 'JP');
    expect(getContacts()).toMatchObject([
      { name: 'Helen Ward', phone: '+442079460123', messageTemplates: [{ text: 'Please come' }] },
    ]);
  });

  test('an update does not restore a deleted contact', async () => {
    const contactId = await createContact();
    await deleteContact(context, contactId);
    const { refusal } = await updateContact(context, contactId, DRAFT, 'GB');
    expect(refusal.code).toBe('not-found');
    expect(getContacts()).toEqual([]);
  });

  test('a deletion clears the name, number and messages', async () => {
    const contactId = await createContact('Helen', ['Please come']);
    const save = jest.spyOn(context.repository, 'save');
    await deleteContact(context, contactId);
    expect(save.mock.lastCall[0]).toMatchObject([
      { record: { deleted: true, name: '', phone: '', messageTemplates: [] } },
    ]);
  });

  test('reordering keeps a contact that the screen did not list', async () => {
    const annId = await createContact('Ann');
    await createContact('Ben');
    const calId = await createContact('Cal');
    await reorderContacts(context, [calId, 'unknown-id', annId]);
    expect(getNames()).toEqual(['Cal', 'Ann', 'Ben']);
  });

  test('reordering saves only the contacts that moved', async () => {
    const ids = [
      await createContact('Ann'),
      await createContact('Ben'),
      await createContact('Cal'),
    ];
    const save = jest.spyOn(context.repository, 'save');
    await reorderContacts(context, [ids[0], ids[2], ids[1]]);
    expect(save.mock.lastCall[0].map(({ record }) => record.name)).toEqual(['Cal', 'Ben']);
  });
});

describe('contacts added before the restore', () => {
  const RESTORED_CONTACTS = [
    factory.buildContact({ name: 'Ann', order: 0 }),
    factory.buildContact({ name: 'Ben', order: 1 }),
  ];

  beforeEach(() => {
    context.hasReferenceData = () => false;
  });

  test('follow the restored ones', async () => {
    await createContact('Cal');
    await createContact('Dee');
    await context.repository.save(RESTORED_CONTACTS);
    expect(getNames()).toEqual(['Ann', 'Ben', 'Cal', 'Dee']);
  });

  test('follow the restored ones after they are reordered', async () => {
    const calId = await createContact('Cal');
    const deeId = await createContact('Dee');
    await reorderContacts(context, [deeId, calId]);
    await context.repository.save(RESTORED_CONTACTS);
    expect(getNames()).toEqual(['Ann', 'Ben', 'Dee', 'Cal']);
  });
});

describe('messages', () => {
  const FIVE_MESSAGES = ['1', '2', '3', '4', '5'];

  test('a sixth message is refused', async () => {
    const contactId = await createContact('Helen', FIVE_MESSAGES);
    const { refusal } = await saveMessage(context, contactId, { text: '6' });
    expect(refusal.code).toBe('limit-reached');
  });

  test('a message can be edited at the limit', async () => {
    const contactId = await createContact('Helen', FIVE_MESSAGES);
    await saveMessage(context, contactId, { text: 'Two' }, getMessages()[1].id);
    expect(getMessages().map(({ text }) => text)).toEqual(['1', 'Two', '3', '4', '5']);
  });

  test.each(['', ' \n', 'x'.repeat(301)])('invalid text %# is refused', async (text) => {
    const { refusal } = await saveMessage(context, await createContact(), { text });
    expect(refusal.fieldErrors).toHaveProperty('text');
  });

  test('an edit of a message that was deleted meanwhile is kept as a new message', async () => {
    await saveMessage(context, await createContact(), { text: 'Edited' }, 'deleted-id');
    expect(getMessages()).toMatchObject([{ text: 'Edited' }]);
  });

  test('a deletion renumbers the remaining messages', async () => {
    const contactId = await createContact('Helen', ['1', '2']);
    await deleteMessage(context, contactId, getMessages()[0].id);
    expect(getMessages()).toMatchObject([{ text: '2', order: 0 }]);
  });

  test('reordering stores the new order', async () => {
    const contactId = await createContact('Helen', ['1', '2']);
    const [first, second] = getMessages();
    await reorderMessages(context, contactId, [second.id, first.id]);
    expect(getMessages()).toMatchObject([
      { text: '2', order: 0 },
      { text: '1', order: 1 },
    ]);
  });
});
