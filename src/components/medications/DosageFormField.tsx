import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { FONT_FAMILY, getFontSize } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { MEDICATION_FORM_LABELS } from '../../domain/labels';
import type { MedicationDraft } from '../../domain/medications/draft';
import { MEDICATION_FORMS } from '../../domain/records/medication';
import { ActionButton } from '../common/ActionButton';
import { Field } from '../common/Field';
import { SelectButton } from '../common/SelectButton';
import { Sheet } from '../common/Sheet';

const LABEL = 'Form';
/** An iOS wheel row is one line of text plus 20 points, so this size makes it 56 points or more. */
const WHEEL_FONT_SIZE = 30;

interface DosageFormFieldProps {
  control: Control<MedicationDraft>;
}

/**
 * On Android the picker is one row that opens a dialog. On iOS it is a wheel, which would change
 * its value under a finger that scrolls the form, so there it opens in a sheet.
 */
export function DosageFormField({ control }: DosageFormFieldProps) {
  const { field } = useController({ control, name: 'form' });
  const { palette, textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const textStyle = {
    fontFamily: FONT_FAMILY.regular,
    // Android multiplies this size by the system font scale, which `textScale` already includes.
    fontSize: Math.round(getFontSize('body', textScale) / fontScale),
    // Both colours are set, because the Android dialog does not use the app's palette.
    color: palette.text,
    backgroundColor: palette.card,
  };
  const picker = (
    <View style={[styles.frame, { backgroundColor: palette.card, borderColor: palette.outline }]}>
      <Picker
        accessibilityLabel={LABEL}
        selectedValue={field.value}
        onValueChange={(form) => field.onChange(form)}
        dropdownIconColor={palette.muted}
        itemStyle={{ ...textStyle, fontSize: WHEEL_FONT_SIZE }}
        style={[styles.picker, textStyle]}
      >
        {MEDICATION_FORMS.map((form) => (
          <Picker.Item
            key={form}
            value={form}
            label={MEDICATION_FORM_LABELS[form]}
            color={palette.text}
            style={textStyle}
          />
        ))}
      </Picker>
    </View>
  );

  if (Platform.OS !== 'ios') return <Field label={LABEL}>{picker}</Field>;
  return (
    <Field label={LABEL}>
      <SelectButton
        fieldLabel={LABEL}
        value={MEDICATION_FORM_LABELS[field.value]}
        icon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={LABEL} onClose={closeSheet}>
          {picker}
          <ActionButton variant="primary" label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.control, borderWidth: 2 },
  picker: { minHeight: MIN_TARGET_SIZE, borderWidth: 0 },
});
