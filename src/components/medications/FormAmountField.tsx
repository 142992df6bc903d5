import { useController, type Control } from 'react-hook-form';

import type { MedicationDraft } from '../../domain/medications/draft';
import { AmountField } from '../common/AmountField';

interface FormAmountFieldProps {
  control: Control<MedicationDraft>;
  name: 'doseAmount' | `doses.${number}.amount`;
  label: string;
  hint?: string;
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
