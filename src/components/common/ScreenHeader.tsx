import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/layout';
import { DANGER_FILL, ON_DANGER } from '../../constants/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
  isEmergency?: boolean;
}

export function ScreenHeader({ title, onBack, actions, isEmergency }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const color = isEmergency ? ON_DANGER : undefined;
  return (
    <View style={[styles.header, { marginTop: insets.top }, isEmergency && styles.emergency]}>
      {onBack && <IconButton icon="arrow-back" label="Back" color={color} onPress={onBack} />}
      <AppText
        variant={onBack ? 'heading' : 'title'}
        role="heading"
        color={color}
        maxScale={onBack ? 1.3 : 1}
        style={[styles.title, !onBack && styles.leadingTitle]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.xs,
  },
  emergency: { backgroundColor: DANGER_FILL },
  title: { flex: 1 },
  leadingTitle: { marginLeft: SPACE.md },
});
