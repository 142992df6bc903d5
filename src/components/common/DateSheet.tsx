import { useState, type ReactNode } from 'react';

import type { DayKey } from '../../domain/time/calendar';
import { ActionButton } from './ActionButton';
import { DateField } from './DateField';
import { Sheet } from './Sheet';

interface DateSheetProps {
  title: string;
  fieldLabel: string;
  initialDay: DayKey;
  onDone: (day: DayKey) => void;
  onClose: () => void;
  /** Further controls, below Done. */
  children?: ReactNode;
}

/** Edits a copy of `initialDay`: Done applies it, and Close cancels. */
export function DateSheet({
  title,
  fieldLabel,
  initialDay,
  onDone,
  onClose,
  children,
}: DateSheetProps) {
  const [day, setDay] = useState(initialDay);

  return (
    <Sheet title={title} onClose={onClose}>
      <DateField label={fieldLabel} isLabelHidden value={day} onChange={setDay} />
      <ActionButton variant="primary" label="Done" onPress={() => onDone(day)} />
      {children}
    </Sheet>
  );
}
