import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { NoticeAction } from './Notice';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action: NoticeAction;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  const { palette } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: palette.goldTint }]}>
        <Icon name={icon} size={36} color={palette.gold} />
      </View>
      <AppText variant="heading" role="heading" aria-level={2} centered>
        {title}
      </AppText>
      <AppText tone="muted" centered>
        {hint}
      </AppText>
      <ActionButton variant="primary" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md, paddingVertical: SPACE.lg },
  badge: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
