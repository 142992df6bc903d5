import { formatContactName } from '../../domain/emergency/card';
import { formatPhone } from '../../domain/input/phone';
import type { Contact } from '../../domain/records/contact';
import { CallButton } from './CallButton';

interface ContactCallButtonProps {
  contact: Contact;
}

/** Shows the number too, so that a helper can dial it on another phone. */
export function ContactCallButton({ contact }: ContactCallButtonProps) {
  return (
    <CallButton
      label={`Call ${formatContactName(contact)}`}
      detail={formatPhone(contact.phone)}
      phone={contact.phone}
    />
  );
}
