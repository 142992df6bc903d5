import type { AddressBook, AddressBookEntry, DeviceLock, Telephony } from '../../src/types/device';
import { getDeviceState } from './deviceState';
import { showSystemDialog } from './systemDialog';

const ADDRESS_BOOK_ENTRIES: AddressBookEntry[] = [
  { name: 'Peter Ward', phoneNumbers: [{ label: 'home', number: '+44 20 7946 0111' }] },
  {
    name: 'Nurse Joanna Bell',
    phoneNumbers: [
      { label: 'work', number: '+44 20 7946 0222' },
      { label: 'home', number: '+44 161 496 0333' },
    ],
  },
  { name: 'Alan Price', phoneNumbers: [] },
];

export const browserAddressBook: AddressBook = {
  async pickContact() {
    const names = ADDRESS_BOOK_ENTRIES.map((entry) => entry.name);
    const choice = await showSystemDialog('Address book', [], [...names, 'Deny access', 'Cancel']);
    const entry = ADDRESS_BOOK_ENTRIES.find(({ name }) => name === choice);
    if (entry) return { status: 'picked', entry };
    return { status: choice === 'Deny access' ? 'denied' : 'cancelled' };
  },
};

export const browserDeviceLock: DeviceLock = {
  isAvailable: async () => getDeviceState().hasDeviceLock,
  async authenticate(prompt) {
    if (!getDeviceState().hasDeviceLock) return 'unavailable';
    const choice = await showSystemDialog(
      'Phone unlock',
      [prompt],
      ['Recognised', 'Not recognised', 'Cancel'],
    );
    if (choice === 'Recognised') return 'success';
    return choice === 'Not recognised' ? 'failed' : 'cancelled';
  },
};

export const browserTelephony: Telephony = {
  async composeSms(phone, text) {
    if (!getDeviceState().hasSms) return 'unavailable';
    await showSystemDialog('SMS composer', [`To: ${phone}`, text], ['Close']);
    return 'opened';
  },
  async startCall(phone) {
    await showSystemDialog('Phone call', [phone], ['Close']);
    return 'opened';
  },
};
