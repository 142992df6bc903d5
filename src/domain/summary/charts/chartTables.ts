// The table view of each chart.

import { MINUTES_PER_DAY, toClockTime, toMinuteOfDay, type DayKey } from '../../time/calendar';
import { formatDay } from '../../time/format';
import type { MinuteSpan, SummaryDay } from '../days';
import { formatHour } from '../descriptions';
import type { TextTable } from '../tables';
import type { TypicalDay } from '../typicalDay';
import { formatDayOffTime, formatMeanMinutes } from '../wording';

function formatDayHeader(day: DayKey, changeDays: ReadonlySet<DayKey>): string {
  return `${formatDay(day, 'weekday')}${changeDays.has(day) ? ' (medication change)' : ''}`;
}

function formatSpan({ startMinute, endMinute }: MinuteSpan): string {
  const end = endMinute === MINUTES_PER_DAY ? '24:00' : toClockTime(endMinute);
  return `${toClockTime(startMinute)}–${end}`;
}

function formatTimes(minutes: readonly number[]): string {
  return [...new Set(minutes)].map(toClockTime).join(', ');
}

export function buildDailyBarsTable(
  days: readonly SummaryDay[],
  changeDays: ReadonlySet<DayKey>,
): TextTable {
  return {
    columns: ['Day', 'Off time'],
    rows: days.map((day) => [formatDayHeader(day.day, changeDays), formatDayOffTime(day)]),
  };
}

export function buildDayGridTable(
  days: readonly SummaryDay[],
  changeDays: ReadonlySet<DayKey>,
): TextTable {
  return {
    columns: [
      'Day',
      'Off time',
      'Off periods',
      'Ongoing since',
      'Doses',
      'Skipped',
      'Falls',
      'Dyskinesia',
    ],
    rows: days.map((day) => [
      formatDayHeader(day.day, changeDays),
      formatDayOffTime(day),
      day.offSpans.map(formatSpan).join('\n'),
      formatTimes(day.ongoingSpans.map(({ startMinute }) => startMinute)),
      formatTimes(day.markMinutes.dose),
      formatTimes(day.markMinutes.skippedDose),
      formatTimes(day.markMinutes.fall),
      formatTimes(day.markMinutes.dyskinesia),
    ]),
  };
}

export function buildTypicalDayTable({ hours, scheduledTimes }: TypicalDay): TextTable {
  return {
    columns: ['Hour', 'Off minutes', 'Dose times'],
    rows: hours.map(({ hour, meanMinutes }) => [
      formatHour(hour),
      formatMeanMinutes(meanMinutes),
      scheduledTimes.filter((time) => Math.floor(toMinuteOfDay(time) / 60) === hour).join(', '),
    ]),
  };
}
