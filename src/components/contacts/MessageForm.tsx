import { useForm, useWatch } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import { listSuggestedMessages, type MessageDraft } from '../../domain/contacts/messages';
import { TEXT_LIMITS } from '../../domain/records/limits';
import { deleteMessage, saveMessage } from '../../services/commands/contactCommands';
import { skipUnchangedSave } from '../common/changedValues';
import { createDeletePrompt } from '../common/deletePrompt';
import { Field } from '../common/Field';
import { FormPage, type ClosingAction } from '../common/FormPage';
import { FormTextField } from '../common/FormTextField';
import { MessageButton } from './MessageButton';
import { useContact } from './useContact';

interface MessageFormProps {
  contactId: string;
  messageId?: string;
}

export function MessageForm({ contactId, messageId }: MessageFormProps) {
  const context = useCommandContext();
  const toaster = useToaster();
  const contact = useContact(contactId);
  const message = contact?.messageTemplates.find(({ id }) => id === messageId);
  const form = useForm<MessageDraft>({ defaultValues: { text: message?.text ?? '' } });
  const saveDraft = (draft: MessageDraft) => saveMessage(context, contactId, draft, messageId);
  const isEmpty = useWatch({ control: form.control, name: 'text' }).trim() === '';

  function applySuggestion(text: string) {
    form.setValue('text', text, { shouldDirty: true });
    form.clearErrors();
  }

  function createDeleteAction(id: string): ClosingAction {
    return {
      label: 'Delete message',
      ...createDeletePrompt('message'),
      successMessage: 'Message deleted',
      run: () => deleteMessage(context, contactId, id),
    };
  }

  return (
    <FormPage
      title={messageId ? 'Edit message' : 'Add a message'}
      form={form}
      onSubmit={messageId ? skipUnchangedSave(form, saveDraft) : saveDraft}
      onSaved={() => toaster.showSuccess('Message saved')}
      closingActions={messageId ? [createDeleteAction(messageId)] : []}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Message"
        hint={contact && `Kept ready for ${contact.name}`}
        limit={TEXT_LIMITS.message}
        multiline
      />
      {/* Offered only for an empty field, so that a stray tap cannot replace typed text. */}
      {contact && isEmpty && (
        <Field label="Or choose a suggestion">
          {listSuggestedMessages(contact).map((text) => (
            <MessageButton
              key={text}
              text={text}
              actionLabel="Use"
              icon="add"
              onPress={() => applySuggestion(text)}
            />
          ))}
        </Field>
      )}
    </FormPage>
  );
}
