import { formatDoseAmount, formatMedicationName, formatSymptomName } from './labels';
import type { EntityRecord } from './records/entities';
import {
  getEventEpochDay,
  getEventInstant,
  type DiaryEvents,
  type EventEntity,
  type OffPeriod,
} from './records/events';
import { getClockTime, getElapsedMinutes, getEpochDay } from './time/calendar';
import { formatDuration } from './time/format';

export type TimelineEntry = EntityRecord<EventEntity>;

interface EntryText {
  /** `null` for an entry that describes the whole day. */
  time: string | null;
  title: string;
  detail: string | null;
  note: string | null;
}

export function getEntryEpochDay({ record }: TimelineEntry): number {
  return getEventEpochDay(record);
}

/** Merges the events into one list: latest local day first, and latest first within a day. */
export function listTimelineEntries(events: DiaryEvents): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    ...events.offPeriods.map((record) => ({ entity: 'offPeriods' as const, record })),
    ...events.doseLogs.map((record) => ({ entity: 'doseLogs' as const, record })),
    ...events.symptoms.map((record) => ({ entity: 'symptoms' as const, record })),
    ...events.noOffDays.map((record) => ({ entity: 'noOffDays' as const, record })),
  ];
  return entries
    .map((entry) => ({ entry, day: getEntryEpochDay(entry), at: getEventInstant(entry.record) }))
    .sort((first, second) => first.day - second.day || first.at - second.at)
    .map(({ entry }) => entry)
    .reverse();
}

function describeOffEnd({ startAt, offsetMinutes, endAt, endOffsetMinutes }: OffPeriod): string {
  if (endAt === null) return 'Ongoing';
  const endOffset = endOffsetMinutes ?? offsetMinutes;
  const isOvernight = getEpochDay(endAt, endOffset) > getEpochDay(startAt, offsetMinutes);
  const duration = formatDuration(getElapsedMinutes(startAt, endAt));
  return `${duration}, ${isOvernight ? 'overnight ' : ''}until ${getClockTime(endAt, endOffset)}`;
}

export function describeEntry({ entity, record }: TimelineEntry): EntryText {
  const time = getClockTime(getEventInstant(record), record.offsetMinutes);
  switch (entity) {
    case 'offPeriods':
      return { time, title: 'Off period', detail: describeOffEnd(record), note: record.note };
    case 'doseLogs':
      return {
        time,
        title: formatMedicationName(record.medicationName, record.medicationStrength),
        detail:
          record.status === 'skipped'
            ? 'Skipped'
            : formatDoseAmount(record.amount, record.medicationForm),
        note: record.note,
      };
    case 'symptoms':
      return {
        time,
        title: formatSymptomName(record),
        detail: `Severity ${record.severity} of 5`,
        note: record.note,
      };
    case 'noOffDays':
      return { time: null, title: 'No off time', detail: null, note: null };
  }
}
