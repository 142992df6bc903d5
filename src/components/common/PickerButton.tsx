import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { SystemPickerProps } from '../../types/device';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';

interface PickerButtonProps extends Pick<SystemPickerProps, 'mode' | 'value' | 'onChange'> {
  fieldLabel: string;
}

/** Opens the platform's date or time picker. */
export function PickerButton({ fieldLabel, ...pickerProps }: PickerButtonProps) {
  const { picker } = usePlatform();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const isDate = pickerProps.mode === 'date';
  const label = isDate ? 'Use the calendar' : 'Use the clock';
  const pickerView = (
    <picker.Component {...pickerProps} colorScheme={colorScheme} onClose={closePicker} />
  );

  return (
    <>
      <ActionButton
        label={label}
        accessibleLabel={`${fieldLabel}: ${label}`}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && picker.presentation === 'dialog' && pickerView}
      {isOpen && picker.presentation === 'inline' && (
        <Sheet title={fieldLabel} onClose={closePicker}>
          {pickerView}
          <ActionButton variant="primary" label="Done" onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
