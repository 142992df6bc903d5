import { useForm } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import {
  createEmptyDraft,
  toMedicationDraft,
  type MedicationDraft,
} from '../../domain/medications/draft';
import { getMedicationStatus, isExplicitlyStopped } from '../../domain/medications/status';
import { TEXT_LIMITS } from '../../domain/records/limits';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../../hooks/useNow';
import {
  addMedication,
  changeMedication,
  deleteMedication,
  resumeMedication,
  stopMedication,
} from '../../services/commands/medicationCommands';
import { getChangedValues } from '../common/changedValues';
import { createDeletePrompt } from '../common/deletePrompt';
import { FormPage, type ClosingAction } from '../common/FormPage';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { DateSheetField } from './DateSheetField';
import { DosageFormField } from './DosageFormField';
import { ScheduleFields } from './ScheduleFields';

const STOP_TEXTS = {
  label: 'Mark as stopped',
  question: 'Mark as stopped?',
  message: 'It leaves Home and its reminders end. Your records stay as they are.',
  confirmLabel: 'Yes, stopped',
  successMessage: 'Marked as stopped',
};

const RESUME_TEXTS = {
  label: 'Start again',
  question: 'Start it again?',
  message: 'It returns to Home from now on. The days since its end date count as a break.',
  confirmLabel: 'Yes, start again',
  successMessage: 'Started again',
};

const DELETE_TEXTS = {
  label: 'Delete',
  ...createDeletePrompt('medication'),
  message: 'It leaves your list for good. The doses you logged stay in History.',
  successMessage: 'Medication deleted',
};

interface MedicationEditorProps {
  /** Absent when a medication is being added. */
  medication?: Medication;
  onSaved: (medication: Medication) => void;
}

export function MedicationEditor({ medication, onSaved }: MedicationEditorProps) {
  const context = useCommandContext();
  const toaster = useToaster();
  const today = useToday();
  const form = useForm<MedicationDraft>({
    defaultValues: medication ? toMedicationDraft(medication) : createEmptyDraft(today),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const isStopped = medication && getMedicationStatus(medication, today) === 'stopped';
  const isMarkedStopped = medication && isExplicitlyStopped(medication);

  function saveDraft(draft: MedicationDraft) {
    if (!medication) return addMedication(context, draft);
    return changeMedication(context, medication.id, {
      ...toMedicationDraft(medication),
      ...getChangedValues(form),
    });
  }

  /** Saves pending edits first, because the form closes afterwards. */
  async function toggleStopped(medicationId: string) {
    if (isDirty) {
      const result = await saveDraft(form.getValues());
      if (!result.ok) return result;
    }
    return isStopped
      ? resumeMedication(context, medicationId)
      : stopMedication(context, medicationId);
  }

  const closingActions: ClosingAction[] | undefined = medication && [
    { ...(isStopped ? RESUME_TEXTS : STOP_TEXTS), run: () => toggleStopped(medication.id) },
    { ...DELETE_TEXTS, run: () => deleteMedication(context, medication.id) },
  ];

  return (
    <FormPage
      title={medication ? 'Edit medication' : 'Add medication'}
      form={form}
      onSubmit={saveDraft}
      onSaved={(saved) => {
        toaster.showSuccess('Medication saved');
        onSaved(saved);
      }}
      closingActions={closingActions}
    >
      {medication && (
        <Notice
          text={
            isStopped
              ? 'This medication is stopped. Below, you can correct its end date or start it again.'
              : 'New times and amounts apply from now on. Earlier days keep theirs.'
          }
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        limit={TEXT_LIMITS.name}
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="strength"
        label="Strength (optional)"
        hint="As on the box, such as 100 mg."
        limit={TEXT_LIMITS.strength}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DosageFormField control={control} />
      <ScheduleFields control={control} />
      {!isMarkedStopped && (
        <DateSheetField
          control={control}
          name="startDate"
          label="Start date"
          hint="The very first day, at any dose."
        />
      )}
      <DateSheetField
        control={control}
        name="endDate"
        label="End date"
        hint="The last day it is taken."
        emptyLabel={isMarkedStopped ? undefined : 'No end date'}
      />
    </FormPage>
  );
}
