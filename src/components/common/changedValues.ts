import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickChangedFields } from '../../domain/input/changedFields';

/** Returns the fields that the user has changed, including those changed before a lock. */
export function getChangedValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): Partial<Values> {
  return pickChangedFields(form.formState.defaultValues as Values, form.getValues());
}
