import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Icon, type IconName } from '../common/Icon';

const EMBLEM_SIZE = 96;

interface SessionMessageProps {
  /** Replaces the brand mark. */
  icon?: IconName;
  title: string;
  text?: string;
}

export function SessionMessage({ icon, title, text }: SessionMessageProps) {
  const { palette, isCompact } = useTheme();
  const emblem = icon ? (
    <View style={[styles.badge, { backgroundColor: palette.goldTint }]}>
      <Icon name={icon} size={EMBLEM_SIZE / 2} color={palette.gold} />
    </View>
  ) : (
    <BrandMark size={EMBLEM_SIZE} />
  );
  return (
    <View style={styles.message}>
      {!isCompact && <View style={styles.emblem}>{emblem}</View>}
      <AppText variant="title" role="heading" centered>
        {title}
      </AppText>
      {text !== undefined && (
        <AppText tone="muted" centered>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingBottom: SPACE.md,
    paddingHorizontal: SPACE.sm,
  },
  emblem: { marginVertical: SPACE.md },
  badge: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: EMBLEM_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
