import type { Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../../constants/layout';
import { FONT_FAMILY, getFontSize } from '../../constants/typography';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { amountInput, stepAmount } from '../../domain/input/amount';
import type { MedicationForm } from '../../domain/records/medication';
import { Field } from './Field';
import { FieldInput } from './FieldInput';
import { IconButton } from './IconButton';

const UNKNOWN_UNIT_HINT = 'One dose as a number, such as 2.5, in the unit on your prescription.';
const INPUT_HINTS: Partial<Record<MedicationForm, string>> = {
  tablet: 'The number of tablets in one dose. Half a tablet is 0.5.',
  capsule: 'The number of capsules in one dose.',
  patch: 'The number of patches in one dose.',
};

export interface AmountFieldProps {
  label: string;
  dosageForm: MedicationForm;
  /** A sentence that follows the hint for `dosageForm`. */
  extraHint?: string;
  /** The amount as typed. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
  ref?: Ref<TextInput>;
}

/** A dose amount that can be typed, or stepped with the buttons on either side. */
export function AmountField({
  label,
  dosageForm,
  extraHint,
  value,
  error,
  onChange,
  ref,
}: AmountFieldProps) {
  const { feedback } = usePlatform();
  const { textScale } = useTheme();
  const inputHint = INPUT_HINTS[dosageForm] ?? UNKNOWN_UNIT_HINT;
  const hint = extraHint ? `${inputHint} ${extraHint}` : inputHint;

  function stepValue(direction: 1 | -1) {
    const amount = amountInput.safeParse(value);
    const nextValue = String(amount.success ? stepAmount(amount.data, direction) : 1);
    onChange(nextValue);
    feedback.announce(nextValue);
  }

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
        <FieldInput
          ref={ref}
          label={label}
          hint={hint}
          error={error}
          keyboardType="decimal-pad"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          style={[styles.input, { fontSize: getFontSize('heading', textScale) }]}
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
    padding: SPACE.sm,
    fontFamily: FONT_FAMILY.bold,
    textAlign: 'center',
  },
});
