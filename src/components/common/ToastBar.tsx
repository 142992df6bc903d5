import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useToaster } from '../../contexts/ToastContext';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * Floats over the bottom of its parent, so nothing moves when it appears. It stays mounted while
 * hidden, because mounting its buttons would delay every confirmation.
 */
export function ToastBar({ bottomInset }: { bottomInset: number }) {
  const { palette, isCompact } = useTheme();
  const toaster = useToaster();
  const message = useStore(toaster.store, (state) => state.message);
  const isFocused = useIsScreenFocused();
  if (!isFocused) return null;
  const action = message?.action;
  const surface = { backgroundColor: palette.text, bottom: bottomInset + SPACE.sm };
  const actionStyle = isCompact ? styles.text : styles.action;

  return (
    <View testID="toast" style={[styles.bar, surface, !message && styles.hidden]}>
      <AppText
        bold
        color={palette.page}
        maxScale={1.3}
        style={isCompact && action ? styles.fullWidthText : styles.text}
      >
        {message?.text}
      </AppText>
      <ActionButton
        variant="primary"
        label={action?.label ?? ''}
        onPress={toaster.runAction}
        style={action ? actionStyle : styles.hidden}
      />
      <IconButton
        icon="close"
        label="Dismiss message"
        color={palette.page}
        onPress={toaster.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  hidden: { display: 'none' },
  text: { flex: 1 },
  fullWidthText: { width: '100%', paddingRight: SPACE.lg },
  action: { minWidth: 96, minHeight: 64, maxWidth: '40%' },
});
