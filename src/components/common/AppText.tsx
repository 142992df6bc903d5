import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  FONT_FAMILY,
  getFontSize,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

const LINE_HEIGHT_RATIO = 1.3;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'muted' | 'gold' | 'off' | 'danger';
  /** Overrides `tone`, for text on a filled background. */
  color?: string;
  bold?: boolean;
  centered?: boolean;
  /** Limits the text scale where the space is fixed, as in a header. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  bold = TEXT_VARIANTS[variant].isBold,
  centered,
  maxScale = Infinity,
  style,
  ...props
}: AppTextProps) {
  const { palette, textScale } = useTheme();
  const fontSize = getFontSize(variant, Math.min(textScale, maxScale));
  const font = {
    color: color ?? palette[tone],
    fontFamily: bold ? FONT_FAMILY.bold : FONT_FAMILY.regular,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
  // The theme's text scale already includes the system font scale.
  return (
    <Text
      allowFontScaling={false}
      {...props}
      style={[styles.text, font, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
