// A chart as plain data, with one SVG path per layer. The screen and the report both render it.

import type { Palette } from '../../../constants/palette';

interface LayerStyle {
  fill?: keyof Palette;
  stroke?: keyof Palette;
  strokeWidth?: number;
  strokeDasharray?: string;
  /** Paints the fill over the stroke, so that overlapping shapes share one outline. */
  hasMergedOutline?: boolean;
}

/** In paint order. Layers differ in shape as well as in colour, for black-and-white print. */
const LAYER_STYLES = {
  track: { fill: 'raised' },
  gridLine: { stroke: 'divider' },
  notRecorded: { stroke: 'outline', strokeDasharray: '2 2.5' },
  changeLine: { stroke: 'gold', strokeWidth: 1.5 },
  off: { fill: 'off' },
  ongoing: { fill: 'offTint', stroke: 'off', strokeDasharray: '3 2' },
  axis: { stroke: 'outline' },
  scheduledLine: { stroke: 'text', strokeDasharray: '3 3' },
  noOff: { fill: 'text' },
  dose: { fill: 'card', stroke: 'text', strokeWidth: 2.4, hasMergedOutline: true },
  skippedDose: { stroke: 'text', strokeWidth: 1.3 },
  dyskinesia: { stroke: 'text', strokeWidth: 1.3 },
  fall: { fill: 'text' },
  change: { fill: 'gold' },
} satisfies Record<string, LayerStyle>;

export type LayerName = keyof typeof LAYER_STYLES;

const LAYER_NAMES = Object.keys(LAYER_STYLES) as LayerName[];

export interface Shape {
  layer: LayerName;
  path: string;
}

export interface Label {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  isStrong?: boolean;
}

export interface Drawing {
  width: number;
  height: number;
  fontSize: number;
  shapes: Shape[];
  labels: Label[];
}

/** Merges `shapes` into the attributes of one SVG path per layer. */
export function mergeLayers(shapes: readonly Shape[], palette: Palette) {
  const pathByLayer = new Map<LayerName, string>();
  for (const { layer, path } of shapes)
    pathByLayer.set(layer, (pathByLayer.get(layer) ?? '') + path);

  return LAYER_NAMES.filter((name) => pathByLayer.has(name)).flatMap((name) => {
    const style: LayerStyle = LAYER_STYLES[name];
    const path = {
      d: pathByLayer.get(name),
      fill: style.fill ? palette[style.fill] : 'none',
      stroke: style.stroke ? palette[style.stroke] : 'none',
      strokeWidth: style.strokeWidth ?? 1,
      strokeDasharray: style.strokeDasharray,
    };
    return style.hasMergedOutline ? [path, { ...path, stroke: 'none' }] : [path];
  });
}

export function getLabelBaseline({ y }: Label, fontSize: number): number {
  return y + fontSize * 0.35;
}
