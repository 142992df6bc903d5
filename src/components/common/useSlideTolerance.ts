import { useMemo, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { estimateSlideDistance } from './slideDistance';
import { tapFilter } from './tapFilter';

declare module 'react-native' {
  interface NativeScrollEvent {
    /** Milliseconds on the clock of touch events. Both platforms send it, but it has no type. */
    timestamp: number;
  }
}

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** Returns scroll view props that turn a short, slow drag on a control back into a press. */
export function useSlideTolerance() {
  const dragStart = useRef({ offset: 0, timestamp: 0 });
  return useMemo(
    () => ({
      onScrollBeginDrag: ({ nativeEvent }: ScrollEvent) => {
        dragStart.current = {
          offset: nativeEvent.contentOffset.y,
          timestamp: nativeEvent.timestamp,
        };
      },
      onScrollEndDrag: ({ nativeEvent }: ScrollEvent) => {
        const start = dragStart.current;
        // Android sends no touch end after a drag.
        tapFilter.endTouch(nativeEvent.timestamp);
        tapFilter.resolveDrag(
          estimateSlideDistance(start.offset, nativeEvent, nativeEvent.timestamp - start.timestamp),
        );
      },
    }),
    [],
  );
}
