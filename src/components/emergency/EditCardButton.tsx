import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { ON_DANGER } from '../../constants/palette';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';

/** Sits in the card's red header. */
export function EditCardButton() {
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label="Edit card"
      onPress={() => navigation.navigate('EmergencyCardForm')}
      style={styles.button}
    >
      <AppText variant="label" color={ON_DANGER} maxScale={1.3}>
        Edit
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.md },
});
