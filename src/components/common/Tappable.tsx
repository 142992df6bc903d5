import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/layout';
import { REPEAT_RADIUS, REPEAT_WINDOW_MS } from '../../constants/motion';
import { tapFilter } from './tapFilter';
import { usePendingGuard } from './usePendingGuard';

interface TappableProps extends AccessibilityProps {
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  /** Called for every touch, including one that is then cancelled or ignored as a tremor. */
  onTouchStart?: () => void;
  disabled?: boolean;
  repeatWindowMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: minimum target size, pressed feedback and tremor filtering. */
export function Tappable({
  onPress,
  repeatWindowMs = REPEAT_WINDOW_MS,
  style,
  ...props
}: TappableProps) {
  const id = useId();
  const runUnlessPending = usePendingGuard();
  const control = { id, repeatWindowMs, activate: () => runUnlessPending(onPress) };
  return (
    <Pressable
      role="button"
      {...props}
      pressRetentionOffset={REPEAT_RADIUS}
      onPressIn={(event) => tapFilter.claimTouch(event.nativeEvent.timestamp, control)}
      onPress={() => tapFilter.resolvePress(control)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
