import { useState } from 'react';

import { toMonthKey, type DayKey } from '../../domain/time/calendar';
import { useEvents } from '../../hooks/useEvents';
import { useToday } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { DateField } from '../common/DateField';
import { Sheet } from '../common/Sheet';

interface JumpSheetProps {
  initialDay?: DayKey;
  /** `day` is undefined for today. */
  onChoose: (day: DayKey | undefined) => void;
  onClose: () => void;
}

export function JumpSheet({ initialDay, onChoose, onClose }: JumpSheetProps) {
  const today = useToday();
  const [day, setDay] = useState(initialDay ?? today);
  const isFuture = day > today;
  // Loads the month while the finger moves to the button.
  useEvents([toMonthKey(day)]);

  function chooseDay() {
    onChoose(day === today ? undefined : day);
    onClose();
  }

  return (
    <Sheet title="Go to date" onClose={onClose}>
      <DateField label="Date" isLabelHidden value={day} onChange={setDay} />
      <ActionButton
        variant="primary"
        label={isFuture ? 'That day is in the future' : 'Show this day'}
        disabled={isFuture}
        onPress={chooseDay}
      />
    </Sheet>
  );
}
