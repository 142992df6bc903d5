import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { MedicationDraft } from '../../domain/medications/draft';
import type { DayKey } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { useToday } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { SelectButton } from '../common/SelectButton';
import { Sheet } from '../common/Sheet';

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
  const [editedDay, setEditedDay] = useState<DayKey | null>(null);

  function confirmDay(day: DayKey | null) {
    field.onChange(day);
    setEditedDay(null);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SelectButton
        fieldLabel={label}
        value={field.value === null ? emptyLabel : formatDay(field.value, 'full')}
        icon="calendar-outline"
        onPress={() => setEditedDay(field.value ?? today)}
      />
      {editedDay !== null && (
        <Sheet title={label} onClose={() => setEditedDay(null)}>
          <DateField label={label} isLabelHidden value={editedDay} onChange={setEditedDay} />
          <ActionButton variant="primary" label="Done" onPress={() => confirmDay(editedDay)} />
          {emptyLabel !== '' && (
            <ActionButton label={emptyLabel} onPress={() => confirmDay(null)} />
          )}
        </Sheet>
      )}
    </Field>
  );
}
