// The summary's sentences: notes beside the figures, and the spoken summary of each chart.

import { formatCount, formatMedicationName } from '../labels';
import { isolateDirection } from '../textDirection';
import { toClockTime, type DayKey } from '../time/calendar';
import { formatDay, formatDayRange, formatDuration } from '../time/format';
import type { DayMarkKind, SummaryDay } from './days';
import type { MedicationChange } from './medicationChanges';
import { getStrengthOnDay } from './strengthOnDay';
import type { Summary } from './summary';
import { formatMeanMinutes, SECTION_TITLES } from './wording';

const SEVERITY_NOTE = 'Severity is from 1 to 5.';
const MAX_LISTED_OTHER_TEXTS = 5;

const STATUS_CHANGE_LABELS = {
  added: 'Entered in the diary:',
  started: 'Started',
  stopped: 'Stopped',
  restarted: 'Restarted',
};

export function describeUnstatedDays({ days }: Summary): string {
  const dayCount = days.filter(({ status }) => status === 'not-stated').length;
  if (dayCount === 0) return 'Every logged day has an off period or “no off time”.';
  const subject = formatCount(dayCount, 'logged day has', 'logged days have');
  return `${subject} neither an off period nor “no off time” (counted as 0:00).`;
}

export function describeOtherDoses({ adherence }: Summary): string {
  const { unscheduledCount, skippedCount } = adherence.total;
  return `Unscheduled doses:\u00A0${unscheduledCount}. Skipped:\u00A0${skippedCount}.`;
}

export function describeTimingMedications({ timingSelection, range }: Summary): string {
  if (timingSelection.isDefault) return 'Counts all medications except patches.';
  if (timingSelection.selected.length === 0) return 'No medications are chosen.';
  const names = timingSelection.selected.map((medication) =>
    formatMedicationName(medication.name, getStrengthOnDay(medication, range.to)),
  );
  return `Counts ${names.join(', ')}.`;
}

export function describeSymptoms({ symptoms }: Summary): string {
  const texts = symptoms.flatMap(({ otherTexts }) => otherTexts).map(isolateDirection);
  if (texts.length === 0) return SEVERITY_NOTE;
  const remainingCount = texts.length - MAX_LISTED_OTHER_TEXTS;
  const suffix = remainingCount > 0 ? `; and ${remainingCount} more` : '';
  return `${SEVERITY_NOTE} Other: ${texts.slice(0, MAX_LISTED_OTHER_TEXTS).join('; ')}${suffix}`;
}

/** Joins consecutive changes of the same status into one sentence: "Started A, B." */
function describeChanges(changes: readonly MedicationChange[]): string {
  const clauses = changes.map(({ kind, name, strength, differences }, index) => {
    const label = formatMedicationName(name, strength);
    if (kind === 'changed') return `${label}: ${differences.join('; ')}.`;
    const prefix = changes[index - 1]?.kind === kind ? '' : `${STATUS_CHANGE_LABELS[kind]} `;
    return `${prefix}${label}${changes[index + 1]?.kind === kind ? ',' : '.'}`;
  });
  return clauses.join(' ');
}

/** Returns one entry per day that has medication changes, latest first. */
export function describeChangesByDay({
  medicationChanges,
  changeDays,
}: Summary): { day: DayKey; text: string }[] {
  return [...changeDays].reverse().map((day) => ({
    day,
    text: describeChanges(medicationChanges.filter((change) => change.day === day)),
  }));
}

/** `days` may be in either order. */
export function formatDaysRange(days: readonly SummaryDay[]): string {
  const keys = days.map(({ day }) => day).sort();
  return formatDayRange({ from: keys[0] ?? '', to: keys.at(-1) ?? '' });
}

export function describeDailyBars(days: readonly SummaryDay[]): string {
  const offDays = days.filter(({ offMinutes }) => offMinutes > 0);
  const unrecordedCount = days.filter(({ status }) => status === 'not-recorded').length;
  const zeroCount = days.length - offDays.length - unrecordedCount;
  const [peakDay] = offDays.sort((first, second) => second.offMinutes - first.offMinutes);
  const peak = peakDay
    ? ` The most was ${formatDuration(peakDay.offMinutes)}, on ${formatDay(peakDay.day, 'long')}.`
    : '';
  return (
    `${SECTION_TITLES.dailyBars}, ${formatDaysRange(days)}: ` +
    `${formatCount(offDays.length, 'day')} with off time, ${zeroCount} logged without, ` +
    `${unrecordedCount} not recorded.${peak}`
  );
}

export function describeDayGrid(days: readonly SummaryDay[]): string {
  const countMarks = (kind: DayMarkKind) =>
    days.reduce((count, day) => count + day.markMinutes[kind].length, 0);
  const offMinutes = days.reduce((sum, day) => sum + day.offMinutes, 0);
  return (
    `${SECTION_TITLES.dayGrid}, ${formatDaysRange(days)}: ${formatDuration(offMinutes)} off, ` +
    `${formatCount(countMarks('dose'), 'dose')} taken, ${formatCount(countMarks('fall'), 'fall')}, ` +
    `${formatCount(countMarks('dyskinesia'), 'dyskinesia entry', 'dyskinesia entries')}.`
  );
}

export function formatHour(hour: number): string {
  return `${toClockTime(hour * 60)}–${toClockTime(hour * 60 + 59)}`;
}

export function describeScheduledTimes({ typicalDay, range }: Summary): string {
  const times = typicalDay.scheduledTimes.join(', ') || 'none';
  return `Scheduled times on ${formatDay(range.to, 'short')}: ${times}.`;
}

export function describeTypicalDay(summary: Summary): string {
  const { hours } = summary.typicalDay;
  const peakMinutes = Math.max(...hours.map(({ meanMinutes }) => meanMinutes));
  const peakHours = hours.filter(({ meanMinutes }) => meanMinutes === peakMinutes);
  const peak =
    peakMinutes === 0
      ? 'no off time was logged.'
      : `the most off time was at ${peakHours.map(({ hour }) => formatHour(hour)).join(', ')}, ` +
        `with ${formatMeanMinutes(peakMinutes)} minutes per logged day.`;
  return `${SECTION_TITLES.typicalDay}: ${peak} ${describeScheduledTimes(summary)}`;
}
