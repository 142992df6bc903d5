import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTombstone } from '../../src/domain/records/entities';
import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

// The reorderable list needs a hook that Reanimated's own mock lacks, and a callable animated ref.
Object.assign(jest.requireMock('react-native-reanimated'), {
  useComposedEventHandler: () => jest.fn(),
  useAnimatedRef: () => jest.fn(),
});

const HELEN_PHONE = '+442079460123';
const helen = factory.buildContact({ name: 'Helen', messages: ['Please come', 'I am fine'] });
const tom = factory.buildContact({ name: 'Tom', phone: '+442079460456', order: 1 });

const createRejectingMock = () => jest.fn().mockRejectedValue(new Error('Native module failed'));

async function openContacts(options = {}) {
  const device = await renderApp(options);
  await pressControl('Contacts', 'tab');
  return device;
}

async function openAddressBook(pickContact) {
  const device = await openContacts({ platform: { addressBook: { pickContact } } });
  await pressControl('Add contact');
  typeText('Name', 'Typed name');
  await pressControl('Choose from address book');
  return device;
}

function pickEntry(...numbers: string[]) {
  const phoneNumbers = numbers.map((number) => ({ label: 'mobile', number }));
  return openAddressBook(async () => ({ status: 'picked', entry: { name: 'Ann', phoneNumbers } }));
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('address book', () => {
  test('an entry with one number can be saved at once', async () => {
    await pickEntry('\u202A020 7946 0789\u202C');
    await pressControl('Save');
    expect(await screen.findByText('+44 20 7946 0789')).toBeOnTheScreen();
  });

  test('an entry with several numbers leaves the choice to the user', async () => {
    await pickEntry('020 7946 0111', '020 7946 0222');
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
    await pressControl(/020 7946 0222/);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('020 7946 0222');
  });

  test('an entry with no number fills in the name and asks for one', async () => {
    await pickEntry();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ann');
    expect(screen.getByText(/has no number/)).toBeOnTheScreen();
  });

  test('cancelling keeps the typed text', async () => {
    await openAddressBook(async () => ({ status: 'cancelled' }));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed name');
  });

  test('a denied permission replaces the picker with a link to the settings', async () => {
    const { platform } = await openAddressBook(async () => ({ status: 'denied' }));
    expect(screen.queryByText('Choose from address book')).toBeNull();
    await pressControl('Open phone settings');
    expect(platform.system.openAppSettings).toHaveBeenCalled();
  });

  test.each([
    ['unavailable', async () => ({ status: 'unavailable' })],
    ['throwing', createRejectingMock()],
  ])('a picker that is %s points to manual entry', async (_outcome, pickContact) => {
    await openAddressBook(pickContact);
    expect(screen.getByText(/could not be opened. Type the contact/)).toBeOnTheScreen();
  });
});

describe('messages', () => {
  test('an opened composer is not reported as sent', async () => {
    const { platform } = await openContacts({ records: [helen] });
    await pressControl('Text Helen: Please come');
    expect(platform.telephony.composeSms).toHaveBeenCalledWith(HELEN_PHONE, 'Please come');
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test.each([
    ['unavailable', async () => 'unavailable', /not available on this phone/],
    ['throwing', createRejectingMock(), /could not be opened/],
  ])('a composer that is %s offers a call', async (_outcome, composeSms, expectedText) => {
    const { platform } = await openContacts({
      records: [helen],
      platform: { telephony: { composeSms } },
    });
    await pressControl('Text Helen: Please come');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressControl('Call instead');
    expect(platform.telephony.startCall).toHaveBeenCalledWith(HELEN_PHONE);
  });

  test('a suggested wording is saved without typing', async () => {
    await openContacts({ records: [tom] });
    await pressControl('Add a message for Tom');
    await pressControl('Use: Please call me when you can.');
    await pressControl('Save');
    expect(
      await screen.findByLabelText('Text Tom: Please call me when you can.'),
    ).toBeOnTheScreen();
  });

  test('a contact with five messages states the limit', async () => {
    await openContacts({
      records: [factory.buildContact({ name: 'Ann', messages: [...'12345'] })],
    });
    await pressControl('Edit Ann');
    expect(screen.getByText(/up to 5 messages/)).toBeOnTheScreen();
    expect(screen.queryByText('Add a message')).toBeNull();
  });

  test('a message is deleted after confirmation', async () => {
    await openContacts({ records: [helen] });
    await pressControl('Edit Helen');
    await pressControl('Edit message: Please come');
    await pressControl('Delete message');
    await pressControl('Yes, delete');
    expect(await screen.findByLabelText(/^Edit message/)).toHaveTextContent(/I am fine/);
  });

  test('Move down reorders messages', async () => {
    await openContacts({ records: [helen] });
    await pressControl('Edit Helen');
    await pressControl('Reorder messages');
    await pressControl('Move down: Please come');
    expect(await screen.findByText('2. Please come')).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  test('a contact is deleted after confirmation', async () => {
    await openContacts({ records: [helen] });
    await pressControl('Edit Helen');
    await pressControl('Delete contact');
    await pressControl('Yes, delete');
    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  });

  test('an open contact that another device deletes says so', async () => {
    const { server, controls, platform } = await openContacts({ records: [helen] });
    await pressControl('Edit Helen');
    const record = { ...helen.record, updatedAt: platform.clock.now() };
    server.seedRecords(TEST_USER_ID, [createTombstone({ entity: 'contacts', record })]);
    await act(async () => {
      controls.setConnected(false);
      controls.setConnected(true);
    });
    expect(await screen.findByText('This contact is no longer in your list.')).toBeOnTheScreen();
  });

  test('a move that cannot be saved is reported and reverted', async () => {
    const { platform } = await openContacts({ records: [helen, tom] });
    await pressControl('Reorder');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    platform.storage.setMany = createRejectingMock();
    await pressControl('Move up: Tom');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('2. Tom')).toBeOnTheScreen();
  });

  test('with no device region, a typed number is read in the country chosen from the form', async () => {
    await openContacts({ platform: { system: { getRegion: () => null } } });
    await pressControl('Add contact');
    typeText('Name', 'Yuki');
    typeText('Phone number', '090-1234-5678');
    await pressControl(/Choose a country/);
    typeText('Search countries', 'japan');
    await pressControl(/Japan/, 'radio');
    await pressControl('Save');
    expect(await screen.findByText('+81 90 1234 5678')).toBeOnTheScreen();
  });
});
