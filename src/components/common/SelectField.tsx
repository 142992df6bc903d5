import { useState } from 'react';

import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import { Field } from './Field';
import { SelectButton } from './SelectButton';
import { Sheet } from './Sheet';

/** Shows the chosen option, and opens the others in a sheet. */
export function SelectField<Value extends string>({
  error,
  onChange,
  ...props
}: Omit<ChoiceGroupProps<Value>, 'isLabelHidden'>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenLabel = props.options.find((option) => option.value === props.value)?.label;

  function chooseOption(value: Value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field label={props.label} error={error}>
      <SelectButton
        fieldLabel={props.label}
        value={chosenLabel ?? 'Choose…'}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <ChoiceGroup {...props} isLabelHidden onChange={chooseOption} />
        </Sheet>
      )}
    </Field>
  );
}
