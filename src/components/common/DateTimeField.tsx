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
  resolveLocalTimeAtOffset,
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
import { DateSheet } from './DateSheet';
import { Field } from './Field';
import { IconButton } from './IconButton';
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
  const offsetMinutes = zone.getOffsetMinutes(value);
  const time = getClockTime(value, offsetMinutes);
  const dayLabel = formatRelativeDay(day, today);

  function setLocalTime(nextDay: DayKey, nextTime: ClockTime) {
    // Resolving an unchanged time would drop its seconds, which counts as an edit.
    if (nextDay === day && nextTime === time) return;
    onChange(
      resolveLocalTimeAtOffset(toEpochDay(nextDay), toMinuteOfDay(nextTime), zone, offsetMinutes),
    );
  }

  function chooseDay(nextDay: DayKey) {
    setLocalTime(nextDay, time);
    setIsChoosingDay(false);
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
        <DateSheet
          title="Choose a day"
          fieldLabel="Day"
          initialDay={day}
          onDone={chooseDay}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  dayRow: { flexDirection: 'row', gap: SPACE.sm },
  day: { flex: 1 },
});
