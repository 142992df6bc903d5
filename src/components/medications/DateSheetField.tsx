import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { MedicationDraft } from '../../domain/medications/draft';
import type { DayKey } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { useToday } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { DateSheet } from '../common/DateSheet';
import { Field } from '../common/Field';
import { SelectButton } from '../common/SelectButton';

interface DateSheetFieldProps {
  control: Control<MedicationDraft>;
  name: 'startDate' | 'endDate';
  label: string;
  hint?: string;
  /** The text for a `null` value. Without it the date cannot be cleared. */
  emptyLabel?: string;
}

/** A date shown as one row and edited in a sheet. */
export function DateSheetField({
  control,
  name,
  label,
  hint,
  emptyLabel = '',
}: DateSheetFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDay(day: DayKey | null) {
    field.onChange(day);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SelectButton
        fieldLabel={label}
        value={field.value === null ? emptyLabel : formatDay(field.value, 'full')}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={label}
          fieldLabel={label}
          initialDay={field.value ?? today}
          onDone={confirmDay}
          onClose={() => setIsOpen(false)}
        >
          {emptyLabel !== '' && (
            <ActionButton label={emptyLabel} onPress={() => confirmDay(null)} />
          )}
        </DateSheet>
      )}
    </Field>
  );
}
