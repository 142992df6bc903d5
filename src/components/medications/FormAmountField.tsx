import { useController, type Control } from 'react-hook-form';

import type { MedicationDraft } from '../../domain/medications/draft';
import { AmountField, type AmountFieldProps } from '../common/AmountField';

interface FormAmountFieldProps extends Pick<
  AmountFieldProps,
  'label' | 'dosageForm' | 'extraHint'
> {
  control: Control<MedicationDraft>;
  name: 'doseAmount' | `doses.${number}.amount`;
}

export function FormAmountField({ control, name, ...props }: FormAmountFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <AmountField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
