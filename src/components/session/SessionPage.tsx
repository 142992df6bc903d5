import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useSlideTolerance } from '../common/useSlideTolerance';

interface SessionPageProps {
  /** Controls at the bottom, within reach of the thumb. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of screens outside the diary. It shows no toast, since one may name a medication. */
export function SessionPage({ actions, children }: SessionPageProps) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const slideTolerance = useSlideTolerance();
  return (
    <View style={[styles.page, { backgroundColor: palette.page, paddingTop: insets.top }]}>
      <ScrollView
        {...slideTolerance}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}
      >
        <View style={styles.body}>{children}</View>
        <View style={styles.actions}>{actions}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACE.xl,
    padding: SPACE.lg,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  actions: { gap: SPACE.md },
});
