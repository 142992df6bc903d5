import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { PAGE_CONTENT_STYLE } from './Page';
import { StackPage } from './StackPage';
import { ErrorViewsContext, useErrorScroll } from './useErrorScroll';
import { useSlideTolerance } from './useSlideTolerance';

interface KeyboardPageProps {
  title: string;
  footer: ReactNode;
  /** Each new value scrolls the first error message into view. */
  fieldErrors?: object;
  children: ReactNode;
}

/** A page whose footer and focused field both stay above the keyboard. */
export function KeyboardPage({ title, footer, fieldErrors, children }: KeyboardPageProps) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const slideTolerance = useSlideTolerance();
  const { errorViews, scrollRef, contentRef } = useErrorScroll(fieldErrors);
  const [footerHeight, setFooterHeight] = useState(0);

  const stickyFooter = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { backgroundColor: palette.page }]}
    >
      {footer}
    </KeyboardStickyView>
  );
  return (
    <StackPage title={title} footer={stickyFooter} hasOwnScroll>
      <KeyboardAwareScrollView
        {...slideTolerance}
        ref={scrollRef}
        bottomOffset={footerHeight + SPACE.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} style={styles.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_CONTENT_STYLE, gap: SPACE.lg },
  // The background extends over the page's footer padding, to hide the content that it slides over.
  footer: {
    gap: SPACE.sm,
    marginHorizontal: -SPACE.lg,
    marginVertical: -SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
