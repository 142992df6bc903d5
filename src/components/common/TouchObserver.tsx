import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { tapFilter } from './tapFilter';

function observeTouchStart(event: GestureResponderEvent): boolean {
  tapFilter.startTouch(event.nativeEvent, event.nativeEvent.touches.length);
  return false;
}

function observeTouchMove(event: GestureResponderEvent) {
  tapFilter.moveTouch(event.nativeEvent);
}

function observeTouchCancel(event: GestureResponderEvent) {
  tapFilter.cancelTouch(event.nativeEvent.timestamp);
}

function observeTouchEnd(event: GestureResponderEvent) {
  tapFilter.endTouch(event.nativeEvent.timestamp);
}

/** Reports every touch inside it to the tap filter, including touches that hit no control. */
export function TouchObserver({ children }: { children: ReactNode }) {
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={observeTouchStart}
      onTouchMove={observeTouchMove}
      onTouchCancel={observeTouchCancel}
      onTouchEnd={observeTouchEnd}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
