import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { toClockTime, toMinuteOfDay, type ClockTime } from '../../domain/time/calendar';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { StepColumn } from './StepColumn';

const MINUTE_STEP = 5;

interface TimeFieldProps {
  label: string;
  isLabelHidden?: boolean;
  value: ClockTime;
  error?: string;
  /** `stepMinutes` is the signed size of the step; it is absent for a time from the picker. */
  onChange: (value: ClockTime, stepMinutes?: number) => void;
}

/** Returns the signed distance from `minute` to the next multiple of `MINUTE_STEP`. */
function getMinuteStep(minute: number, direction: 1 | -1): number {
  const remainder = minute % MINUTE_STEP;
  return direction === 1 ? MINUTE_STEP - remainder : -(remainder || MINUTE_STEP);
}

export function TimeField({ label, isLabelHidden, value, error, onChange }: TimeFieldProps) {
  const { feedback } = usePlatform();
  const minuteOfDay = toMinuteOfDay(value);

  function addMinutes(stepMinutes: number) {
    const nextValue = toClockTime(minuteOfDay + stepMinutes);
    onChange(nextValue, stepMinutes);
    feedback.announce(nextValue);
  }

  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View style={styles.columns}>
        <StepColumn
          fieldLabel={label}
          stepLabel="1 hour"
          unit="hour"
          value={value.slice(0, 2)}
          onStep={(direction) => addMinutes(direction * 60)}
        />
        <StepColumn
          fieldLabel={label}
          stepLabel={`${MINUTE_STEP} minutes`}
          unit="minutes"
          value={value.slice(3)}
          onStep={(direction) => addMinutes(getMinuteStep(minuteOfDay, direction))}
        />
      </View>
      <PickerButton fieldLabel={label} mode="time" value={value} onChange={onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: SPACE.sm } });
