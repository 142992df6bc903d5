import type { DayKey } from '../../time/calendar';
import { formatDay, formatHoursMinutes } from '../../time/format';
import type { DayMarkKind, MinuteSpan, SummaryDay } from '../days';
import { NO_VALUE, SUMMARY_TEXT } from '../wording';
import type { Drawing, Label, Shape } from './drawing';
import { drawBox, drawLine, drawSymbol } from './shapes';
import { getMinuteX, listHourLabels, listHourLineXs, type TimeAxisLayout } from './timeAxis';

/** Keeps an off period of a few minutes visible. */
const MIN_BAND_WIDTH = 1.5;

interface DayGridLayout extends TimeAxisLayout {
  trackHeight: number;
  rowGap: number;
  symbolRadius: number;
  dayStyle: 'short' | 'weekday';
  /** Puts each date and total above its track, for large text. */
  hasLabelsAbove: boolean;
  /** Puts doses below the off bands, where a narrow plot would let them cover short bands. */
  hasDoseLane: boolean;
}

/** From top to bottom: symptoms and skipped doses, off bands, taken doses. */
function drawTrack(
  day: SummaryDay,
  top: number,
  layout: DayGridLayout,
  hourLineXs: readonly number[],
): Shape[] {
  const { plotLeft, plotRight, trackHeight, symbolRadius } = layout;
  const track = { x: plotLeft, y: top, width: plotRight - plotLeft, height: trackHeight };
  if (day.status === 'not-recorded') return [drawBox('notRecorded', track)];

  const laneHeight = symbolRadius * 2.4;
  const bandTop = top + laneHeight;
  const bandHeight = trackHeight - laneHeight * (layout.hasDoseLane ? 2 : 1);

  function drawBand(layer: 'off' | 'ongoing', { startMinute, endMinute }: MinuteSpan) {
    const x = getMinuteX(layout, startMinute);
    const width = Math.max(MIN_BAND_WIDTH, getMinuteX(layout, endMinute) - x);
    return drawBox(layer, { x, y: bandTop, width, height: bandHeight });
  }

  function drawMarks(kind: DayMarkKind, y: number) {
    return [...new Set(day.markMinutes[kind])].map((minute) =>
      drawSymbol(kind, [getMinuteX(layout, minute), y], symbolRadius),
    );
  }

  return [
    drawBox('track', track),
    ...hourLineXs.map((x) => drawLine('gridLine', [x, top], [x, top + trackHeight])),
    ...day.offSpans.map((span) => drawBand('off', span)),
    ...day.ongoingSpans.map((span) => drawBand('ongoing', span)),
    ...drawMarks('dose', top + trackHeight - laneHeight / 2),
    ...drawMarks('skippedDose', top + laneHeight / 2),
    ...drawMarks('dyskinesia', top + laneHeight / 2),
    ...drawMarks('fall', top + laneHeight / 2),
  ];
}

function formatRowTotal({ status, offMinutes }: SummaryDay): string {
  if (status === 'not-recorded') return NO_VALUE;
  return `${status === 'not-stated' ? '*' : ''}${formatHoursMinutes(offMinutes)}`;
}

/** Draws one row for each of `days`, in the given order. */
export function drawDayGrid(
  days: readonly SummaryDay[],
  changeDays: ReadonlySet<DayKey>,
  layout: DayGridLayout,
): Drawing {
  const { width, fontSize, plotLeft, plotRight, trackHeight, symbolRadius, hasLabelsAbove } =
    layout;
  const lineHeight = fontSize * 1.4;
  const rowHeight = (hasLabelsAbove ? lineHeight : 0) + trackHeight + layout.rowGap;
  const changeX = hasLabelsAbove ? width - fontSize * 3.6 : plotLeft - symbolRadius * 1.7;
  const hourLineXs = listHourLineXs(layout);
  const shapes: Shape[] = [];
  const labels: Label[] = listHourLabels(layout, lineHeight / 2);
  if (!hasLabelsAbove) labels.push({ text: 'Off', x: width, y: lineHeight / 2, anchor: 'end' });

  days.forEach((day, index) => {
    const rowTop = lineHeight + index * rowHeight;
    const trackTop = hasLabelsAbove ? rowTop + lineHeight : rowTop;
    const trackMiddle = trackTop + trackHeight / 2;
    const y = hasLabelsAbove ? rowTop + lineHeight / 2 : trackMiddle;

    shapes.push(...drawTrack(day, trackTop, layout, hourLineXs));
    if (changeDays.has(day.day))
      shapes.push(drawSymbol('change', [changeX, y], symbolRadius * 1.2));
    labels.push(
      { text: formatDay(day.day, layout.dayStyle), x: 0, y, anchor: 'start' },
      { text: formatRowTotal(day), x: width, y, anchor: 'end', isStrong: day.offMinutes > 0 },
    );
    if (day.status === 'not-recorded') {
      const x = (plotLeft + plotRight) / 2;
      labels.push({ text: SUMMARY_TEXT.notRecorded, x, y: trackMiddle, anchor: 'middle' });
    }
  });
  return { width, height: lineHeight + days.length * rowHeight, fontSize, shapes, labels };
}
