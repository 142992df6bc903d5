import type { Round } from '../adherence/rounds';
import { formatDose } from '../labels';
import type { ClockTime } from '../time/calendar';
import type { ReminderRequest, ReminderTrigger } from './request';

/** Names no medication, so it is safe on a lock screen. */
export const PRIVATE_BODY = 'A reminder that you set in Daytide.';

export function formatRoundTitle(time: ClockTime): string {
  return `Your ${time} medication`;
}

export function formatRoundBody(round: Round, showsNames: boolean): string {
  return showsNames ? round.pendingDoses.map(formatDose).join('\n') : PRIVATE_BODY;
}

export function createRoundReminder(
  id: string,
  roundTime: ClockTime,
  body: string,
  trigger: ReminderTrigger,
): ReminderRequest {
  return { id, title: formatRoundTitle(roundTime), body, trigger, roundTime };
}
