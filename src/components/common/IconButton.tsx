import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { REPEAT_WINDOW_MS, STEP_REPEAT_WINDOW_MS } from '../../constants/motion';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  /** `step` is outlined, and accepts a deliberate series of taps. */
  variant?: 'plain' | 'outlined' | 'step';
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...props
}: IconButtonProps) {
  const { palette } = useTheme();
  const outline = { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card };
  return (
    <Tappable
      {...props}
      aria-label={label}
      repeatWindowMs={variant === 'step' ? STEP_REPEAT_WINDOW_MS : REPEAT_WINDOW_MS}
      style={[styles.button, variant !== 'plain' && outline, style]}
    >
      <Icon name={icon} size={28} color={color} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
