import { useNavigation } from '@react-navigation/native';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import { canAddMessage, MESSAGE_LIMIT_TEXT } from '../../domain/contacts/messages';
import { deleteContact } from '../../services/commands/contactCommands';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { ConfirmedButton } from '../common/ConfirmedButton';
import { createDeletePrompt } from '../common/deletePrompt';
import { Notice } from '../common/Notice';
import { StackPage } from '../common/StackPage';
import { ContactSummary } from './ContactSummary';
import { MessageButton } from './MessageButton';
import { MissingContact } from './MissingContact';
import { useContact } from './useContact';

interface ContactDetailProps {
  contactId: string;
}

export function ContactDetail({ contactId }: ContactDetailProps) {
  const navigation = useNavigation();
  const context = useCommandContext();
  const toaster = useToaster();
  const contact = useContact(contactId);
  if (!contact) return <MissingContact />;

  async function confirmDeletion() {
    const result = await deleteContact(context, contactId);
    if (!result.ok) return toaster.showError(result.refusal.message);
    navigation.goBack();
    toaster.showSuccess('Contact deleted');
  }

  return (
    <StackPage title="Contact">
      <Card>
        <ContactSummary contact={contact} />
        <ActionButton
          icon="create-outline"
          label="Edit details"
          onPress={() => navigation.navigate('ContactForm', { contactId })}
        />
      </Card>
      <Card title="Messages">
        {contact.messageTemplates.map(({ id, text }) => (
          <MessageButton
            key={id}
            text={text}
            actionLabel="Edit message"
            icon="create-outline"
            onPress={() => navigation.navigate('MessageForm', { contactId, messageId: id })}
          />
        ))}
        {canAddMessage(contact) ? (
          <ActionButton
            variant="primary"
            icon="add"
            label="Add a message"
            onPress={() => navigation.navigate('MessageForm', { contactId })}
          />
        ) : (
          <Notice text={MESSAGE_LIMIT_TEXT} />
        )}
        {contact.messageTemplates.length > 1 && (
          <ActionButton
            icon="swap-vertical"
            label="Reorder messages"
            onPress={() => navigation.navigate('MessageOrder', { contactId })}
          />
        )}
      </Card>
      <ConfirmedButton
        label="Delete contact"
        {...createDeletePrompt('contact')}
        message={`${contact.name} and their messages will be removed from Daytide. Your phone's address book stays as it is.`}
        onConfirm={confirmDeletion}
      />
    </StackPage>
  );
}
