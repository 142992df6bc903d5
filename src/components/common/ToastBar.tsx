import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useToaster } from '../../contexts/ToastContext';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

function ToastText() {
  const { palette, isCompact } = useTheme();
  const message = useStore(useToaster().store, (state) => state.message);
  const style = isCompact && message?.action ? styles.fullWidthText : styles.fill;

  return (
    <AppText bold color={palette.page} maxScale={1.3} style={style}>
      {message?.text}
    </AppText>
  );
}

function ToastAction() {
  const { isCompact } = useTheme();
  const toaster = useToaster();
  const label = useStore(toaster.store, (state) => state.message?.action?.label);

  // While hidden, the button has its most common label, so that a log does not re-render it.
  return (
    <View style={[isCompact ? styles.fill : styles.action, !label && styles.hidden]}>
      <ActionButton
        variant="primary"
        label={label ?? 'Undo'}
        onPress={toaster.runAction}
        style={!isCompact && styles.actionButton}
      />
    </View>
  );
}

/**
 * Floats over the bottom of its parent, so nothing moves when it appears. It stays mounted while
 * hidden, because mounting its buttons would delay every confirmation.
 */
export function ToastBar({ bottomInset }: { bottomInset: number }) {
  const { palette } = useTheme();
  const toaster = useToaster();
  const hasMessage = useStore(toaster.store, (state) => state.message !== null);
  const isFocused = useIsScreenFocused();
  if (!isFocused) return null;
  const surface = { backgroundColor: palette.text, bottom: bottomInset + SPACE.sm };

  return (
    <View testID="toast" style={[styles.bar, surface, !hasMessage && styles.hidden]}>
      <ToastText />
      <ToastAction />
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
  fill: { flex: 1 },
  fullWidthText: { width: '100%', paddingRight: SPACE.lg },
  action: { minWidth: 96, maxWidth: '40%' },
  actionButton: { minHeight: 64 },
});
