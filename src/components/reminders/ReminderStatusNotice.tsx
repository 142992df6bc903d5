import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import type { ReminderProblem } from '../../services/reminders/reminderProblem';
import { Notice } from '../common/Notice';
import { useReminderService } from './useReminderService';

const PROBLEM_TEXTS: Record<ReminderProblem, { text: string; actionLabel: string }> = {
  'permission-undetermined': {
    text: 'Reminders cannot appear until you allow notifications.',
    actionLabel: 'Allow them',
  },
  'permission-denied': {
    text: 'Reminders cannot appear. Notifications for Daytide are off in your phone’s settings.',
    actionLabel: 'Open phone settings',
  },
  failed: { text: 'Reminders could not be updated, so they may be wrong.', actionLabel: 'Retry' },
  inexact: {
    text: 'Reminders may come late. For exact times, allow “Alarms and reminders” for Daytide.',
    actionLabel: 'Allow exact times',
  },
};

interface ReminderStatusNoticeProps {
  problem: ReminderProblem | null;
}

/** Says whether reminders can fire, and links to the fix when they cannot. */
export function ReminderStatusNotice({ problem }: ReminderStatusNoticeProps) {
  const { notifications, system } = usePlatform();
  const service = useReminderService();
  const toaster = useToaster();
  if (problem === null) {
    return (
      <Notice text="This phone allows reminders. Silent mode and Do Not Disturb can still mute them." />
    );
  }

  const fixes: Record<ReminderProblem, () => Promise<unknown>> = {
    'permission-undetermined': () => service.updatePreferences({ isEnabled: true }),
    'permission-denied': system.openAppSettings,
    failed: service.refreshReminders,
    inexact: notifications.openExactAlarmSettings,
  };
  const runFix = () =>
    fixes[problem]().catch(() => {
      toaster.showError('Please open your phone’s settings and choose Daytide.');
    });
  const { text, actionLabel } = PROBLEM_TEXTS[problem];
  return <Notice kind="error" text={text} action={{ label: actionLabel, onPress: runFix }} />;
}
