import type { Drawing } from './drawing';
import { drawLine, type Box } from './shapes';

const LABEL_GAP = 6;

/** Draws labelled horizontal lines at zero, half of `maxValue` and `maxValue`. */
export function drawValueAxis(
  plot: Box,
  maxValue: number,
  formatValue: (value: number) => string,
): Pick<Drawing, 'shapes' | 'labels'> {
  const ticks = [0, 0.5, 1].map((fraction) => ({
    value: maxValue * fraction,
    y: plot.y + plot.height * (1 - fraction),
  }));
  return {
    shapes: ticks.map(({ value, y }) =>
      drawLine(value === 0 ? 'axis' : 'gridLine', [plot.x, y], [plot.x + plot.width, y]),
    ),
    labels: ticks.map(({ value, y }) => ({
      text: formatValue(value),
      x: plot.x - LABEL_GAP,
      y,
      anchor: 'end',
    })),
  };
}
