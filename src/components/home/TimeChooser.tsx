import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Refusal } from '../../domain/refusal';
import { getLocalTime, type Instant } from '../../domain/time/calendar';
import { ActionButton } from '../common/ActionButton';
import { DateTimeField } from '../common/DateTimeField';

interface TimeChooserProps {
  quickChoices: readonly { label: string; getInstant: () => Instant }[];
  initialValue: Instant;
  /** Precedes the chosen time on the confirm button, as in "End at". */
  confirmPrefix: string;
  /** Returns the refusal to show, or `null` if the time was accepted. */
  onChoose: (instant: Instant) => Refusal | null | Promise<Refusal | null>;
}

/** One-tap times, followed by a field for any other time. */
export function TimeChooser({
  quickChoices,
  initialValue,
  confirmPrefix,
  onChoose,
}: TimeChooserProps) {
  const { clock, feedback } = usePlatform();
  const { isCompact } = useTheme();
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  async function chooseTime(instant: Instant) {
    const refusal = await onChoose(instant);
    if (!refusal) return;
    setError(refusal.message);
    feedback.vibrate('error');
    feedback.announce(refusal.message);
  }

  function changeValue(instant: Instant) {
    setValue(instant);
    setError(undefined);
  }

  return (
    <>
      <View style={[styles.choices, !isCompact && styles.grid]}>
        {quickChoices.map(({ label, getInstant }) => (
          <ActionButton
            key={label}
            label={label}
            onPress={() => chooseTime(getInstant())}
            style={!isCompact && styles.cell}
          />
        ))}
      </View>
      <DateTimeField label="Exact time" value={value} error={error} onChange={changeValue} />
      <ActionButton
        variant="primary"
        label={`${confirmPrefix} ${getLocalTime(value, clock)}`}
        onPress={() => chooseTime(value)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
