import { Controller, useForm } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import { toContactDraft, type ContactDraft } from '../../domain/contacts/contactDraft';
import { TEXT_LIMITS } from '../../domain/records/limits';
import { usePhoneRegion } from '../../hooks/usePhoneRegion';
import { addContact, updateContact } from '../../services/commands/contactCommands';
import { getChangedValues } from '../common/changedValues';
import { FormPage } from '../common/FormPage';
import { FormPhoneField } from '../common/FormPhoneField';
import { FormTextField } from '../common/FormTextField';
import { SwitchRow } from '../common/SwitchRow';
import { AddressBookImport } from './AddressBookImport';
import { useContact } from './useContact';

interface ContactFormProps {
  contactId?: string;
  /** The initial value for a new contact. */
  isEmergency?: boolean;
}

export function ContactForm({ contactId, isEmergency = false }: ContactFormProps) {
  const context = useCommandContext();
  const toaster = useToaster();
  const region = usePhoneRegion();
  const contact = useContact(contactId);
  const form = useForm<ContactDraft>({
    defaultValues: contact
      ? toContactDraft(contact)
      : { name: '', phone: '', relation: '', isEmergency },
  });
  const { control } = form;

  function importContact(name: string, phone: string) {
    form.setValue('name', name, { shouldDirty: true });
    form.setValue('phone', phone, { shouldDirty: true });
    form.clearErrors();
  }

  function submitDraft(draft: ContactDraft) {
    return contactId
      ? updateContact(context, contactId, getChangedValues(form), region)
      : addContact(context, draft, region);
  }

  return (
    <FormPage
      title={contactId ? 'Edit contact' : 'Add contact'}
      form={form}
      onSubmit={submitDraft}
      onSaved={() => toaster.showSuccess('Contact saved')}
    >
      {!contactId && <AddressBookImport onImport={importContact} />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        limit={TEXT_LIMITS.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormPhoneField control={control} name="phone" label="Phone number" />
      <FormTextField
        control={control}
        name="relation"
        label="Relation (optional)"
        hint="For example daughter, neighbour or nurse"
        limit={TEXT_LIMITS.relation}
      />
      <Controller
        control={control}
        name="isEmergency"
        render={({ field }) => (
          <SwitchRow
            label="Emergency contact"
            detail="Shown on your emergency card"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormPage>
  );
}
