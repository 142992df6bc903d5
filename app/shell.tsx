import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import boldFont from '../assets/fonts/AtkinsonHyperlegible-Bold.ttf';
import regularFont from '../assets/fonts/AtkinsonHyperlegible-Regular.ttf';
import { PrivacyCover } from '../src/components/common/PrivacyCover';
import { TouchObserver } from '../src/components/common/TouchObserver';
import { FONT_FAMILY } from '../src/constants/typography';
import { useTheme } from '../src/contexts/ThemeContext';
import { ToasterProvider } from '../src/contexts/ToastContext';

const FONTS = {
  [FONT_FAMILY.regular]: regularFont,
  [FONT_FAMILY.bold]: boldFont,
  ...Ionicons.font,
};

/** Fonts and view-level providers. It needs the platform and theme contexts above it. */
export function Shell({ children }: { children: ReactNode }) {
  const { colorScheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app still opens, in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ToasterProvider>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            <TouchObserver>{children}</TouchObserver>
            <PrivacyCover />
          </ToasterProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
