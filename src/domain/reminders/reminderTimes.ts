import { getMedicationStatus } from '../medications/status';
import type { Medication } from '../records/medication';
import type { ClockTime, DayKey } from '../time/calendar';

/** Lists the times of the active and upcoming medications, ascending and unique. */
export function listReminderTimes(medications: readonly Medication[], today: DayKey): ClockTime[] {
  const times = medications
    .filter((medication) => getMedicationStatus(medication, today) !== 'stopped')
    .flatMap((medication) => medication.scheduledTimes);
  return [...new Set(times)].sort();
}
