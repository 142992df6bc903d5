import { ContactOrder } from '../../src/components/contacts/ContactOrder';

export function ContactOrderScreen() {
  return <ContactOrder />;
}
