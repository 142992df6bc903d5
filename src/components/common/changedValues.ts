import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickChangedFields } from '../../domain/input/changedFields';
import { createSuccess, type Result } from '../../domain/refusal';

/** Returns the fields that the user has changed, including those changed before a lock. */
export function getChangedValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): Partial<Values> {
  return pickChangedFields(form.formState.defaultValues as Values, form.getValues());
}

/**
 * Wraps the `save` of a form that replaces its whole value. Saving it unchanged would revert an
 * edit that arrived from another device while it was open.
 */
export function skipUnchangedSave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<Result<unknown>>,
): typeof save {
  return async (values) =>
    Object.keys(getChangedValues(form)).length === 0 ? createSuccess(undefined) : save(values);
}
