import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';

interface MessageButtonProps {
  text: string;
  /** What a tap does. It prefixes `text` in the accessible name. */
  actionLabel: string;
  icon: IconName;
  onPress: () => unknown;
}

/** A message drawn as a speech bubble. */
export function MessageButton({ text, actionLabel, icon, onPress }: MessageButtonProps) {
  const { palette, isCompact } = useTheme();
  return (
    <Tappable
      aria-label={`${actionLabel}: ${text}`}
      onPress={onPress}
      style={[
        styles.bubble,
        { backgroundColor: palette.goldTint, borderColor: palette.cardBorder },
      ]}
    >
      <AppText style={styles.text}>{text}</AppText>
      {!isCompact && <Icon name={icon} size={24} color={palette.gold} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACE.xs,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
