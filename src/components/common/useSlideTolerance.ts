import { useMemo, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { tapFilter } from './tapFilter';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** Faster than this, in points per millisecond, a short drag is a flick. */
const MAX_SLIDE_VELOCITY = 0.1;

/** Returns scroll view props that turn a short, slow drag on a control back into a press. */
export function useSlideTolerance() {
  const startOffset = useRef(0);
  return useMemo(
    () => ({
      onScrollBeginDrag: ({ nativeEvent }: ScrollEvent) => {
        startOffset.current = nativeEvent.contentOffset.y;
      },
      onScrollEndDrag: ({ nativeEvent }: ScrollEvent) => {
        const { contentOffset, contentSize, layoutMeasurement, velocity } = nativeEvent;
        const isFlick = Math.abs(velocity?.y ?? 0) > MAX_SLIDE_VELOCITY;
        // At either end the offset stops following the finger, so the distance is unknown.
        const isAtEnd =
          contentOffset.y <= 0 ||
          contentOffset.y >= contentSize.height - layoutMeasurement.height - 1;
        tapFilter.resolveDrag(
          isFlick || isAtEnd ? Infinity : Math.abs(contentOffset.y - startOffset.current),
        );
      },
    }),
    [],
  );
}
