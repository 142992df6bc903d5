import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { GOLD_GRADIENT, ON_GOLD, type Palette } from '../../constants/palette';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { GoldFill } from '../common/GoldFill';
import { Icon, type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';

/** Fits a two-line label and the timer at the largest text size, so the height never changes. */
const BUTTON_HEIGHT = 140;

type MainButtonVariant = 'off-idle' | 'off-running' | 'dose';

interface MainButtonProps {
  variant: MainButtonVariant;
  label: string;
  /** Replaces the visible text for screen readers. It must contain `label`. */
  accessibleLabel?: string;
  icon?: IconName;
  /** Shown below the label. */
  children?: ReactNode;
  onPress: () => unknown;
}

function getVariantColors(variant: MainButtonVariant, palette: Palette) {
  switch (variant) {
    case 'off-idle':
      return {
        color: palette.off,
        backgroundColor: palette.offTint,
        borderColor: palette.off,
        borderWidth: 2,
      };
    case 'off-running':
      return { color: palette.onOff, backgroundColor: palette.off };
    case 'dose':
      return { color: ON_GOLD, backgroundColor: GOLD_GRADIENT[1] };
  }
}

export function MainButton({
  variant,
  label,
  accessibleLabel,
  icon,
  children,
  onPress,
}: MainButtonProps) {
  const { color, ...surface } = getVariantColors(variant, useTheme().palette);
  return (
    <Tappable aria-label={accessibleLabel} onPress={onPress} style={[styles.button, surface]}>
      {variant === 'dose' && <GoldFill borderRadius={RADIUS.card} />}
      {icon && <Icon name={icon} size={36} color={color} />}
      <AppText variant="title" color={color} maxScale={1.5} centered>
        {label}
      </AppText>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
