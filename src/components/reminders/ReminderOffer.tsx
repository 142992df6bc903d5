import { useStore } from 'zustand';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { useOfferAnswers } from './useOfferAnswers';
import { useReminderService } from './useReminderService';

/** Asks once, after the first schedule is saved, whether to turn reminders on. */
export function ReminderOffer() {
  const { acceptOffer, declineOffer } = useOfferAnswers();
  const isOfferVisible = useStore(useReminderService().store, (state) => state.isOfferVisible);
  if (!isOfferVisible) return null;

  return (
    <ConfirmSheet
      title="Would you like reminders?"
      message="This phone can remind you at your medication times. You can change this later in Settings."
      confirmLabel="Turn on reminders"
      cancelLabel="Not now"
      onConfirm={acceptOffer}
      onCancel={() => void declineOffer()}
    />
  );
}
