import { joinMedicationName, MEDICATION_FORM_LABELS } from '../../domain/labels';
import { getEventInstant, type OffPeriod } from '../../domain/records/events';
import { getElapsedMinutes, toDayKey } from '../../domain/time/calendar';
import { formatIsoLocalTime } from '../../domain/time/format';
import { describeEntry, getEntryEpochDay, type TimelineEntry } from '../../domain/timeline';

/** The columns in order, with their headings. */
export const CSV_HEADINGS = {
  date: 'Date',
  time: 'Time',
  entry: 'Self-recorded entry',
  name: 'Name',
  amount: 'Amount',
  form: 'Form',
  scheduledTime: 'Scheduled time',
  severity: 'Severity (1 to 5)',
  durationMinutes: 'Duration (minutes)',
  dayOffMinutes: 'Off minutes that day',
  note: 'Note',
  startTimestamp: 'Time with offset',
  endTimestamp: 'End time with offset',
  id: 'Record ID',
};

export type CsvRow = Partial<Record<keyof typeof CSV_HEADINGS, string | number | null>> & {
  /** The sort key. It is not a column. */
  epochDay: number;
};

type EntryCells = Omit<CsvRow, 'epochDay'>;

function getOffPeriodCells(period: OffPeriod): EntryCells {
  const { startAt, offsetMinutes, endAt, endOffsetMinutes } = period;
  if (endAt === null) return { entry: 'Off period (ongoing)' };
  return {
    entry: 'Off period',
    durationMinutes: getElapsedMinutes(startAt, endAt),
    endTimestamp: formatIsoLocalTime(endAt, endOffsetMinutes ?? offsetMinutes),
  };
}

function getEntityCells({ entity, record }: TimelineEntry, title: string): EntryCells {
  switch (entity) {
    case 'offPeriods':
      return getOffPeriodCells(record);
    case 'doseLogs':
      return {
        entry: record.status === 'taken' ? 'Dose taken' : 'Dose skipped',
        name: joinMedicationName(record.medicationName, record.medicationStrength),
        // A skipped dose has no amount, so that a sum of the column counts only what was taken.
        amount: record.status === 'taken' ? record.amount : null,
        form: MEDICATION_FORM_LABELS[record.medicationForm],
        scheduledTime: record.scheduledTime,
      };
    case 'symptoms':
      return { entry: 'Symptom', name: title, severity: record.severity };
    case 'noOffDays':
      return { entry: title };
  }
}

export function createEntryRow(entry: TimelineEntry): CsvRow {
  const { record } = entry;
  const { time, title, note } = describeEntry(entry);
  const startTimestamp = formatIsoLocalTime(getEventInstant(record), record.offsetMinutes);
  return {
    epochDay: getEntryEpochDay(entry),
    date: startTimestamp.slice(0, 10),
    time,
    note,
    startTimestamp,
    id: record.id,
    ...getEntityCells(entry, title),
  };
}

export function createDayTotalRow(epochDay: number, offMinutes: number): CsvRow {
  return { epochDay, date: toDayKey(epochDay), entry: 'Day total', dayOffMinutes: offMinutes };
}
