import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import {
  addDays,
  getClockTime,
  getLocalDay,
  MINUTE_MS,
  resolveLocalTime,
  toEpochDay,
  toEpochMinute,
  toMinuteOfDay,
  type ClockTime,
  type DayKey,
  type Instant,
  type TimeZone,
} from '../../domain/time/calendar';
import { formatRelativeDay } from '../../domain/time/format';
import { useToday } from '../../hooks/useNow';
import { ActionButton } from './ActionButton';
import { DateField } from './DateField';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { TimeField } from './TimeField';

interface DateTimeFieldProps {
  label: string;
  value: Instant;
  /** The zone in which `value` is shown and edited. Defaults to the device's. */
  zone?: TimeZone;
  error?: string;
  onChange: (value: Instant) => void;
}

export function DateTimeField({
  label,
  value,
  zone: customZone,
  error,
  onChange,
}: DateTimeFieldProps) {
  const { clock } = usePlatform();
  const { isCompact } = useTheme();
  const today = useToday();
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const zone = customZone ?? clock;
  const day = getLocalDay(value, zone);
  const time = getClockTime(value, zone.getOffsetMinutes(value));
  const dayLabel = formatRelativeDay(day, today);

  function setLocalTime(nextDay: DayKey, nextTime: ClockTime) {
    onChange(resolveLocalTime(toEpochDay(nextDay), toMinuteOfDay(nextTime), zone));
  }

  function changeTime(nextTime: ClockTime, stepMinutes?: number) {
    // A step moves the instant, so it crosses midnight and daylight-saving changes.
    if (stepMinutes === undefined) setLocalTime(day, nextTime);
    else onChange((toEpochMinute(value) + stepMinutes) * MINUTE_MS);
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.dayRow}>
        {!isCompact && (
          <IconButton
            variant="step"
            icon="chevron-back"
            label={`${label}: 1 day earlier`}
            onPress={() => setLocalTime(addDays(day, -1), time)}
          />
        )}
        <ActionButton
          label={dayLabel}
          accessibleLabel={`${label}: ${dayLabel}. Choose a day`}
          onPress={() => setIsChoosingDay(true)}
          style={styles.day}
        />
        {!isCompact && (
          <IconButton
            variant="step"
            icon="chevron-forward"
            label={`${label}: 1 day later`}
            onPress={() => setLocalTime(addDays(day, 1), time)}
          />
        )}
      </View>
      <TimeField label={label} isLabelHidden value={time} onChange={changeTime} />
      {isChoosingDay && (
        <Sheet title="Choose a day" onClose={() => setIsChoosingDay(false)}>
          <DateField
            label="Day"
            isLabelHidden
            value={day}
            onChange={(nextDay) => setLocalTime(nextDay, time)}
          />
          <ActionButton variant="primary" label="Done" onPress={() => setIsChoosingDay(false)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  dayRow: { flexDirection: 'row', gap: SPACE.sm },
  day: { flex: 1 },
});
