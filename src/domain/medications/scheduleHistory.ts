// Times and amounts change only from `now` on. courses.ts applies start and end dates to the past.

import type { Medication, ScheduleRevision } from '../records/medication';
import { getDayKey, type ZonedInstant } from '../time/calendar';
import { getRevisionDay } from './courses';
import type { MedicationFields } from './draft';
import { getMedicationStatus, isExplicitlyStopped } from './status';

/** Selects the fields that a revision records. */
function selectSchedule(fields: MedicationFields) {
  const { strength, doseAmount, scheduledTimes, scheduledAmounts, startDate, endDate } = fields;
  return { strength, doseAmount, scheduledTimes, scheduledAmounts, startDate, endDate };
}

function hasSameSchedule(first: MedicationFields, second: MedicationFields): boolean {
  return JSON.stringify(selectSchedule(first)) === JSON.stringify(selectSchedule(second));
}

function isStoppedAt(medication: Medication, now: ZonedInstant): boolean {
  return getMedicationStatus(medication, getDayKey(now.instant, now.offsetMinutes)) === 'stopped';
}

export function createRevision(
  fields: MedicationFields,
  kind: ScheduleRevision['kind'],
  { instant, offsetMinutes }: ZonedInstant,
): ScheduleRevision {
  return { ...selectSchedule(fields), kind, effectiveAt: instant, offsetMinutes };
}

function appendRevision(
  medication: Medication,
  kind: ScheduleRevision['kind'],
  now: ZonedInstant,
): Medication {
  const { scheduleHistory } = medication;
  // The history stays ascending even if the clock is behind the one that wrote the last revision.
  const instant = Math.max(now.instant, scheduleHistory.at(-1)?.effectiveAt ?? 0);
  const revision = createRevision(medication, kind, { ...now, instant });
  return { ...medication, scheduleHistory: [...scheduleHistory, revision] };
}

/** No dose falls under a `stopped` revision, so an edit updates it in place and never restarts. */
function applyEditWhileStopped(medication: Medication, fields: MedicationFields): Medication {
  const { startDate, scheduleHistory } = medication;
  const endDate = fields.endDate ?? medication.endDate;
  const edited = { ...medication, ...fields, startDate, endDate };
  return {
    ...edited,
    scheduleHistory: scheduleHistory.map((revision, index) =>
      index === scheduleHistory.length - 1 ? { ...revision, ...selectSchedule(edited) } : revision,
    ),
  };
}

/** True if the passed `endDate` was typed today, so that replacing it corrects a mistake. */
function wasEndBackdatedToday({ scheduleHistory }: Medication, now: ZonedInstant): boolean {
  const today = getDayKey(now.instant, now.offsetMinutes);
  const lastOpenIndex = scheduleHistory.findLastIndex(({ endDate }) => (endDate ?? today) >= today);
  const endingRevision = scheduleHistory[lastOpenIndex + 1];
  return endingRevision !== undefined && getRevisionDay(endingRevision) === today;
}

export function applyEdit(
  medication: Medication,
  fields: MedicationFields,
  now: ZonedInstant,
): Medication {
  if (isExplicitlyStopped(medication)) return applyEditWhileStopped(medication, fields);

  const edited = { ...medication, ...fields };
  if (hasSameSchedule(medication, edited)) return edited;
  const isResumed =
    isStoppedAt(medication, now) &&
    !isStoppedAt(edited, now) &&
    !wasEndBackdatedToday(medication, now);
  return appendRevision(edited, isResumed ? 'resumed' : 'changed', now);
}

export function applyStop(medication: Medication, now: ZonedInstant): Medication {
  if (isStoppedAt(medication, now)) return medication;
  const today = getDayKey(now.instant, now.offsetMinutes);
  const startDate = medication.startDate < today ? medication.startDate : today;
  return appendRevision({ ...medication, startDate, endDate: today }, 'stopped', now);
}

export function applyResume(medication: Medication, now: ZonedInstant): Medication {
  if (!isStoppedAt(medication, now)) return medication;
  return appendRevision({ ...medication, endDate: null }, 'resumed', now);
}
