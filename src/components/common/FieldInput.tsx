import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

export interface FieldInputProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** The text input inside a `Field`. It repeats the field's texts for screen readers. */
export function FieldInput({ label, hint, error, style, ...props }: FieldInputProps) {
  const { palette, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const colors = {
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: isFocused || error ? palette.gold : palette.outline,
  };
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error ?? hint}
      allowFontScaling={false}
      keyboardAppearance={colorScheme}
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, colors, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.control, borderWidth: 2 },
});
