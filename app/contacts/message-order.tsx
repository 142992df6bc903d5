import { MessageOrder } from '../../src/components/contacts/MessageOrder';
import type { ScreenProps } from '../../src/types/navigation';

export function MessageOrderScreen({ route }: ScreenProps<'MessageOrder'>) {
  return <MessageOrder {...route.params} />;
}
