import { memo } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import {
  DANGER_FILL,
  GOLD_GRADIENT,
  ON_DANGER,
  ON_GOLD,
  type Palette,
} from '../../constants/palette';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { GoldFill } from './GoldFill';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

/** `danger` is filled red, for an emergency or a confirmed delete; `delete` is its outline. */
type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'delete';

interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. It must contain `label`, for voice control. */
  accessibleLabel?: string;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(variant: ButtonVariant, palette: Palette) {
  switch (variant) {
    case 'primary':
      return { color: ON_GOLD, backgroundColor: GOLD_GRADIENT[1] };
    case 'secondary':
      return {
        color: palette.text,
        backgroundColor: palette.card,
        borderColor: palette.outline,
        borderWidth: 1,
      };
    case 'danger':
      return { color: ON_DANGER, backgroundColor: DANGER_FILL };
    case 'delete':
      return {
        color: palette.danger,
        backgroundColor: palette.card,
        borderColor: palette.danger,
        borderWidth: 1,
      };
  }
}

export const ActionButton = memo(function ActionButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibleLabel,
  disabled,
  isBusy,
  style,
}: ActionButtonProps) {
  const { palette, isCompact } = useTheme();
  const { color, ...surface } = getVariantColors(variant, palette);
  return (
    <Tappable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, surface, style]}
    >
      {variant === 'primary' && <GoldFill borderRadius={RADIUS.control} />}
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && !isCompact && <Icon name={icon} color={color} size={24} />}
      <AppText variant="label" color={color} centered>
        {label}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
