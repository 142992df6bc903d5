import { formatMedicationName } from '../../domain/labels';
import {
  describeChangesByDay,
  describeOtherSymptoms,
  describeTimingMedications,
} from '../../domain/summary/descriptions';
import type { Summary } from '../../domain/summary/summary';
import { listMedicationRows } from './reportMedications';

/** The lines of variable text that fit on the first page at regular spacing. */
const MAX_REGULAR_LINE_COUNT = 11;

/** Conservative estimates of the characters in one line. */
const LINE_LENGTHS = { page: 120, timingNote: 55, medicationName: 36 };

function countLines(text: string, lineLength: number): number {
  // Characters from U+2E80 on, which include all of CJK, are about twice as wide.
  return Math.ceil(text.replace(/[\u2E80-\uFFFF]/g, '  ').length / lineLength);
}

/** True when the first page needs smaller type and spacing to hold the user's own text. */
export function needsDenseLayout(summary: Summary): boolean {
  const fullWidthTexts = [
    ...summary.questions.map(({ text }) => text),
    ...describeChangesByDay(summary).map(({ text }) => text),
    describeOtherSymptoms(summary) ?? '',
  ];
  const lineCounts = [
    ...fullWidthTexts.map((text) => countLines(text, LINE_LENGTHS.page)),
    ...listMedicationRows(summary).map(({ medication: { name, strength } }) =>
      countLines(formatMedicationName(name, strength), LINE_LENGTHS.medicationName),
    ),
    countLines(describeTimingMedications(summary), LINE_LENGTHS.timingNote),
    summary.isIncomplete ? 2 : 0,
  ];
  return lineCounts.reduce((sum, count) => sum + count) > MAX_REGULAR_LINE_COUNT;
}
