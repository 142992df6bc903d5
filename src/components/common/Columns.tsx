import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

/** Lays its children out in equal columns, or stacks them when the text is large. */
export function Columns({ children }: { children: ReactNode }) {
  const { isCompact } = useTheme();
  return (
    <View style={[styles.container, !isCompact && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isCompact && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
