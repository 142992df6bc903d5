import { useCommandContext } from '../../contexts/AccountContext';
import { reorderMessages } from '../../services/commands/contactCommands';
import { MissingContact } from './MissingContact';
import { OrderPage } from './OrderPage';
import { useContact } from './useContact';

interface MessageOrderProps {
  contactId: string;
}

export function MessageOrder({ contactId }: MessageOrderProps) {
  const context = useCommandContext();
  const contact = useContact(contactId);
  if (!contact) return <MissingContact />;
  return (
    <OrderPage
      title="Reorder messages"
      hint="Use the buttons, or hold a handle and drag."
      items={contact.messageTemplates.map(({ id, text }) => ({ id, label: text }))}
      onReorder={(orderedIds) => reorderMessages(context, contactId, orderedIds)}
    />
  );
}
