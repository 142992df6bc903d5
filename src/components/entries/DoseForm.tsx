import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { getDefaultAmount } from '../../domain/doses/planDose';
import { listMedicationChoices } from '../../domain/medicationChoices';
import type { DoseLog } from '../../domain/records/events';
import type { Refusal } from '../../domain/refusal';
import { getLocalTime, type DayKey } from '../../domain/time/calendar';
import { getInitialEventTime } from '../../domain/time/initialEventTime';
import { useDiary } from '../../hooks/useDiary';
import { useToday } from '../../hooks/useNow';
import { saveDoseLog } from '../../services/commands/doseCommands';
import { AmountField } from '../common/AmountField';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { EmptyState } from '../common/EmptyState';
import { SelectField } from '../common/SelectField';
import { StackPage } from '../common/StackPage';
import { EventFormPage } from './EventFormPage';
import { EventTimeField } from './EventTimeField';

const STATUS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
] as const;

interface DoseFormProps {
  existing?: DoseLog;
  day?: DayKey;
}

export function DoseForm({ existing, day }: DoseFormProps) {
  const navigation = useNavigation();
  const context = useCommandContext();
  const { clock } = context;
  const medications = useDiary((state) => state.medications);
  const choices = listMedicationChoices(medications, useToday(), existing);
  const isDuplicateConfirmed = useRef(false);
  const form = useForm({
    defaultValues: {
      existing,
      medicationId: choices[0]?.value ?? '',
      status: existing?.status ?? 'taken',
      takenAt: existing?.takenAt ?? getInitialEventTime(day, clock.now(), clock),
      // `null` follows the schedule until the user enters an amount.
      amount: existing ? String(existing.amount) : null,
      note: existing?.note ?? '',
    },
  });
  const { control } = form;
  const { field: medicationId, fieldState: medicationState } = useController({
    control,
    name: 'medicationId',
  });
  const status = useController({ control, name: 'status' }).field;
  const { field: amountField, fieldState: amountState } = useController({
    control,
    name: 'amount',
  });
  const takenAt = useWatch({ control, name: 'takenAt' });

  const medication = medications.find(({ id }) => id === medicationId.value);
  const time = getLocalTime(takenAt, clock);
  const amount =
    amountField.value ?? (medication ? String(getDefaultAmount(medication, takenAt, time)) : '');

  function getRefusalAction({ code }: Refusal, submitAgain: () => Promise<void>) {
    async function logAgain() {
      isDuplicateConfirmed.current = true;
      await submitAgain();
      isDuplicateConfirmed.current = false;
    }
    return code === 'duplicate' ? { label: 'Log again', onPress: logAgain } : undefined;
  }

  if (medicationId.value === '') {
    const openMedications = () => navigation.dispatch(StackActions.replace('Medications'));
    return (
      <StackPage title="Add dose">
        <EmptyState
          icon="pill"
          title="Add your medications first"
          hint="A dose belongs to one of your medications."
          action={{ label: 'Open Medications', onPress: openMedications }}
        />
      </StackPage>
    );
  }
  return (
    <EventFormPage
      eventName="Dose"
      entry={existing && { entity: 'doseLogs', record: existing }}
      form={form}
      getRefusalAction={getRefusalAction}
      onSubmit={(values) =>
        saveDoseLog(context, { ...values, amount, allowDuplicate: isDuplicateConfirmed.current })
      }
    >
      <SelectField
        label="Medication"
        options={choices}
        columnCount={1}
        value={medicationId.value}
        error={medicationState.error?.message}
        onChange={medicationId.onChange}
      />
      <ChoiceGroup
        label="Taken or skipped"
        isLabelHidden
        options={STATUS_OPTIONS}
        columnCount={2}
        value={status.value}
        onChange={status.onChange}
      />
      <EventTimeField control={control} name="takenAt" label="Time" existing={existing} />
      <AmountField
        ref={amountField.ref}
        label="Amount"
        dosageForm={medication?.form ?? 'other'}
        value={amount}
        error={amountState.error?.message}
        onChange={amountField.onChange}
      />
    </EventFormPage>
  );
}
