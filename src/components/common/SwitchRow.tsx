import { StyleSheet, View } from 'react-native';

import { GOLD_GRADIENT, ON_GOLD } from '../../constants/palette';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch: the platform control is too small, and flips on a repeat tap. */
export function SwitchRow({ label, value, onChange, ...props }: SwitchRowProps) {
  const { palette } = useTheme();
  const track = (
    <View style={[styles.track, { borderColor: palette.outline }, value && styles.trackOn]}>
      <View style={[styles.thumb, { backgroundColor: value ? ON_GOLD : palette.outline }]}>
        {value && <Icon name="checkmark" size={20} color={GOLD_GRADIENT[0]} />}
      </View>
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      title={label}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 60, padding: 2, borderRadius: 18, borderWidth: 2 },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: GOLD_GRADIENT[0],
    borderColor: GOLD_GRADIENT[1],
  },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
