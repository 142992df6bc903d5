import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { GOLD_GRADIENT, ON_GOLD, type Palette } from '../../constants/palette';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { GoldFill } from '../common/GoldFill';
import { Icon, type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';

/** Heights are fixed, so that the timer replacing the icon moves nothing. */
const BUTTON_HEIGHTS = { regular: 140, compact: 156 };

type MainButtonVariant = 'off-idle' | 'off-running' | 'dose';

interface MainButtonProps {
  variant: MainButtonVariant;
  label: string;
  /** Read by screen readers in place of `children`. */
  hint?: string;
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

export const MainButton = memo(function MainButton({
  variant,
  label,
  hint,
  icon,
  children,
  onPress,
}: MainButtonProps) {
  const { palette, isCompact } = useTheme();
  const { color, ...surface } = getVariantColors(variant, palette);
  const height = isCompact ? BUTTON_HEIGHTS.compact : BUTTON_HEIGHTS.regular;
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.button, surface, { height }]}
    >
      {variant === 'dose' && <GoldFill borderRadius={RADIUS.card} />}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={36} color={color} />
        </View>
      )}
      <AppText variant="title" color={color} maxScale={1.5} centered>
        {label}
      </AppText>
      {children}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  icon: { height: 40, justifyContent: 'center' },
});
