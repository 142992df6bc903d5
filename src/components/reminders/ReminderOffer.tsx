import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useToaster } from '../../contexts/ToastContext';
import { findReminderProblem } from '../../services/reminders/reminderProblem';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { useReminderService } from './useReminderService';

/** Asks once, after the first schedule is saved, whether to turn reminders on. */
export function ReminderOffer() {
  const service = useReminderService();
  const navigation = useNavigation();
  const toaster = useToaster();
  const isOfferVisible = useStore(service.store, (state) => state.isOfferVisible);
  if (!isOfferVisible) return null;

  async function acceptOffer() {
    await service.updatePreferences({ isEnabled: true });
    if (findReminderProblem(service.store.getState())) navigation.navigate('Reminders');
    else toaster.showSuccess('Reminders are on');
  }

  return (
    <ConfirmSheet
      title="Would you like reminders?"
      message="This phone can remind you at your medication times. You can change this later in Settings."
      confirmLabel="Turn on reminders"
      cancelLabel="Not now"
      onConfirm={acceptOffer}
      onCancel={() => void service.updatePreferences({ isEnabled: false })}
    />
  );
}
