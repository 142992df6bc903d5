import type { RouteTable } from '../../src/types/navigation';
import { ContactDetailScreen } from './contact-detail';
import { ContactFormScreen } from './contact-form';
import { ContactOrderScreen } from './contact-order';
import { MessageFormScreen } from './message-form';
import { MessageOrderScreen } from './message-order';
import { PhoneRegionScreen } from './phone-region';

export const CONTACT_ROUTES: RouteTable = {
  ContactDetail: ContactDetailScreen,
  ContactForm: ContactFormScreen,
  ContactOrder: ContactOrderScreen,
  MessageForm: MessageFormScreen,
  MessageOrder: MessageOrderScreen,
  PhoneRegion: PhoneRegionScreen,
};
