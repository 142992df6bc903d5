import type { ComponentProps } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import { useCommandContext } from '../../contexts/AccountContext';
import { TEXT_LIMITS } from '../../domain/records/limits';
import { createSuccess } from '../../domain/refusal';
import type { TimelineEntry } from '../../domain/timeline';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { deleteEvents } from '../../services/commands/eventCommands';
import type { LogReceipt } from '../../services/commands/logReceipt';
import { createDeletePrompt } from '../common/deletePrompt';
import { FormPage, type ClosingAction } from '../common/FormPage';
import { FormTextField } from '../common/FormTextField';

type InheritedProps<Values extends { note: string }> = Pick<
  ComponentProps<typeof FormPage<Values, LogReceipt | void>>,
  'form' | 'onSubmit' | 'getRefusalAction' | 'children'
>;

interface EventFormPageProps<Values extends { note: string }> extends InheritedProps<Values> {
  /** The kind of event, capitalised: "Off period". */
  eventName: string;
  /** Absent for a new event. */
  entry?: TimelineEntry;
}

/** Adds what every event form shares: the title, the note field, Undo and Delete. */
export function EventFormPage<Values extends { note: string }>({
  eventName,
  entry,
  children,
  ...props
}: EventFormPageProps<Values>) {
  const context = useCommandContext();
  const showResult = useLogFeedback();
  const noun = eventName.toLowerCase();
  const deleteAction: ClosingAction | undefined = entry && {
    label: 'Delete',
    ...createDeletePrompt(noun),
    message: 'It will be removed from your history and your figures.',
    successMessage: `${eventName} deleted`,
    run: () => deleteEvents(context, [entry]),
  };

  return (
    <FormPage
      {...props}
      title={`${entry ? 'Edit' : 'Add'} ${noun}`}
      closingActions={deleteAction && [deleteAction]}
      onSaved={(receipt) =>
        showResult(createSuccess({ ...receipt, message: `${eventName} saved` }))
      }
    >
      {children}
      <FormTextField
        control={props.form.control}
        name={'note' as FieldPathByValue<Values, string>}
        label="Note (optional)"
        limit={TEXT_LIMITS.note}
        multiline
      />
    </FormPage>
  );
}
