import type { SystemPicker, SystemPickerProps } from '../../src/types/device';

function BrowserPicker({ mode, value, colorScheme, onChange }: SystemPickerProps) {
  return (
    <input
      aria-label={mode === 'date' ? 'Calendar' : 'Clock'}
      type={mode}
      required
      defaultValue={value}
      {...(mode === 'date' && { min: '1900-01-01', max: '2100-12-31' })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ colorScheme, minHeight: 56, fontSize: 28 }}
    />
  );
}

export const browserPicker: SystemPicker = { presentation: 'inline', Component: BrowserPicker };
