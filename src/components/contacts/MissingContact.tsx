import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../common/EmptyState';
import { StackPage } from '../common/StackPage';

export function MissingContact() {
  const navigation = useNavigation();
  return (
    <StackPage title="Contact">
      <EmptyState
        icon="person-outline"
        title="Contact deleted"
        hint="This contact is no longer in your list."
        action={{
          label: 'Back to contacts',
          onPress: () => navigation.navigate('Tabs', { screen: 'Contacts' }, { pop: true }),
        }}
      />
    </StackPage>
  );
}
