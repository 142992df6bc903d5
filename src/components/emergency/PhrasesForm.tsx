import { useFieldArray, useForm } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { useToaster } from '../../contexts/ToastContext';
import { listPhrases, PHRASE_LIMIT_TEXT, type PhrasesDraft } from '../../domain/emergency/phrases';
import { COUNT_LIMITS, TEXT_LIMITS } from '../../domain/records/limits';
import { saveSpeechPhrases } from '../../services/commands/emergencyCardCommands';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { skipUnchangedSave } from '../common/changedValues';
import { ConfirmedButton } from '../common/ConfirmedButton';
import { createDeletePrompt } from '../common/deletePrompt';
import { FormPage, type ClosingAction } from '../common/FormPage';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { useCardContent } from './useCardContent';

export function PhrasesForm() {
  const context = useCommandContext();
  const toaster = useToaster();
  const { card } = useCardContent();
  const form = useForm<PhrasesDraft>({
    defaultValues: { phrases: listPhrases(card).map((text) => ({ text })) },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'phrases' });

  const resetAction: ClosingAction = {
    label: 'Use the standard phrases',
    question: 'Use the standard phrases?',
    message: 'They will replace your own.',
    confirmLabel: 'Replace my phrases',
    successMessage: 'Standard phrases restored',
    run: () => saveSpeechPhrases(context, { phrases: [] }),
  };

  return (
    <FormPage
      title="Edit phrases"
      form={form}
      onSubmit={skipUnchangedSave(form, (draft) => saveSpeechPhrases(context, draft))}
      onSaved={() => toaster.showSuccess('Phrases saved')}
      closingActions={card.speechPhrases ? [resetAction] : []}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormTextField
            control={form.control}
            name={`phrases.${index}.text`}
            label={`Phrase ${index + 1}`}
            limit={TEXT_LIMITS.phrase}
            multiline
          />
          {fields.length > 1 && (
            <ConfirmedButton
              label={`Delete phrase ${index + 1}`}
              {...createDeletePrompt('phrase')}
              onConfirm={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < COUNT_LIMITS.speechPhrases ? (
        <ActionButton icon="add" label="Add a phrase" onPress={() => append({ text: '' })} />
      ) : (
        <Notice text={PHRASE_LIMIT_TEXT} />
      )}
    </FormPage>
  );
}
