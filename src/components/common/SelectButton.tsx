import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface SelectButtonProps {
  /** The field's label, which prefixes the accessible name. */
  fieldLabel: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** Shows a field's value, and opens the sheet that changes it. */
export function SelectButton({ fieldLabel, value, icon, onPress }: SelectButtonProps) {
  const { palette } = useTheme();
  return (
    <Tappable
      aria-label={`${fieldLabel}: ${value}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.card, borderColor: palette.outline }]}
    >
      <AppText>{value}</AppText>
      <Icon name={icon} size={22} color={palette.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
