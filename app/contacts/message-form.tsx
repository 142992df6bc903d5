import { MessageForm } from '../../src/components/contacts/MessageForm';
import type { ScreenProps } from '../../src/types/navigation';

export function MessageFormScreen({ route }: ScreenProps<'MessageForm'>) {
  return <MessageForm {...route.params} />;
}
