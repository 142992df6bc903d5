import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { FONT_FAMILY, getFontSize } from '../../constants/typography';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { amountInput, stepAmount } from '../../domain/input/amount';
import { Field } from './Field';
import { IconButton } from './IconButton';

interface AmountFieldProps {
  label: string;
  hint?: string;
  /** The amount as typed. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
  ref?: Ref<TextInput>;
}

/** A dose amount that can be typed, or stepped with the buttons on either side. */
export function AmountField({ label, hint, value, error, onChange, ref }: AmountFieldProps) {
  const { feedback } = usePlatform();
  const { palette, textScale, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function stepValue(direction: 1 | -1) {
    const amount = amountInput.safeParse(value);
    const nextValue = String(amount.success ? stepAmount(amount.data, direction) : 1);
    onChange(nextValue);
    feedback.announce(nextValue);
  }

  const appearance = {
    fontSize: getFontSize('heading', textScale),
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: isFocused || error ? palette.gold : palette.outline,
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <IconButton
          variant="step"
          icon="remove"
          label={`${label}: less`}
          onPress={() => stepValue(-1)}
          style={styles.button}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          keyboardAppearance={colorScheme}
          keyboardType="decimal-pad"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, appearance]}
        />
        <IconButton
          variant="step"
          icon="add"
          label={`${label}: more`}
          onPress={() => stepValue(1)}
          style={styles.button}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 2 },
  input: {
    flex: 3,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    fontFamily: FONT_FAMILY.bold,
    textAlign: 'center',
  },
});
