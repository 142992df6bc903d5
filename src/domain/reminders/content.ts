import type { Round } from '../adherence/rounds';
import { formatDoseAmount, formatMedicationName } from '../labels';
import type { ClockTime } from '../time/calendar';
import type { ReminderRequest, ReminderTrigger } from './request';

/** Names no medication, so it is safe on a lock screen. */
export const PRIVATE_BODY = 'A reminder that you set in Daytide.';

export function formatRoundTitle(time: ClockTime): string {
  return `Your ${time} medication`;
}

/** Formats one line per pending dose: "Levodopa 100 mg, 1½ tablets". */
export function formatPendingDoses(round: Round): string {
  return round.pendingDoses
    .map(({ medication: { name, strength, form }, amount }) =>
      [formatMedicationName(name, strength), formatDoseAmount(amount, form)].join(', '),
    )
    .join('\n');
}

export function formatRoundBody(round: Round, showsNames: boolean): string {
  return showsNames ? formatPendingDoses(round) : PRIVATE_BODY;
}

export function createRoundRequest(
  id: string,
  roundTime: ClockTime,
  body: string,
  trigger: ReminderTrigger,
): ReminderRequest {
  return { id, title: formatRoundTitle(roundTime), body, trigger, roundTime };
}
