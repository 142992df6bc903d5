import { ContactList } from '../../src/components/contacts/ContactList';

export function ContactsScreen() {
  return <ContactList />;
}
