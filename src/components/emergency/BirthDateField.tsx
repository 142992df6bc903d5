import { useController, type Control } from 'react-hook-form';

import {
  createBirthDateInput,
  formatBirthDateWithAge,
  getBirthPickerDay,
  toBirthDateDraft,
} from '../../domain/emergency/birthDate';
import { CARD_LABELS } from '../../domain/emergency/card';
import type { CardDraft } from '../../domain/emergency/cardDraft';
import { useToday } from '../../hooks/useNow';
import { Columns } from '../common/Columns';
import { Field } from '../common/Field';
import { PickerButton } from '../common/PickerButton';
import { TextField } from '../common/TextField';

const PARTS = [
  { key: 'day', label: 'Day' },
  { key: 'month', label: 'Month' },
  { key: 'year', label: 'Year' },
] as const;

interface BirthDateFieldProps {
  control: Control<CardDraft>;
}

/** Typed or picked. `DateField` cannot be empty, and needs many steps to reach a distant year. */
export function BirthDateField({ control }: BirthDateFieldProps) {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const birthDate = createBirthDateInput(today).safeParse(field.value).data;
  return (
    <Field>
      <Field
        label={CARD_LABELS.birthDate}
        hint={birthDate ? formatBirthDateWithAge(birthDate, today) : 'For example 27, 3 and 1950'}
        error={fieldState.error?.message}
      >
        <Columns>
          {PARTS.map(({ key, label }) => (
            <TextField
              key={key}
              // A refusal focuses the last part, which the error message follows.
              ref={key === 'year' ? field.ref : undefined}
              label={label}
              aria-label={`${label} of birth`}
              inputMode="numeric"
              value={field.value[key]}
              onChangeText={(text) => field.onChange({ ...field.value, [key]: text })}
            />
          ))}
        </Columns>
      </Field>
      <PickerButton
        fieldLabel={CARD_LABELS.birthDate}
        mode="date"
        value={getBirthPickerDay(field.value, today)}
        onChange={(day) => field.onChange(toBirthDateDraft(day))}
      />
    </Field>
  );
}
