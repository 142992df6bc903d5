import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PALETTES } from '../../constants/palette';
import type { SystemPicker, SystemPickerProps } from '../../types/device';
import { ignoreFailure } from './nativeErrors';

type PickerMode = SystemPickerProps['mode'];

/** The values are wall-clock values, so the pickers run in a zone without daylight saving. */
const PICKER_TIME_ZONE = 'UTC';

function parseValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: PickerMode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function InlinePicker({ mode, value, colorScheme, onChange }: SystemPickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parseValue(mode, value)}
      timeZoneName={PICKER_TIME_ZONE}
      // The locale is the only way to select a 24-hour clock on iOS.
      locale={mode === 'time' ? 'en-GB' : undefined}
      themeVariant={colorScheme}
      accentColor={PALETTES[colorScheme].gold}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
      style={styles.inlinePicker}
    />
  );
}

/** Uses the imperative API, because the component resets an open dialog on every render. */
function DialogPicker({ mode, value, onChange, onClose }: SystemPickerProps) {
  const getInitialDate = useEffectEvent(() => parseValue(mode, value));
  const closePicker = useEffectEvent((date: Date | null) => {
    if (date !== null) onChange(formatValue(mode, date));
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => closePicker(date),
      onDismiss: () => closePicker(null),
      onError: () => closePicker(null),
    });
    return () => ignoreFailure(DateTimePickerAndroid.dismiss(mode));
  }, [mode]);

  return null;
}

export const systemPicker: SystemPicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: InlinePicker }
    : { presentation: 'dialog', Component: DialogPicker };

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
