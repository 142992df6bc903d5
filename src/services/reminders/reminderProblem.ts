import type { ReminderState } from './reminderService';

export type ReminderProblem =
  'permission-undetermined' | 'permission-denied' | 'failed' | 'inexact';

/** Returns the most serious reason that reminders may not fire on time, or `null`. */
export function findReminderProblem({ status, hasFailed }: ReminderState): ReminderProblem | null {
  if (status?.permission === 'undetermined') return 'permission-undetermined';
  if (status?.permission === 'denied') return 'permission-denied';
  if (hasFailed) return 'failed';
  return status?.exactAlarms === 'denied' ? 'inexact' : null;
}
