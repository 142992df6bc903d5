import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { tapFilter } from './tapFilter';

function observeTouchStart(event: GestureResponderEvent): boolean {
  tapFilter.startTouch(event.nativeEvent);
  return false;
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
      onTouchEnd={observeTouchEnd}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
