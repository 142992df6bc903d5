import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface NoticeAction {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  /** An error is gold, because red is reserved for emergencies and deletion. */
  kind?: 'info' | 'error';
  text: string;
  action?: NoticeAction;
}

export function Notice({ kind = 'info', text, action }: NoticeProps) {
  const { palette, isCompact } = useTheme();
  const isError = kind === 'error';
  const surface = isError
    ? { backgroundColor: palette.goldTint, borderColor: palette.gold }
    : { backgroundColor: palette.raised, borderColor: palette.raised };
  return (
    <View style={[styles.notice, surface]}>
      <View role={isError ? 'alert' : undefined} style={[styles.message, !isCompact && styles.row]}>
        <Icon
          name={isError ? 'alert-circle' : 'information-circle-outline'}
          size={24}
          color={palette.gold}
        />
        <AppText>{text}</AppText>
      </View>
      {action && <ActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.control, borderWidth: 1 },
  message: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
});
