import { useForm } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import { CARD_LABELS } from '../../domain/emergency/card';
import { toCardDraft, type CardDraft } from '../../domain/emergency/cardDraft';
import { TEXT_LIMITS } from '../../domain/records/limits';
import { usePhoneRegion } from '../../hooks/usePhoneRegion';
import { updateEmergencyCard } from '../../services/commands/emergencyCardCommands';
import { AppText } from '../common/AppText';
import { getChangedValues } from '../common/changedValues';
import { FormPage } from '../common/FormPage';
import { FormPhoneField } from '../common/FormPhoneField';
import { FormTextField } from '../common/FormTextField';
import { BirthDateField } from './BirthDateField';
import { LinkedRecords } from './LinkedRecords';
import { useCardContent } from './useCardContent';

// Autocorrect is off throughout, because it replaces the names of people and drugs.
const NAME_PROPS = {
  limit: TEXT_LIMITS.name,
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;
const LONG_TEXT_PROPS = { limit: TEXT_LIMITS.cardText, multiline: true, autoCorrect: false };

export function EmergencyCardForm() {
  const context = useCommandContext();
  const toaster = useToaster();
  const region = usePhoneRegion();
  const { card } = useCardContent();
  const form = useForm({ defaultValues: toCardDraft(card) });

  function getFieldProps(name: Exclude<keyof CardDraft, 'birthDate'>) {
    return { control: form.control, name, label: CARD_LABELS[name] };
  }

  return (
    <FormPage
      title="Edit card"
      form={form}
      onSubmit={() => updateEmergencyCard(context, getChangedValues(form), region)}
      onSaved={() => toaster.showSuccess('Card saved')}
    >
      <AppText tone="muted">Use your own words. Every field is optional.</AppText>
      <FormTextField {...getFieldProps('fullName')} {...NAME_PROPS} />
      <BirthDateField control={form.control} />
      <FormTextField
        {...getFieldProps('emergencyNumber')}
        hint="2 to 6 digits, such as 112, 911, 999 or 119"
        inputMode="numeric"
      />
      <FormTextField
        {...getFieldProps('allergies')}
        {...LONG_TEXT_PROPS}
        hint="If you know of no allergies, say so here."
      />
      <FormTextField
        {...getFieldProps('implantedDevices')}
        {...LONG_TEXT_PROPS}
        hint="For example a brain stimulator or a pump"
      />
      <FormTextField
        {...getFieldProps('swallowingNeeds')}
        {...LONG_TEXT_PROPS}
        hint="How you take food, drink and tablets"
      />
      <FormTextField
        {...getFieldProps('doctorInstructions')}
        {...LONG_TEXT_PROPS}
        hint="What your doctor wants hospital staff to know"
      />
      <FormTextField
        {...getFieldProps('conditions')}
        {...LONG_TEXT_PROPS}
        hint="The card already names Parkinson's disease."
      />
      <FormTextField
        {...getFieldProps('bloodType')}
        limit={TEXT_LIMITS.bloodType}
        autoCorrect={false}
      />
      <FormTextField {...getFieldProps('notes')} {...LONG_TEXT_PROPS} />
      <FormTextField {...getFieldProps('doctorName')} {...NAME_PROPS} />
      <FormTextField {...getFieldProps('hospitalName')} {...NAME_PROPS} />
      <FormPhoneField {...getFieldProps('hospitalPhone')} />
      <LinkedRecords />
    </FormPage>
  );
}
