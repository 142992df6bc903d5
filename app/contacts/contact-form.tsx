import { ContactForm } from '../../src/components/contacts/ContactForm';
import type { ScreenProps } from '../../src/types/navigation';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  return <ContactForm {...route.params} />;
}
