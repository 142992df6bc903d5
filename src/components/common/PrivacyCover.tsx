import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';

/** Hides the diary from the app switcher's snapshot. */
export function PrivacyCover() {
  const { lifecycle } = usePlatform();
  const { palette } = useTheme();
  const visibility = useSyncExternalStore(lifecycle.subscribe, lifecycle.getVisibility);
  if (visibility === 'active') return null;
  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: palette.page }]}
    >
      <AppText variant="display" tone="gold">
        Daytide
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
