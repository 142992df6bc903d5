import type { DoseLog } from '../records/events';
import { createFieldRefusal, type Refusal } from '../refusal';
import {
  getClockTime,
  getDistanceMinutes,
  getElapsedMinutes,
  MINUTES_PER_DAY,
  type Instant,
} from '../time/calendar';
import { checkEventTime, getEventReference } from '../time/eventTime';
import { findLastTakenDose } from './lastLogged';

const DUPLICATE_WINDOW_MINUTES = 10;

/** Refuses a `takenAt` that is in the future or more than 24 hours before `now`. */
export function checkRecentDoseTime(takenAt: Instant, now: Instant): Refusal | null {
  if (getElapsedMinutes(takenAt, now) > MINUTES_PER_DAY) {
    const message = 'That is more than 24 hours ago. You can add an older dose in History.';
    return createFieldRefusal('too-old', 'takenAt', message);
  }
  return checkEventTime(takenAt, now, 'takenAt');
}

/** Refuses a taken `log` within ten minutes of another taken log of the same medication. */
export function checkDuplicateDose(log: DoseLog, storedLogs: readonly DoseLog[]): Refusal | null {
  if (log.status === 'skipped') return null;
  const nearbyLogs = storedLogs.filter(
    ({ id, takenAt }) =>
      id !== log.id && getDistanceMinutes(takenAt, log.takenAt) <= DUPLICATE_WINDOW_MINUTES,
  );
  const duplicate = findLastTakenDose(nearbyLogs, log.medicationId);
  if (!duplicate) return null;
  const time = getClockTime(duplicate.takenAt, duplicate.offsetMinutes);
  return {
    code: 'duplicate',
    message: `Already logged at ${time} — log again?`,
    conflict: getEventReference(duplicate),
  };
}
