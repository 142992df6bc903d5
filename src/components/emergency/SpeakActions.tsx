import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../common/ActionButton';
import { useCardContent } from './useCardContent';

export function SpeakActions() {
  const navigation = useNavigation();
  const { contacts } = useCardContent();
  return (
    <>
      <ActionButton
        icon="create-outline"
        label="Edit phrases"
        onPress={() => navigation.navigate('PhrasesForm')}
      />
      {contacts.length === 0 && (
        <ActionButton
          icon="person-add-outline"
          label="Add an emergency contact"
          onPress={() => navigation.navigate('ContactForm', { isEmergency: true })}
        />
      )}
    </>
  );
}
