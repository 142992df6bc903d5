import type { Round } from '../../domain/adherence/rounds';
import type { DayKey } from '../../domain/time/calendar';

/** Formats the time of a round within one day of `today`: "08:00" or "08:00 tomorrow". */
export function formatRoundTime({ day, time }: Pick<Round, 'day' | 'time'>, today: DayKey): string {
  if (day === today) return time;
  return `${time} ${day > today ? 'tomorrow' : 'yesterday'}`;
}

export function formatRoundAction({ doses, pendingDoses }: Round): string {
  if (doses.some((dose) => dose.settlingLog)) return 'Log the rest as taken';
  if (pendingDoses.length === 1) return 'Log as taken';
  return pendingDoses.length === 2
    ? 'Log both as taken'
    : `Log all ${pendingDoses.length} as taken`;
}
