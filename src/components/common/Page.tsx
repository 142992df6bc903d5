import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastBar } from './ToastBar';
import { useSlideTolerance } from './useSlideTolerance';

/** Lets the last control scroll clear of the home indicator, and of a toast in large text. */
const BOTTOM_CLEARANCE = 168;

/** The content container style of a page's scroll view or list. */
export const PAGE_CONTENT_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
  paddingTop: SPACE.sm,
  paddingBottom: BOTTOM_CLEARANCE,
} as const;

export interface PageProps {
  /** Omitted on a tab, whose navigator draws the header and covers the bottom inset. */
  header?: ScreenHeaderProps;
  /** Set when the child is a list or scroll view of its own. */
  hasOwnScroll?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. It also works outside a navigator. */
export function Page({ header, hasOwnScroll, footer, children }: PageProps) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const slideTolerance = useSlideTolerance();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      {header && <ScreenHeader {...header} />}
      <View style={styles.fill}>
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollView
            {...slideTolerance}
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        <ToastBar bottomInset={header && !footer ? insets.bottom : 0} />
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              borderColor: palette.divider,
              paddingBottom: (header ? insets.bottom : 0) + SPACE.md,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...PAGE_CONTENT_STYLE, gap: SPACE.md },
  footer: { ...PAGE_CONTENT_STYLE, gap: SPACE.sm, paddingTop: SPACE.md, borderTopWidth: 1 },
});
