import { useCommandContext } from '../../contexts/AccountContext';
import { useDiary } from '../../hooks/useDiary';
import { reorderContacts } from '../../services/commands/contactCommands';
import { OrderPage } from './OrderPage';

export function ContactOrder() {
  const context = useCommandContext();
  const contacts = useDiary((state) => state.contacts);
  return (
    <OrderPage
      title="Reorder contacts"
      hint="Use the buttons, or hold a handle and drag. Your emergency card keeps the same order."
      items={contacts.map(({ id, name }) => ({ id, label: name }))}
      onReorder={(orderedIds) => reorderContacts(context, orderedIds)}
    />
  );
}
