import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { DANGER_FILL, ON_DANGER } from '../../constants/palette';
import { useTheme } from '../../contexts/ThemeContext';
import { useTelephony } from '../../hooks/useTelephony';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

interface CallButtonProps {
  label: string;
  detail: string;
  phone: string;
  isEmergencyService?: boolean;
}

export function CallButton({ label, detail, phone, isEmergencyService }: CallButtonProps) {
  const { palette, isCompact } = useTheme();
  const { startCall } = useTelephony();
  const { color, ...surface } = isEmergencyService
    ? { color: ON_DANGER, backgroundColor: DANGER_FILL, borderColor: DANGER_FILL }
    : { color: palette.text, backgroundColor: palette.card, borderColor: palette.outline };
  return (
    <Tappable
      aria-label={`${label}, ${detail}`}
      onPress={() => startCall(phone)}
      style={[styles.button, surface]}
    >
      {!isCompact && <Icon name="call" color={color} />}
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        <AppText color={color} maxScale={1.5}>
          {detail}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
