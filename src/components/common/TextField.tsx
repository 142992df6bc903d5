import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { FONT_FAMILY, getFontSize } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { formatLengthError } from '../../domain/input/draft';
import { AppText } from './AppText';
import { Field } from './Field';

const MULTILINE_HEIGHT_EM = 6;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Longer text is reported, never truncated, so a paste or a dictation loses nothing. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, limit, ...props }: TextFieldProps) {
  const { palette, textScale, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = props.value.trim().length;
  const shownError =
    limit !== undefined && length > limit ? formatLengthError(length, limit) : error;
  const fontSize = getFontSize('body', textScale);
  const appearance = {
    fontSize,
    minHeight: props.multiline ? fontSize * MULTILINE_HEIGHT_EM : MIN_TARGET_SIZE,
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: isFocused || shownError ? palette.gold : palette.outline,
  };
  return (
    <Field label={label} hint={hint} error={shownError}>
      <TextInput
        aria-label={label}
        accessibilityHint={shownError ?? hint}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, appearance]}
      />
      {limit !== undefined && (
        <AppText variant="caption" tone="muted" maxScale={1.4} style={styles.counter}>
          {length} of {limit} characters
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILY.regular,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  counter: { alignSelf: 'flex-end', marginTop: -SPACE.xs },
});
