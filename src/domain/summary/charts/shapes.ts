import type { DayMarkKind } from '../days';
import type { LayerName, Shape } from './drawing';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Point = readonly [x: number, y: number];

export type SymbolName = DayMarkKind | 'change' | 'noOff';

function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

function formatPoint(point: Point): string {
  return `${roundLength(point[0])} ${roundLength(point[1])}`;
}

function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function drawLine(layer: LayerName, start: Point, end: Point): Shape {
  return { layer, path: `M${formatPoint(start)}L${formatPoint(end)}` };
}

export function drawBox(layer: LayerName, { x, y, width, height }: Box): Shape {
  const right = x + width;
  const bottom = y + height;
  // prettier-ignore
  return { layer, path: `${formatPolyline([[x, y], [right, y], [right, bottom], [x, bottom]])}Z` };
}

/** The polylines of each symbol, in units of its radius. Symbols that are absent are circles. */
// prettier-ignore
const SYMBOL_POLYLINES: Partial<Record<SymbolName, Point[][]>> = {
  skippedDose: [[[-0.9, -0.9], [0.9, 0.9]], [[-0.9, 0.9], [0.9, -0.9]]],
  dyskinesia: [[[-1.5, 0.7], [-0.75, -0.7], [0, 0.7], [0.75, -0.7], [1.5, 0.7]]],
  fall: [[[-1.3, -1.1], [1.3, -1.1], [0, 1.2]]],
  change: [[[0, -1.3], [1.1, 0], [0, 1.3], [-1.1, 0]]],
};

/** Gives a circle the same visual weight as the other symbols. */
const CIRCLE_SCALE = 0.8;

export function drawSymbol(layer: SymbolName, [x, y]: Point, radius: number): Shape {
  const polylines = SYMBOL_POLYLINES[layer];
  if (polylines) {
    const scalePoint = ([unitX, unitY]: Point): Point => [x + unitX * radius, y + unitY * radius];
    return { layer, path: polylines.map((line) => formatPolyline(line.map(scalePoint))).join('') };
  }
  const circleRadius = roundLength(radius * CIRCLE_SCALE);
  const arc = `a${circleRadius} ${circleRadius} 0 0 0 `;
  const diameter = `${2 * circleRadius} 0`;
  const start = formatPoint([x - circleRadius, y]);
  return { layer, path: `M${start}${arc}${diameter}${arc}-${diameter}Z` };
}
