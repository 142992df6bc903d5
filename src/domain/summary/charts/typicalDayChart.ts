import { toMinuteOfDay } from '../../time/calendar';
import type { TypicalDay } from '../typicalDay';
import type { Drawing } from './drawing';
import { drawBox, drawLine, drawSymbol } from './shapes';
import { getMinuteX, listHourLabels, type TimeAxisLayout } from './timeAxis';
import { drawValueAxis } from './valueAxis';

const AXIS_STEP_MINUTES = 10;
const BAR_GAP = 1.5;

export const TYPICAL_DAY_CAPTION = 'Off minutes in each hour, per logged day';

export function drawTypicalDay(
  { hours, scheduledTimes }: TypicalDay,
  layout: TimeAxisLayout & { height: number },
): Drawing {
  const { width, height, fontSize, plotLeft, plotRight } = layout;
  const bottom = height - fontSize * 1.5;
  const plot = { x: plotLeft, y: fontSize, width: plotRight - plotLeft, height: bottom - fontSize };
  const peakMinutes = Math.max(1, ...hours.map(({ meanMinutes }) => meanMinutes));
  const maxMinutes = Math.ceil(peakMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
  const axis = drawValueAxis(plot, maxMinutes, String);

  const bars = hours
    .filter(({ totalMinutes }) => totalMinutes > 0)
    .map(({ hour, meanMinutes }) => {
      const barHeight = Math.max(1, (plot.height * meanMinutes) / maxMinutes);
      return drawBox('off', {
        x: getMinuteX(layout, hour * 60) + BAR_GAP / 2,
        y: bottom - barHeight,
        width: plot.width / 24 - BAR_GAP,
        height: barHeight,
      });
    });
  const doseMarks = scheduledTimes
    .map((time) => getMinuteX(layout, toMinuteOfDay(time)))
    .flatMap((x) => [
      drawLine('scheduledLine', [x, fontSize / 2], [x, bottom]),
      drawSymbol('dose', [x, fontSize / 2], fontSize * 0.28),
    ]);

  return {
    width,
    height,
    fontSize,
    shapes: [...axis.shapes, ...bars, ...doseMarks],
    labels: [...axis.labels, ...listHourLabels(layout, height - fontSize * 0.6)],
  };
}
