import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { FONT_FAMILY, getFontSize } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { formatLengthError } from '../../domain/input/draft';
import { AppText } from './AppText';
import { Field } from './Field';
import { FieldInput, type FieldInputProps } from './FieldInput';

const MULTILINE_HEIGHT_EM = 6;

export interface TextFieldProps extends Omit<FieldInputProps, 'style' | 'maxLength'> {
  value: string;
  /** Longer text is reported, never truncated, so a paste or a dictation loses nothing. */
  limit?: number;
  /** Limits the text scale of the value. */
  maxScale?: number;
}

export function TextField({
  label,
  hint,
  error,
  limit,
  maxScale = Infinity,
  ...props
}: TextFieldProps) {
  const { textScale } = useTheme();
  const length = props.value.trim().length;
  const shownError =
    limit !== undefined && length > limit ? formatLengthError(length, limit) : error;
  const fontSize = getFontSize('body', Math.min(textScale, maxScale));
  return (
    <Field label={label} hint={hint} error={shownError}>
      <FieldInput
        label={label}
        hint={hint}
        error={shownError}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        style={[
          styles.input,
          { fontSize },
          props.multiline && { minHeight: fontSize * MULTILINE_HEIGHT_EM },
        ]}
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
  input: { fontFamily: FONT_FAMILY.regular, padding: SPACE.md },
  counter: { alignSelf: 'flex-end', marginTop: -SPACE.xs },
});
