import { useNavigation } from '@react-navigation/native';

import { CARD_LABELS } from '../../domain/emergency/card';
import { useDiary } from '../../hooks/useDiary';
import { ActionButton } from '../common/ActionButton';
import { Field } from '../common/Field';
import { ListRow } from '../common/ListRow';

/** Links to the contacts and medications that the card shows, which have their own forms. */
export function LinkedRecords() {
  const navigation = useNavigation();
  const contacts = useDiary((state) => state.contacts);
  return (
    <>
      <Field label={CARD_LABELS.contacts}>
        {contacts.map(({ id, name, isEmergency }) => (
          <ListRow
            key={id}
            title={name}
            detail={isEmergency ? 'On the card' : 'Not on the card'}
            onPress={() => navigation.navigate('ContactForm', { contactId: id })}
          />
        ))}
        <ActionButton
          icon="person-add-outline"
          label="Add an emergency contact"
          onPress={() => navigation.navigate('ContactForm', { isEmergency: true })}
        />
      </Field>
      <Field label={CARD_LABELS.medications} hint="The card always follows your medication list.">
        <ActionButton
          icon="medkit-outline"
          label="Edit medications"
          onPress={() => navigation.navigate('Medications')}
        />
      </Field>
    </>
  );
}
