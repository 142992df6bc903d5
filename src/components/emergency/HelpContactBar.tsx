import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { formatContactName } from '../../domain/emergency/card';
import { HELP_MESSAGE } from '../../domain/emergency/phrases';
import type { Contact } from '../../domain/records/contact';
import { useTelephony } from '../../hooks/useTelephony';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';

interface HelpContactBarProps {
  contact: Contact;
}

export function HelpContactBar({ contact }: HelpContactBarProps) {
  const { startCall, composeSms } = useTelephony();
  return (
    <>
      <AppText variant="label" maxScale={1.2}>
        {formatContactName(contact)}
      </AppText>
      <View style={styles.row}>
        <ActionButton
          variant="danger"
          icon="call"
          label="Call"
          accessibleLabel={`Call ${contact.name}`}
          onPress={() => startCall(contact.phone)}
          style={styles.button}
        />
        <ActionButton
          icon="chatbubble-outline"
          label="Text"
          accessibleLabel={`Text ${contact.name}`}
          onPress={() => composeSms(contact.phone, HELP_MESSAGE)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1, minHeight: 64 },
});
