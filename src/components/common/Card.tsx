import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { SectionHeading } from './SectionHeading';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, style, children }: CardProps) {
  const { palette } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.cardBorder },
        style,
      ]}
    >
      {title !== undefined && <SectionHeading title={title} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
