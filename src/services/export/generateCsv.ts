import Papa from 'papaparse';

import { collectLoggedDays, listOffSegments, sumOffMinutesByDay } from '../../domain/off/offTime';
import type { OffPeriod } from '../../domain/records/events';
import { toDayKey, toMonthKey } from '../../domain/time/calendar';
import { listTimelineEntries } from '../../domain/timeline';
import { createDayTotalRow, createEntryRow, CSV_HEADINGS, type CsvRow } from './csvRows';
import type { ExportMonth, ExportSource } from './exportSource';

/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

/** Papa Parse's default pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

const INCOMPLETE_ROW = {
  entry: 'Incomplete export',
  note: 'The diary was still being restored to the phone, so some entries may be left out.',
};

function formatRows(rows: object[]): string {
  if (rows.length === 0) return '';
  const csv = Papa.unparse(rows, {
    columns: Object.keys(CSV_HEADINGS),
    header: false,
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
  });
  return csv + NEWLINE;
}

function listDayTotalRows({ month, events }: ExportMonth, adjacentPeriods: OffPeriod[]): CsvRow[] {
  const segments = listOffSegments([...adjacentPeriods, ...events.offPeriods]);
  const offMinutesByDay = sumOffMinutesByDay(segments);
  return [...collectLoggedDays(events, segments)]
    .filter((epochDay) => toMonthKey(toDayKey(epochDay)) === month)
    .map((epochDay) => createDayTotalRow(epochDay, offMinutesByDay.get(epochDay) ?? 0));
}

/** An off period of one of `adjacentMonths` can run into `current`, or overlap one of its own. */
function formatMonthRows(
  current: ExportMonth,
  adjacentMonths: (ExportMonth | undefined)[],
): string {
  const adjacentPeriods = adjacentMonths.flatMap((adjacent) => adjacent?.events.offPeriods ?? []);
  const rows = [
    ...listTimelineEntries(current.events).reverse().map(createEntryRow),
    ...listDayTotalRows(current, adjacentPeriods),
  ];
  // The sort is stable, so each day keeps its entries in time order, followed by its total.
  return formatRows(rows.sort((first, second) => first.epochDay - second.epochDay));
}

/** Yields the heading row, then one chunk per month. */
export async function* generateCsv({ months, isComplete }: ExportSource): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([CSV_HEADINGS]);

  let previous: ExportMonth | undefined;
  let current: ExportMonth | undefined;
  for await (const next of months) {
    if (current) yield formatMonthRows(current, [previous, next]);
    previous = current;
    current = next;
  }
  if (current) yield formatMonthRows(current, [previous]);

  if (!isComplete()) yield formatRows([INCOMPLETE_ROW]);
}
