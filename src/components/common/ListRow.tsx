import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  iconColor?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Extra content below the detail line. */
  children?: ReactNode;
  disabled?: boolean;
  onPress: () => unknown;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor,
  trailing,
  children,
  ...props
}: ListRowProps) {
  const { palette, isCompact } = useTheme();
  // The compact layout has no room for the chevron, so a button's outline marks it as a control.
  const borderColor = isCompact ? palette.outline : palette.cardBorder;
  const surface = { backgroundColor: palette.card, borderColor };
  return (
    <Tappable {...props} style={[styles.container, !isCompact && styles.row, surface]}>
      {icon && !isCompact && <Icon name={icon} color={iconColor ?? palette.gold} />}
      <View style={!isCompact && styles.text}>
        <AppText variant="label">{title}</AppText>
        {detail ? <AppText tone="muted">{detail}</AppText> : null}
        {children}
      </View>
      {trailing ?? (!isCompact && <Icon name="chevron-forward" size={22} color={palette.muted} />)}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 64,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
