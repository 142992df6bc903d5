import { StyleSheet } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import { canShowCard, requestCard } from '../../services/session/cardRequest';
import { unlockDiary } from '../../services/session/quickUnlock';
import { ActionButton } from '../common/ActionButton';

/** Opens the card from outside the diary, asking for unlock first if the lock covers the card. */
export function EmergencyCardButton() {
  const session = useSession();

  async function openCard() {
    requestCard(session);
    if (!canShowCard(session.store.getState())) await unlockDiary(session);
  }

  return (
    <ActionButton
      variant="danger"
      icon="id-card-outline"
      label="Emergency card"
      onPress={openCard}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: 72 } });
