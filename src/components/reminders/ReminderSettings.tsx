import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToaster } from '../../contexts/ToastContext';
import { listReminderTimes } from '../../domain/reminders/reminderTimes';
import { SNOOZE_MINUTES } from '../../domain/reminders/snoozes';
import { useDiary } from '../../hooks/useDiary';
import { useToday } from '../../hooks/useNow';
import { DEFAULT_REMINDER_PREFERENCES } from '../../services/reminders/reminderPreferences';
import { findReminderProblem } from '../../services/reminders/reminderProblem';
import { TEST_DELAY_SECONDS } from '../../services/reminders/reminderService';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StackPage } from '../common/StackPage';
import { SwitchRow } from '../common/SwitchRow';
import { ReminderStatusNotice } from './ReminderStatusNotice';
import { useReminderService } from './useReminderService';

function ReminderTimesCard() {
  const today = useToday();
  const medications = useDiary((state) => state.medications);
  const times = listReminderTimes(medications, today);
  return (
    <Card title="Your times">
      <AppText>
        {times.length > 0
          ? times.join(', ')
          : 'None yet. Reminders follow the times in your medication list.'}
      </AppText>
      <AppText tone="muted">
        On a reminder, Taken logs every dose of that time. Snooze repeats it in {SNOOZE_MINUTES}{' '}
        minutes.
      </AppText>
    </Card>
  );
}

export function ReminderSettings() {
  const service = useReminderService();
  const toaster = useToaster();
  const state = useStore(service.store);
  const { isEnabled, showsNames } = state.preferences ?? DEFAULT_REMINDER_PREFERENCES;

  useEffect(() => void service.refreshReminders(), [service]);

  async function sendTestReminder() {
    if (await service.sendTestReminder()) {
      toaster.showSuccess(`A test reminder comes in ${TEST_DELAY_SECONDS} seconds`);
    }
  }

  return (
    <StackPage title="Reminders">
      <SwitchRow
        label="Dose reminders"
        detail="On this phone, at each medication time"
        value={isEnabled}
        onChange={(value) => service.updatePreferences({ isEnabled: value })}
      />
      {!isEnabled && state.hasFailed && <ReminderStatusNotice problem="failed" />}
      {isEnabled && (
        <>
          <ReminderStatusNotice problem={findReminderProblem(state)} />
          {state.status?.permission === 'granted' && (
            <ActionButton
              icon="notifications-outline"
              label="Send a test reminder"
              onPress={sendTestReminder}
            />
          )}
          <SwitchRow
            label="Show medication names"
            detail="Others can read them on your lock screen"
            value={showsNames}
            onChange={(value) => service.updatePreferences({ showsNames: value })}
          />
        </>
      )}
      <ReminderTimesCard />
    </StackPage>
  );
}
