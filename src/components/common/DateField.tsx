import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import type { DayKey } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { StepColumn } from './StepColumn';

const DATE_PARTS = [
  { unit: 'day', pattern: 'D' },
  { unit: 'month', pattern: 'MMM' },
  { unit: 'year', pattern: 'YYYY' },
] as const;

interface DateFieldProps {
  label: string;
  isLabelHidden?: boolean;
  value: DayKey;
  error?: string;
  onChange: (value: DayKey) => void;
}

export function DateField({ label, isLabelHidden, value, error, onChange }: DateFieldProps) {
  const { feedback } = usePlatform();
  const date = moment.utc(value);

  function stepDate(direction: 1 | -1, unit: 'day' | 'month' | 'year') {
    const nextValue = date.clone().add(direction, unit).format('YYYY-MM-DD');
    onChange(nextValue);
    feedback.announce(formatDay(nextValue, 'long'));
  }

  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View style={styles.columns}>
        {DATE_PARTS.map(({ unit, pattern }) => (
          <StepColumn
            key={unit}
            fieldLabel={label}
            stepLabel={`1 ${unit}`}
            unit={unit}
            value={date.format(pattern)}
            onStep={(direction) => stepDate(direction, unit)}
          />
        ))}
      </View>
      <PickerButton fieldLabel={label} mode="date" value={value} onChange={onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: SPACE.sm } });
