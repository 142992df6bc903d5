// The 24-hour axis that the day grid and the typical day share, so that they align.

import { MINUTES_PER_DAY } from '../../time/calendar';
import type { Label } from './drawing';

const HOUR_STEPS = [1, 2, 3, 6];
const MIN_LABEL_SPACING_EM = 1.9;

export interface TimeAxisLayout {
  width: number;
  fontSize: number;
  /** The x coordinates of 00:00 and 24:00. */
  plotLeft: number;
  plotRight: number;
}

export function getMinuteX({ plotLeft, plotRight }: TimeAxisLayout, minuteOfDay: number): number {
  return plotLeft + ((plotRight - plotLeft) * minuteOfDay) / MINUTES_PER_DAY;
}

function listTickHours({ plotLeft, plotRight, fontSize }: TimeAxisLayout): number[] {
  const hourWidth = (plotRight - plotLeft) / 24;
  const step =
    HOUR_STEPS.find((hours) => hours * hourWidth >= fontSize * MIN_LABEL_SPACING_EM) ?? 12;
  return Array.from({ length: 24 / step + 1 }, (_value, index) => index * step);
}

export function listHourLabels(layout: TimeAxisLayout, y: number): Label[] {
  // Keeps the first and last labels inside the drawing when the plot spans its whole width.
  const inset = layout.fontSize * 0.7;
  return listTickHours(layout).map((hour) => ({
    text: String(hour).padStart(2, '0'),
    x: Math.min(layout.width - inset, Math.max(inset, getMinuteX(layout, hour * 60))),
    y,
    anchor: 'middle',
  }));
}

/** Lists the x coordinate of each labelled hour inside the plot. */
export function listHourLineXs(layout: TimeAxisLayout): number[] {
  return listTickHours(layout)
    .slice(1, -1)
    .map((hour) => getMinuteX(layout, hour * 60));
}
