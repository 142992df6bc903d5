import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetScrim } from './SheetScrim';
import { SheetWindow } from './SheetWindow';
import { useSlideTolerance } from './useSlideTolerance';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open while mounted. Only its button and Android's Back close it, so a stray
 * touch on the scrim loses nothing. Close it before opening a system sheet (see `SheetWindow`).
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const slideTolerance = useSlideTolerance();
  const isFocused = useIsScreenFocused();
  useEffect(() => Keyboard.dismiss(), []);
  // The sheet would cover a screen opened over this one, such as the emergency card.
  if (!isFocused) return null;
  return (
    <SheetWindow label={title} onRequestClose={onClose}>
      <SheetScrim>
        <View
          // A flattened view is not its children's native parent, so it gets no escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: palette.page, borderColor: palette.cardBorder }]}
        >
          <View style={styles.header}>
            <AppText variant="heading" role="heading" maxScale={1.4} style={styles.title}>
              {title}
            </AppText>
            <IconButton variant="outlined" icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            key={title}
            {...slideTolerance}
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </SheetScrim>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
