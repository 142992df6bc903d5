import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { SystemPickerProps } from '../../types/device';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';

interface PickerButtonProps extends Pick<SystemPickerProps, 'mode' | 'value' | 'onChange'> {
  fieldLabel: string;
}

interface PickerSheetProps extends PickerButtonProps {
  onClose: () => void;
}

function PickerView(props: Omit<SystemPickerProps, 'colorScheme'>) {
  const { picker } = usePlatform();
  const { colorScheme } = useTheme();
  return <picker.Component {...props} colorScheme={colorScheme} />;
}

/** Makes an inline picker behave like a dialog: Done applies the value shown, and Close cancels. */
function PickerSheet({ fieldLabel, mode, value, onChange, onClose }: PickerSheetProps) {
  const [shownValue, setShownValue] = useState(value);

  function confirmValue() {
    onChange(shownValue);
    onClose();
  }

  return (
    <Sheet title={fieldLabel} onClose={onClose}>
      <PickerView mode={mode} value={shownValue} onChange={setShownValue} onClose={onClose} />
      <ActionButton variant="primary" label="Done" onPress={confirmValue} />
    </Sheet>
  );
}

/** Opens the platform's date or time picker. */
export function PickerButton({ fieldLabel, ...props }: PickerButtonProps) {
  const { presentation } = usePlatform().picker;
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = { ...props, onClose: () => setIsOpen(false) };
  const isDate = props.mode === 'date';
  const label = isDate ? 'Use the calendar' : 'Use the clock';

  return (
    <>
      <ActionButton
        label={label}
        accessibleLabel={`${fieldLabel}: ${label}`}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && presentation === 'dialog' && <PickerView {...pickerProps} />}
      {isOpen && presentation === 'inline' && (
        <PickerSheet {...pickerProps} fieldLabel={fieldLabel} />
      )}
    </>
  );
}
