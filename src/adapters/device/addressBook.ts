// The legacy picker returns the contact's details. The current one returns only an identifier,
// which on iOS cannot be read without access to the whole address book.
import * as Contacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { AddressBook, AddressBookEntry } from '../../types/device';

/** The iOS picker omits `name` and returns only its parts. */
function getDisplayName(contact: Contacts.Contact): string {
  const personName = [contact.firstName, contact.lastName].filter(Boolean).join(' ');
  return contact.name || personName || contact.nickname || contact.company || '';
}

function toEntry(contact: Contacts.Contact): AddressBookEntry {
  return {
    name: getDisplayName(contact),
    phoneNumbers: (contact.phoneNumbers ?? []).flatMap(({ label, number }) =>
      number ? [{ label: label || null, number }] : [],
    ),
  };
}

export const addressBook: AddressBook = {
  async pickContact() {
    // The iOS picker runs outside the app and needs no permission.
    if (Platform.OS === 'android') {
      const permission = await Contacts.requestPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
    }

    try {
      const contact = await Contacts.presentContactPickerAsync();
      return contact ? { status: 'picked', entry: toEntry(contact) } : { status: 'cancelled' };
    } catch {
      // Android rejects with a generic error when no contacts app is installed.
      return { status: 'unavailable' };
    }
  },
};
