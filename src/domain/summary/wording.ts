// Titles and value formats that the screen and the report share.

import { formatCount } from '../labels';
import { formatHoursMinutes } from '../time/format';
import type { SummaryDay } from './days';
import type { OffAverage } from './offAverages';

export const NO_VALUE = '—';

export const SUMMARY_TEXT = {
  selfRecorded: 'Self-recorded',
  noRecords: 'No records in this period',
  notRecorded: 'Not recorded',
  noMedications: 'No current medications entered.',
  noSymptoms: 'No symptoms logged in this period.',
  incomplete:
    'Incomplete: some records are still being restored to this phone, so these figures may change.',
} as const;

export const SECTION_TITLES = {
  dailyBars: 'Off time each day',
  dayGrid: 'Day by day',
  typicalDay: 'Typical day',
  adherence: 'Doses by medication',
  doseTiming: 'Dose timing',
  symptoms: 'Symptoms',
  medications: 'Current medications',
  changes: 'Medication changes',
  comparison: 'Previous period',
  earlierAverages: 'Earlier averages',
  questions: 'Questions for my doctor',
} as const;

export function formatAverage({ minutesPerDay }: OffAverage): string {
  return minutesPerDay === null ? NO_VALUE : formatHoursMinutes(minutesPerDay);
}

export function formatDenominator({ loggedDayCount }: OffAverage): string {
  return loggedDayCount === 0
    ? 'no logged days'
    : `over ${formatCount(loggedDayCount, 'logged day')}`;
}

/** Rounds half up to one decimal place. `toFixed` alone rounds 1.45 down. */
export function formatMeanMinutes(minutes: number): string {
  return (Math.round(minutes * 10) / 10).toFixed(1);
}

/** Rounds half up, except that only all is 100% and only none is 0%. */
export function formatPercentage(count: number, total: number): string {
  if (total === 0) return NO_VALUE;
  const percentage = Math.round((count * 100) / total);
  const isPartial = count > 0 && count < total;
  return `${isPartial ? Math.min(99, Math.max(1, percentage)) : percentage}%`;
}

/** Formats a day's off time so that the three kinds of day without off minutes stay distinct. */
export function formatDayOffTime({ status, offMinutes, ongoingSpans }: SummaryDay): string {
  if (status === 'not-recorded') return SUMMARY_TEXT.notRecorded;
  if (status === 'no-off-time') return 'No off time';
  if (status === 'not-stated') return 'No off entry';
  return `${formatHoursMinutes(offMinutes)}${ongoingSpans.length > 0 ? ' + ongoing' : ''}`;
}
