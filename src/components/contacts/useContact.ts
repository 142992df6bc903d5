import type { Contact } from '../../domain/records/contact';
import { useDiary } from '../../hooks/useDiary';

/** Returns `undefined` once the contact is deleted, which another device can do at any time. */
export function useContact(contactId: string | undefined): Contact | undefined {
  return useDiary((state) => state.contacts.find(({ id }) => id === contactId));
}
