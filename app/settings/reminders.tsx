import { ReminderSettings } from '../../src/components/reminders/ReminderSettings';

export function RemindersScreen() {
  return <ReminderSettings />;
}
