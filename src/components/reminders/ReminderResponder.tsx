import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useCommandContext } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import type { Round } from '../../domain/adherence/rounds';
import { formatRoundTitle } from '../../domain/reminders/content';
import { isDeliveryForRound, resolveReminder } from '../../domain/reminders/resolveReminder';
import { createSnooze } from '../../domain/reminders/snoozes';
import { getLocalDay, getLocalTime, type Instant } from '../../domain/time/calendar';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { logRound } from '../../services/commands/doseCommands';
import { loadRounds } from '../../services/loadRounds';
import type { ReminderResponse } from '../../types/notifications';
import { LateTakenSheet } from './LateTakenSheet';
import { useReminderService } from './useReminderService';

interface ReminderResponderProps {
  canShowSheet: boolean;
  /** Called when the user taps a reminder itself, rather than one of its actions. */
  onOpen: () => void;
}

interface LateReminder {
  response: ReminderResponse;
  round: Round;
}

/** Handles Taken and Snooze. */
export function ReminderResponder({ canShowSheet, onOpen }: ReminderResponderProps) {
  const { clock, lifecycle, notifications } = usePlatform();
  const visibility = useSyncExternalStore(lifecycle.subscribe, lifecycle.getVisibility);
  const context = useCommandContext();
  const service = useReminderService();
  const toaster = useToaster();
  const showResult = useLogFeedback();
  const [lateReminder, setLateReminder] = useState<LateReminder | null>(null);

  async function logTaken({ day, time }: Round, takenAt: Instant) {
    setLateReminder(null);
    const result = await logRound(context, { day, time, takenAt });
    // A repeated response logs nothing, and must not replace the first one's Undo.
    if (!result.ok || result.value.undo) showResult(result);
  }

  async function snoozeRound(round: Round) {
    const snooze = createSnooze(round, clock.now());
    const snoozeTime = getLocalTime(snooze.at, clock);
    // A repeat that resolved to the next day's round would make its Taken log that round.
    const isSnoozed = isDeliveryForRound(round, snooze.at) && (await service.snoozeRound(snooze));
    if (isSnoozed) toaster.showSuccess(`Snoozed until ${snoozeTime}`);
    else toaster.showError('That reminder could not be snoozed, so it will not repeat.');
  }

  async function applyResponse(response: ReminderResponse, takenAt?: Instant) {
    if (response.action === 'open') return onOpen();
    const rounds = await loadRounds(context, getLocalDay(clock.now(), clock));
    const reminder = resolveReminder(response, rounds, clock.now());

    switch (reminder.state) {
      case 'already-logged':
        return toaster.showSuccess(`${formatRoundTitle(response.roundTime)} is already logged`);
      case 'out-of-date':
        return toaster.showError('That reminder is out of date. Nothing has been changed.');
      case 'current':
      case 'late':
        if (response.action === 'snooze') return snoozeRound(reminder.round);
        if (takenAt !== undefined) return logTaken(reminder.round, takenAt);
        if (reminder.state === 'late') return setLateReminder({ response, round: reminder.round });
        return logTaken(reminder.round, clock.now());
    }
  }

  function showReadFailure() {
    toaster.showError('Your records could not be read just now. Nothing has been logged.');
  }

  /** Resolves `response` again: its round can expire or be logged while the sheet is open. */
  function answerLateReminder({ response }: LateReminder, takenAt: Instant) {
    setLateReminder(null);
    return applyResponse(response, takenAt).catch(showReadFailure);
  }

  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    applyResponse(response).catch(showReadFailure);
  });

  // A response arrives before the app becomes active, which is when quick unlock unmounts this
  // component. Subscribing only while active leaves the response queued until after the unlock.
  useEffect(() => {
    if (visibility !== 'active') return;
    return notifications.subscribeToResponses((response) => handleResponse(response));
  }, [notifications, visibility]);

  return (
    canShowSheet &&
    lateReminder && (
      <LateTakenSheet
        key={lateReminder.round.at}
        round={lateReminder.round}
        onLog={(takenAt) => answerLateReminder(lateReminder, takenAt)}
        onClose={() => setLateReminder(null)}
      />
    )
  );
}
