// The summary's tables as text, written once for the screen and the report.

import { MATCH_WINDOW_MINUTES } from '../adherence/matchMinutes';
import { formatMedicationName, SYMPTOM_LABELS } from '../labels';
import type { SymptomType } from '../records/events';
import { countDays } from '../time/calendar';
import { NARROW_WINDOW_MINUTES, type DoseCounts } from './adherence';
import { getStrengthOnDay } from './strengthOnDay';
import { hasRecords, type PeriodFigures, type Summary } from './summary';
import { formatAverage, formatPercentage, NO_VALUE } from './wording';

/** The first cell of each row is its header. */
export interface TextTable {
  columns: string[];
  rows: string[][];
}

const WIDE_WINDOW_LABEL = `Within ${MATCH_WINDOW_MINUTES} min`;
const NARROW_WINDOW_LABEL = `Within ${NARROW_WINDOW_MINUTES} min`;

export const DOSE_COUNT_COLUMNS = [
  'Scheduled',
  WIDE_WINDOW_LABEL,
  NARROW_WINDOW_LABEL,
  'Skipped',
  'Unscheduled',
];

export function transposeTable({ columns, rows }: TextTable): TextTable {
  const [header = [], ...body] = columns.map((column, index) => [
    column,
    ...rows.map((row) => row[index] ?? ''),
  ]);
  return { columns: header, rows: body };
}

/** Returns one cell for each of `DOSE_COUNT_COLUMNS`. */
export function formatDoseCounts(counts: DoseCounts): string[] {
  const { scheduledCount } = counts;
  const formatShare = (count: number) =>
    scheduledCount === 0 ? NO_VALUE : `${count} (${formatPercentage(count, scheduledCount)})`;
  return [
    String(scheduledCount),
    formatShare(counts.matchedCount),
    formatShare(counts.narrowMatchedCount),
    String(counts.skippedCount),
    String(counts.unscheduledCount),
  ];
}

export function buildAdherenceTable({ adherence, range }: Summary): TextTable {
  return {
    columns: ['Medication', ...DOSE_COUNT_COLUMNS],
    rows: adherence.byMedication.map(({ medication, counts }) => [
      formatMedicationName(medication.name, getStrengthOnDay(medication, range.to)),
      ...formatDoseCounts(counts),
    ]),
  };
}

export function buildSymptomTable({ symptoms }: Summary): TextTable {
  return {
    columns: ['Symptom', 'Count', 'Mean severity'],
    rows: symptoms.map(({ type, count, meanSeverity }) => [
      SYMPTOM_LABELS[type],
      String(count),
      meanSeverity.toFixed(1),
    ]),
  };
}

function formatPeriodFigures(figures: PeriodFigures): string[] {
  const { range, offAverage, offEpisodes, adherence, symptoms } = figures;
  const { scheduledCount, matchedCount, narrowMatchedCount } = adherence.total;
  const formatSymptomCount = (symptomType: SymptomType) =>
    String(symptoms.find(({ type }) => type === symptomType)?.count ?? 0);
  const values = [
    formatAverage(offAverage),
    String(offEpisodes.length),
    formatPercentage(matchedCount, scheduledCount),
    formatPercentage(narrowMatchedCount, scheduledCount),
    formatSymptomCount('falls'),
    formatSymptomCount('dyskinesia'),
  ];
  return [
    `${offAverage.loggedDayCount} of ${countDays(range)}`,
    // A zero for a period without records would read as an observation.
    ...values.map((value) => (hasRecords(figures) ? value : NO_VALUE)),
  ];
}

export function buildComparisonTable(summary: Summary): TextTable {
  return {
    columns: [
      'Period',
      'Days logged',
      'Off time per day',
      'Off periods',
      `Doses ${WIDE_WINDOW_LABEL.toLowerCase()}`,
      `Doses ${NARROW_WINDOW_LABEL.toLowerCase()}`,
      'Falls',
      'Dyskinesia entries',
    ],
    rows: [
      ['This', ...formatPeriodFigures(summary)],
      ['Previous', ...formatPeriodFigures(summary.computePreviousFigures())],
    ],
  };
}
