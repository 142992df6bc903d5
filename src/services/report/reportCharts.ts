import { drawDailyBars } from '../../domain/summary/charts/dailyBars';
import { drawDayGrid } from '../../domain/summary/charts/dayGrid';
import {
  buildDailyBarsLegend,
  buildDayGridLegend,
  buildTypicalDayLegend,
} from '../../domain/summary/charts/legends';
import { drawTypicalDay, TYPICAL_DAY_CAPTION } from '../../domain/summary/charts/typicalDayChart';
import type { SummaryDay } from '../../domain/summary/days';
import {
  describeDailyBars,
  describeDayGrid,
  describeTypicalDay,
  formatDaysRange,
} from '../../domain/summary/descriptions';
import type { Summary } from '../../domain/summary/summary';
import { SECTION_TITLES } from '../../domain/summary/wording';
import { formatDay } from '../../domain/time/format';
import { html, type SafeHtml } from '../print/html';
import { renderDrawing, renderHeading } from './reportElements';
import { REPORT_WIDTH } from './reportStyles';

const AXIS_LAYOUT = {
  width: REPORT_WIDTH,
  fontSize: 9.5,
  plotLeft: 66,
  plotRight: REPORT_WIDTH - 32,
};

const MAX_SYMBOL_RADIUS = 3.3;

export function renderDailyBars({ days, changeDays }: Summary): SafeHtml {
  const { plotLeft, plotRight } = AXIS_LAYOUT;
  const plot = { x: plotLeft, y: 16, width: plotRight - plotLeft, height: 110 };
  const drawing = drawDailyBars(days, changeDays, { ...AXIS_LAYOUT, plot });
  return html`<section>
    ${renderHeading(SECTION_TITLES.dailyBars, '', buildDailyBarsLegend(days, changeDays))}
    ${renderDrawing(drawing, describeDailyBars(days))}
  </section>`;
}

export function renderDayGrid(
  { changeDays }: Summary,
  days: readonly SummaryDay[],
  trackHeight: number,
): SafeHtml {
  const drawing = drawDayGrid(days, changeDays, {
    ...AXIS_LAYOUT,
    trackHeight,
    rowGap: trackHeight / 8,
    symbolRadius: Math.min(MAX_SYMBOL_RADIUS, trackHeight * 0.17),
    dayStyle: 'weekday',
    hasLabelsAbove: false,
    hasDoseLane: false,
  });
  const legend = buildDayGridLegend(days, changeDays);
  return html`<section>
    ${renderHeading(SECTION_TITLES.dayGrid, formatDaysRange(days), legend)}
    ${renderDrawing(drawing, describeDayGrid(days))}
  </section>`;
}

export function renderTypicalDay(summary: Summary, height: number): SafeHtml {
  const drawing = drawTypicalDay(summary.typicalDay, { ...AXIS_LAYOUT, height });
  const note = `${TYPICAL_DAY_CAPTION}, over the whole period. Schedule as on ${formatDay(summary.range.to, 'short')}.`;
  return html`<section>
    ${renderHeading(SECTION_TITLES.typicalDay, note, buildTypicalDayLegend(summary.typicalDay))}
    ${renderDrawing(drawing, describeTypicalDay(summary))}
  </section>`;
}
