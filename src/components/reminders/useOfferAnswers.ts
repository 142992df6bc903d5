import { useNavigation } from '@react-navigation/native';

import { useToaster } from '../../contexts/ToastContext';
import { findReminderProblem } from '../../services/reminders/reminderProblem';
import { useReminderService } from './useReminderService';

export function useOfferAnswers() {
  const service = useReminderService();
  const navigation = useNavigation();
  const toaster = useToaster();

  async function acceptOffer() {
    await service.updatePreferences({ isEnabled: true });
    if (findReminderProblem(service.store.getState())) navigation.navigate('Reminders');
    else toaster.showSuccess('Reminders are on');
  }

  async function declineOffer() {
    const isSaved = await service.updatePreferences({ isEnabled: false });
    if (!isSaved) toaster.showError('Your choice could not be saved. Reminders are still off.');
  }

  return { acceptOffer, declineOffer };
}
