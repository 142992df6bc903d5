import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDraftStore } from '../../contexts/DraftContext';

/** Stores `form` if it unmounts while dirty, and restores it when its route mounts again. */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  isDirty: boolean,
): void {
  const { drafts } = useDraftStore();
  const routeKey = useRoute().key;

  useEffect(() => {
    const draft = drafts.get(routeKey);
    if (!draft) return;
    // The new form's defaults can differ: they follow the clock and the latest pulled record.
    form.reset(draft.initialValues as Values);
    form.reset(draft.values as Values, { keepDefaultValues: true });
  }, [drafts, form, routeKey]);

  useEffect(() => {
    // While the form is mounted, it holds the only copy of its values.
    drafts.delete(routeKey);
    if (!isDirty) return;
    return () => {
      drafts.set(routeKey, {
        initialValues: form.formState.defaultValues,
        values: form.getValues(),
      });
    };
  }, [drafts, form, isDirty, routeKey]);
}
