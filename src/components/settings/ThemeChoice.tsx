import type { ThemePreference } from '../../domain/records/profile';
import { useSessionState } from '../../hooks/useSessionState';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { useSaveAppearance } from './useSaveAppearance';

const THEME_OPTIONS: readonly { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeChoice() {
  const theme = useSessionState((state) => state.appearance.theme);
  const saveAppearance = useSaveAppearance();
  return (
    <ChoiceGroup
      label="Theme"
      options={THEME_OPTIONS}
      value={theme}
      onChange={(nextTheme) => saveAppearance({ theme: nextTheme })}
    />
  );
}
