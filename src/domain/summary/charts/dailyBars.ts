import type { DayKey } from '../../time/calendar';
import { formatDay } from '../../time/format';
import type { SummaryDay } from '../days';
import type { Drawing, Label, Shape } from './drawing';
import { drawBox, drawLine, drawSymbol, type Box } from './shapes';
import { drawValueAxis } from './valueAxis';

const MIN_BAR_HEIGHT = 1.5;
const CHANGE_RADIUS = 4.5;
const MAX_ZERO_RADIUS = 4;
const DATE_LABEL_COUNT = 8;

/** Returns the top of the axis: an even number of hours. */
export function getMaxHours(days: readonly SummaryDay[]): number {
  const peakMinutes = days.reduce((peak, { offMinutes }) => Math.max(peak, offMinutes), 1);
  return Math.ceil(peakMinutes / 120) * 2;
}

export function formatAxisHours(hours: number): string {
  return `${hours} h`;
}

/** Returns the height of a day's mark. The dotted line of an unrecorded day spans the plot. */
export function getBarHours({ status, offMinutes }: SummaryDay, maxHours: number): number {
  return status === 'not-recorded' ? maxHours : offMinutes / 60;
}

function drawDayValue({ status, offMinutes }: SummaryDay, bar: Box): Shape {
  const middle = bar.x + bar.width / 2;
  const baseline = bar.y + bar.height;
  if (status === 'not-recorded')
    return drawLine('notRecorded', [middle, baseline], [middle, bar.y]);
  if (offMinutes === 0) {
    return drawSymbol('noOff', [middle, baseline], Math.min(MAX_ZERO_RADIUS, bar.width / 2 + 1));
  }
  const height = Math.max(MIN_BAR_HEIGHT, bar.height);
  return drawBox('off', { ...bar, y: baseline - height, height });
}

/** Draws one day in the box that `getBarHours` gives it. A change is marked at the chart's top. */
export function drawDayBar(day: SummaryDay, bar: Box, changeDays: ReadonlySet<DayKey>): Shape[] {
  const value = drawDayValue(day, bar);
  if (!changeDays.has(day.day)) return [value];
  const middle = bar.x + bar.width / 2;
  const symbolY = CHANGE_RADIUS * 1.5;
  return [
    value,
    drawLine('changeLine', [middle, symbolY], [middle, bar.y]),
    drawSymbol('change', [middle, symbolY], CHANGE_RADIUS),
  ];
}

/** Draws the whole chart for the report. On screen, react-native-chart-kit lays out the bars. */
export function drawDailyBars(
  days: readonly SummaryDay[],
  changeDays: ReadonlySet<DayKey>,
  { width, fontSize, plot }: { width: number; fontSize: number; plot: Box },
): Drawing {
  const maxHours = getMaxHours(days);
  const axis = drawValueAxis(plot, maxHours, formatAxisHours);
  const dayWidth = plot.width / days.length;
  const baseline = plot.y + plot.height;
  const labelInterval = Math.ceil(days.length / DATE_LABEL_COUNT);
  const dayStyle = days.length > 365 ? 'medium' : 'short';

  const bars = days.flatMap((day, index) => {
    const height = (plot.height * getBarHours(day, maxHours)) / maxHours;
    const x = plot.x + dayWidth * (index + 0.15);
    return drawDayBar(day, { x, y: baseline - height, width: dayWidth * 0.7, height }, changeDays);
  });
  const dateLabels = days.flatMap(({ day }, index): Label[] => {
    if (index % labelInterval !== 0) return [];
    const x = plot.x + dayWidth * (index + 0.5);
    return [{ text: formatDay(day, dayStyle), x, y: baseline + fontSize * 1.1, anchor: 'middle' }];
  });
  return {
    width,
    height: baseline + fontSize * 1.8,
    fontSize,
    shapes: axis.shapes.concat(bars),
    labels: [...axis.labels, ...dateLabels],
  };
}
