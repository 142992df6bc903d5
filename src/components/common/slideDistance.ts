import type { NativeScrollEvent } from 'react-native';

/** Faster than this, in points per millisecond, a short drag is a flick. */
const MAX_SLIDE_VELOCITY = 0.1;
/** Past either end, iOS moves the content about half as far as the finger. */
const OVERSCROLL_FACTOR = 2;
/** Past either end, Android does not move the content, so only the duration bounds a drag. */
const MAX_OVERSCROLL_DURATION_MS = 300;

/** Estimates how far the finger moved in a drag. Returns `Infinity` for a deliberate scroll. */
export function estimateSlideDistance(
  startOffset: number,
  dragEnd: NativeScrollEvent,
  durationMs: number,
): number {
  const { contentOffset, contentSize, layoutMeasurement, velocity } = dragEnd;
  if (velocity && Math.hypot(velocity.x, velocity.y) > MAX_SLIDE_VELOCITY) return Infinity;

  const distance = Math.abs(contentOffset.y - startOffset);
  const maxOffset = Math.floor(contentSize.height - layoutMeasurement.height);
  if (contentOffset.y > 0 && contentOffset.y < maxOffset) return distance;
  return durationMs <= MAX_OVERSCROLL_DURATION_MS ? distance * OVERSCROLL_FACTOR : Infinity;
}
