import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

/** True from closing a sheet until it is unmounted. */
export const SheetClosingContext = createContext(false);

/** Dims the window, and places the sheet at its bottom. */
export function SheetScrim({ children }: { children: ReactNode }) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const isClosing = useContext(SheetClosingContext);
  return (
    <View
      style={[
        styles.scrim,
        { backgroundColor: palette.scrim, paddingTop: insets.top + SPACE.xl },
        isClosing && styles.closing,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  closing: { display: 'none' },
});
