import { TEXT_SCALE_RANGE } from './records/limits';

const STEPS_PER_UNIT = 10;

/** Moves `textScale` by `stepCount` tenths, within the allowed range. */
export function stepTextScale(textScale: number, stepCount: number): number {
  const stepped = Math.round(textScale * STEPS_PER_UNIT + stepCount) / STEPS_PER_UNIT;
  return Math.min(TEXT_SCALE_RANGE.max, Math.max(TEXT_SCALE_RANGE.min, stepped));
}

export function formatTextScale(textScale: number): string {
  return `${Math.round(textScale * 100)}%`;
}
