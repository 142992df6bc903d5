import { useMemo, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { estimateSlideDistance } from './slideDistance';
import { tapFilter } from './tapFilter';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** Returns scroll view props that turn a short, slow drag on a control back into a press. */
export function useSlideTolerance() {
  const dragStart = useRef({ offset: 0, timeStamp: 0 });
  return useMemo(
    () => ({
      onScrollBeginDrag: ({ nativeEvent, timeStamp }: ScrollEvent) => {
        dragStart.current = { offset: nativeEvent.contentOffset.y, timeStamp };
      },
      onScrollEndDrag: ({ nativeEvent, timeStamp }: ScrollEvent) => {
        const start = dragStart.current;
        tapFilter.resolveDrag(
          estimateSlideDistance(start.offset, nativeEvent, timeStamp - start.timeStamp),
        );
      },
    }),
    [],
  );
}
