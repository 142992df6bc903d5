import { useState } from 'react';

import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import { Field } from './Field';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Shows the chosen option, and opens the others in a sheet. */
export function SelectField<Value extends string>({
  error,
  onChange,
  ...props
}: Omit<ChoiceGroupProps<Value>, 'isLabelHidden'>) {
  const [isOpen, setIsOpen] = useState(false);
  const title = props.options.find((option) => option.value === props.value)?.label ?? 'Choose…';

  function chooseOption(value: Value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field label={props.label} error={error}>
      <ListRow
        title={title}
        aria-label={`${props.label}: ${title}`}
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
