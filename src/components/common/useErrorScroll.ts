import { createContext, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Leaves room above the error for the control that it belongs to. */
const ERROR_TOP_MARGIN = 180;

/** The mounted error messages of the enclosing page. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

/** Scrolls to the topmost error message each time `trigger` becomes a new truthy value. */
export function useErrorScroll(trigger: unknown) {
  const [errorViews] = useState(() => new Set<View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (!trigger || !content) return;
    let topmostY = Infinity;
    for (const view of errorViews) {
      view.measureLayout(content, (_x, y) => {
        topmostY = Math.min(topmostY, y);
        scrollRef.current?.scrollTo({
          y: Math.max(0, topmostY - ERROR_TOP_MARGIN),
          animated: false,
        });
      });
    }
  }, [trigger, errorViews]);

  return { errorViews, scrollRef, contentRef };
}
