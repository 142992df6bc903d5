import { useController, useForm } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { SYMPTOM_LABELS } from '../../domain/labels';
import { SYMPTOM_TYPES, type Symptom, type SymptomType } from '../../domain/records/events';
import { TEXT_LIMITS } from '../../domain/records/limits';
import type { DayKey } from '../../domain/time/calendar';
import { getInitialEventTime } from '../../domain/time/initialEventTime';
import { logSymptom, updateSymptom } from '../../services/commands/symptomCommands';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { FormTextField } from '../common/FormTextField';
import { SelectField } from '../common/SelectField';
import { EventFormPage } from './EventFormPage';
import { EventTimeField } from './EventTimeField';

const TYPE_OPTIONS = SYMPTOM_TYPES.map((value) => ({ value, label: SYMPTOM_LABELS[value] }));
const SEVERITY_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

interface SymptomFormProps {
  existing?: Symptom;
  day?: DayKey;
  initialType?: SymptomType;
}

export function SymptomForm({ existing, day, initialType }: SymptomFormProps) {
  const context = useCommandContext();
  const form = useForm({
    defaultValues: {
      existing,
      type: existing?.type ?? initialType ?? null,
      otherText: existing?.otherText ?? '',
      severity: existing?.severity ?? null,
      at: existing?.at ?? getInitialEventTime(day, context.clock.now(), context.clock),
      note: existing?.note ?? '',
    },
  });
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const severity = useController({ control, name: 'severity' });

  return (
    <EventFormPage
      eventName="Symptom"
      entry={existing && { entity: 'symptoms', record: existing }}
      form={form}
      onSubmit={(values) =>
        values.existing
          ? updateSymptom(context, values.existing, values)
          : logSymptom(context, values)
      }
    >
      <SelectField
        label="Symptom"
        options={TYPE_OPTIONS}
        columnCount={2}
        value={type.field.value}
        error={type.fieldState.error?.message}
        onChange={type.field.onChange}
      />
      {type.field.value === 'other' && (
        <FormTextField
          control={control}
          name="otherText"
          label="What was it?"
          limit={TEXT_LIMITS.symptomText}
        />
      )}
      <ChoiceGroup
        label="Severity"
        hint="From 1 (slight) to 5 (very severe)"
        options={SEVERITY_OPTIONS}
        value={severity.field.value}
        error={severity.fieldState.error?.message}
        onChange={severity.field.onChange}
      />
      <EventTimeField control={control} name="at" label="Time" existing={existing} />
    </EventFormPage>
  );
}
