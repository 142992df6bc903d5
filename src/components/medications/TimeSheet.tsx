import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import type { ClockTime } from '../../domain/time/calendar';
import { ActionButton } from '../common/ActionButton';
import { Sheet } from '../common/Sheet';
import { TimeField } from '../common/TimeField';

interface TimeSheetProps {
  initialTime: ClockTime;
  /** The medication's other times, which cannot be chosen again. */
  otherTimes: readonly ClockTime[];
  onDone: (time: ClockTime) => void;
  /** Absent while a time is being added. */
  onRemove?: () => void;
  onClose: () => void;
}

export function TimeSheet({ initialTime, otherTimes, onDone, onRemove, onClose }: TimeSheetProps) {
  const [time, setTime] = useState(initialTime);
  // The error waits for Done: shown while stepping, it would move the buttons under the finger.
  const [error, setError] = useState<string>();

  function confirmTime() {
    if (otherTimes.includes(time)) setError(`${time} is already in the list. Choose another time.`);
    else onDone(time);
  }

  return (
    <Sheet title={onRemove ? 'Change this time' : 'Add a time'} onClose={onClose}>
      <TimeField
        label="Time"
        isLabelHidden
        value={time}
        error={error}
        onChange={(value) => setTime(value)}
      />
      <ActionButton variant="primary" label="Done" onPress={confirmTime} />
      {onRemove && (
        <ActionButton
          variant="delete"
          icon="trash-outline"
          label="Remove this time"
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: SPACE.lg } });
