import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { findReminderProblem } from '../../services/reminders/reminderProblem';
import type { ReminderState } from '../../services/reminders/reminderService';
import { ListRow } from '../common/ListRow';
import { useReminderService } from './useReminderService';

function formatReminderState(state: ReminderState): string | null {
  if (!state.preferences) return null;
  if (!state.preferences.isEnabled) return 'Turned off';
  return findReminderProblem(state) ? 'Need your attention' : 'Turned on';
}

/** Shows the state of reminders, and opens their settings. */
export function RemindersRow() {
  const navigation = useNavigation();
  const detail = useStore(useReminderService().store, formatReminderState);
  return (
    <ListRow
      icon="notifications-outline"
      title="Reminders"
      detail={detail}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
