import { useStore } from 'zustand';

import { listReminderTimes } from '../../domain/reminders/reminderTimes';
import { useDiary } from '../../hooks/useDiary';
import { useToday } from '../../hooks/useNow';
import type { ReminderState } from '../../services/reminders/reminderService';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { useOfferAnswers } from './useOfferAnswers';
import { useReminderService } from './useReminderService';

function isAwaitingChoice({ isNewPhone, preferences, isOfferVisible }: ReminderState): boolean {
  return isNewPhone && preferences?.hasChosen === false && !isOfferVisible;
}

/** Offers reminders for restored medications, because a restore does not bring the preferences. */
export function NewPhoneOffer() {
  const { acceptOffer, declineOffer } = useOfferAnswers();
  const today = useToday();
  const isUnanswered = useStore(useReminderService().store, isAwaitingChoice);
  const medications = useDiary((state) => state.medications);
  if (!isUnanswered || listReminderTimes(medications, today).length === 0) return null;

  return (
    <Card title="Reminders are off on this phone">
      <AppText tone="muted">Each phone has its own setting. Would you like them here?</AppText>
      <ActionButton icon="notifications-outline" label="Turn them on" onPress={acceptOffer} />
      <ActionButton label="Keep them off" onPress={declineOffer} />
    </Card>
  );
}
