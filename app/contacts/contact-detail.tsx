import { ContactDetail } from '../../src/components/contacts/ContactDetail';
import type { ScreenProps } from '../../src/types/navigation';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  return <ContactDetail {...route.params} />;
}
