import type { DayKey } from '../../time/calendar';
import type { SummaryDay } from '../days';
import type { TypicalDay } from '../typicalDay';
import { SUMMARY_TEXT } from '../wording';
import type { Shape } from './drawing';
import { drawBox, drawLine, drawSymbol, type SymbolName } from './shapes';

/** The width and height of the coordinate system of a legend entry's shapes. */
export const SWATCH_SIZE = 16;

const SWATCH_BOX = { x: 1, y: 3, width: 14, height: 10 };

export interface LegendEntry {
  label: string;
  /** Empty for a note that has no symbol. */
  shapes: Shape[];
}

function createSymbolEntry(name: SymbolName, label: string): LegendEntry {
  return { label, shapes: [drawSymbol(name, [8, 8], 4)] };
}

function createOffEntry(): LegendEntry {
  return { label: 'Off', shapes: [drawBox('off', SWATCH_BOX)] };
}

function listChangeEntries(days: readonly SummaryDay[], changeDays: ReadonlySet<DayKey>) {
  const hasChange = days.some(({ day }) => changeDays.has(day));
  return hasChange ? [createSymbolEntry('change', 'Medication change')] : [];
}

export function buildDailyBarsLegend(
  days: readonly SummaryDay[],
  changeDays: ReadonlySet<DayKey>,
): LegendEntry[] {
  const entries = [createOffEntry()];
  if (days.some(({ status, offMinutes }) => status !== 'not-recorded' && offMinutes === 0)) {
    entries.push(createSymbolEntry('noOff', 'Logged, 0:00 off'));
  }
  if (days.some(({ status }) => status === 'not-recorded')) {
    const shapes = [drawLine('notRecorded', [8, 1], [8, 16])];
    entries.push({ label: SUMMARY_TEXT.notRecorded, shapes });
  }
  return [...entries, ...listChangeEntries(days, changeDays)];
}

export function buildDayGridLegend(
  days: readonly SummaryDay[],
  changeDays: ReadonlySet<DayKey>,
): LegendEntry[] {
  const entries = [
    createOffEntry(),
    createSymbolEntry('dose', 'Dose'),
    createSymbolEntry('fall', 'Fall'),
    createSymbolEntry('dyskinesia', 'Dyskinesia'),
    ...listChangeEntries(days, changeDays),
  ];
  if (days.some(({ markMinutes }) => markMinutes.skippedDose.length > 0)) {
    entries.push(createSymbolEntry('skippedDose', 'Skipped'));
  }
  if (days.some(({ ongoingSpans }) => ongoingSpans.length > 0)) {
    entries.push({ label: 'Ongoing', shapes: [drawBox('ongoing', SWATCH_BOX)] });
  }
  if (days.some(({ status }) => status === 'not-stated')) {
    entries.push({ label: '* No off entry', shapes: [] });
  }
  return entries;
}

export function buildTypicalDayLegend({ scheduledTimes }: TypicalDay): LegendEntry[] {
  if (scheduledTimes.length === 0) return [createOffEntry()];
  const shapes = [drawLine('scheduledLine', [8, 16], [8, 4]), drawSymbol('dose', [8, 4.5], 3.5)];
  return [createOffEntry(), { label: 'Scheduled dose', shapes }];
}
