// A phone prints the report without running scripts, so its height is estimated from its text.

import { formatMedicationName } from '../../domain/labels';
import {
  describeChangesByDay,
  describeSymptoms,
  describeTimingMedications,
} from '../../domain/summary/descriptions';
import type { Summary } from '../../domain/summary/summary';
import { listMedicationRows } from './reportMedications';

/** Grid rows per page. The second page also holds the daily bars. */
export const ROW_COUNTS = { firstPage: 14, secondPage: 35, laterPage: 44 };

/** `lineCount` is the variable text that fits beside charts of these heights, in CSS pixels. */
export const REGULAR_SIZES = { lineCount: 12, trackHeight: 16, typicalDayHeight: 76 };
const DENSE_SIZES = { lineCount: 25, trackHeight: 12.5, typicalDayHeight: 56 };
const MAX_SIZES = { trackHeight: 26, typicalDayHeight: 140 };
const LINE_HEIGHT = 11;
/** The share of unused height that the grid takes. The typical day takes the rest. */
const GRID_SHARE = 0.7;

/** Conservative estimates of the characters in one line. */
const LINE_LENGTHS = { page: 120, timingNote: 55, medicationName: 36 };

export interface ReportLayout {
  /** Smaller type and spacing, to hold much of the user's own text. */
  isDense: boolean;
  trackHeight: number;
  typicalDayHeight: number;
}

function countLines(text: string, lineLength: number): number {
  // Characters from U+2E80 on, which include all of CJK, are about twice as wide.
  return Math.ceil(text.replace(/[\u2E80-\uFFFF]/g, '  ').length / lineLength);
}

function countVariableLines(summary: Summary): number {
  const fullWidthTexts = [
    ...summary.questions.map(({ text }) => text),
    ...describeChangesByDay(summary).map(({ text }) => text),
    describeSymptoms(summary),
  ];
  const lineCounts = [
    ...fullWidthTexts.map((text) => countLines(text, LINE_LENGTHS.page)),
    ...listMedicationRows(summary).map(({ medication: { name, strength } }) =>
      countLines(formatMedicationName(name, strength), LINE_LENGTHS.medicationName),
    ),
    countLines(describeTimingMedications(summary), LINE_LENGTHS.timingNote),
    summary.isIncomplete ? 2 : 0,
    summary.days.length > ROW_COUNTS.firstPage ? 2 : 0,
  ];
  return lineCounts.reduce((sum, count) => sum + count);
}

/** Sizes the first page so that it fits one sheet, and gives unused height to its charts. */
export function computeReportLayout(summary: Summary): ReportLayout {
  const lineCount = countVariableLines(summary);
  const isDense = lineCount > REGULAR_SIZES.lineCount;
  const sizes = isDense ? DENSE_SIZES : REGULAR_SIZES;
  const rowCount = Math.min(summary.days.length, ROW_COUNTS.firstPage);
  const unusedHeight =
    Math.max(0, sizes.lineCount - lineCount) * LINE_HEIGHT +
    (ROW_COUNTS.firstPage - rowCount) * sizes.trackHeight;
  const trackHeight = sizes.trackHeight + (unusedHeight * GRID_SHARE) / rowCount;
  const typicalDayHeight = sizes.typicalDayHeight + unusedHeight * (1 - GRID_SHARE);
  return {
    isDense,
    trackHeight: Math.min(MAX_SIZES.trackHeight, trackHeight),
    typicalDayHeight: Math.min(MAX_SIZES.typicalDayHeight, typicalDayHeight),
  };
}
