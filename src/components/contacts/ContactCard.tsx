import { useNavigation } from '@react-navigation/native';

import type { Contact } from '../../domain/records/contact';
import { useTelephony } from '../../hooks/useTelephony';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { ContactSummary } from './ContactSummary';
import { MessageButton } from './MessageButton';

interface ContactCardProps {
  contact: Contact;
}

export function ContactCard({ contact }: ContactCardProps) {
  const navigation = useNavigation();
  const { composeSms, startCall } = useTelephony();
  const { id: contactId, name, phone, messageTemplates } = contact;
  return (
    <Card>
      <ContactSummary contact={contact} />
      {messageTemplates.map(({ id, text }) => (
        <MessageButton
          key={id}
          text={text}
          actionLabel={`Text ${name}`}
          icon="chatbubble-outline"
          onPress={() => composeSms(phone, text)}
        />
      ))}
      {messageTemplates.length === 0 && (
        <ActionButton
          icon="add"
          label="Add a message"
          accessibleLabel={`Add a message for ${name}`}
          onPress={() => navigation.navigate('MessageForm', { contactId })}
        />
      )}
      <Columns>
        <ActionButton
          icon="call-outline"
          label="Call"
          accessibleLabel={`Call ${name}`}
          onPress={() => startCall(phone)}
        />
        <ActionButton
          icon="create-outline"
          label="Edit"
          accessibleLabel={`Edit ${name}`}
          onPress={() => navigation.navigate('ContactDetail', { contactId })}
        />
      </Columns>
    </Card>
  );
}
