import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { Icon } from '../common/Icon';

/** The list never ends a drag that starts after the finger has lifted, so a tap starts none. */
const DRAG_DELAY_MS = 120;

interface OrderRowProps {
  label: string;
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => unknown;
}

export function OrderRow({ label, index, rowCount, onMove }: OrderRowProps) {
  const { palette, isCompact } = useTheme();
  const startDrag = useReorderableDrag();
  return (
    <Card style={styles.card}>
      <View style={[styles.heading, !isCompact && styles.row]}>
        <AppText variant="label" style={!isCompact && styles.label}>
          {index + 1}. {label}
        </AppText>
        {/* Screen readers and keyboards use the buttons instead. */}
        <Pressable
          testID="drag-handle"
          aria-hidden
          tabIndex={-1}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={({ pressed }) => [
            styles.handle,
            { backgroundColor: pressed ? palette.goldTint : palette.raised },
          ]}
        >
          <Icon name="reorder-three" size={32} />
        </Pressable>
      </View>
      <Columns>
        <ActionButton
          icon="arrow-up"
          label="Move up"
          accessibleLabel={`Move up: ${label}`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <ActionButton
          icon="arrow-down"
          label="Move down"
          accessibleLabel={`Move down: ${label}`}
          disabled={index === rowCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The list measures cells to animate them, and a container's `gap` is outside that measurement.
  card: { marginTop: SPACE.md, padding: SPACE.md },
  heading: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  handle: {
    width: 64,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
