import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Field } from './Field';
import { Tappable } from './Tappable';

export interface ChoiceGroupProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Options per row at normal text size. By default each option is as wide as its label. */
  columnCount?: number;
  hint?: string;
  error?: string;
  onChange: (value: Value) => unknown;
}

/** A radio group of large buttons. The selected one is inverted and bold. */
export function ChoiceGroup<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  columnCount,
  hint,
  error,
  onChange,
}: ChoiceGroupProps<Value>) {
  const { palette, isCompact } = useTheme();
  // A basis just above the share of one more column wraps after `columnCount` options.
  const flexBasis =
    columnCount && !isCompact ? (`${100 / (columnCount + 1) + 1}%` as const) : 'auto';
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const surface = {
            flexBasis,
            backgroundColor: isSelected ? palette.text : palette.card,
            borderColor: isSelected ? palette.text : palette.outline,
          } as const;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, surface]}
            >
              <AppText bold={isSelected} color={isSelected ? palette.page : palette.text} centered>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
