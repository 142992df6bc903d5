import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getEventReference } from '../../domain/time/eventTime';
import { describeEntry, type TimelineEntry } from '../../domain/timeline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export const ENTRY_KINDS = {
  offPeriods: { icon: 'hourglass-outline', route: 'OffPeriodForm' },
  doseLogs: { icon: 'pill', route: 'DoseForm' },
  symptoms: { icon: 'pulse-outline', route: 'SymptomForm' },
  noOffDays: { icon: 'sunny-outline', route: 'NoOffDay' },
} as const;

interface EventRowProps {
  entry: TimelineEntry;
  /** Flags an off period that overlaps another. */
  isOverlapping?: boolean;
}

function EventRowContent({ entry, isOverlapping }: EventRowProps) {
  const navigation = useNavigation();
  const { palette, isCompact } = useTheme();
  const { entity, record } = entry;
  const { time, title, detail, note } = describeEntry(entry);
  const isOff = entity === 'offPeriods';
  const isSkipped = entity === 'doseLogs' && record.status === 'skipped';
  const surface = {
    backgroundColor: isOff ? palette.offTint : palette.card,
    borderColor: isSkipped ? palette.outline : palette.divider,
  };

  function openEntry() {
    navigation.navigate(ENTRY_KINDS[entity].route, { event: getEventReference(record) });
  }

  return (
    <Tappable
      onPress={openEntry}
      style={[styles.container, !isCompact && styles.row, surface, isSkipped && styles.skipped]}
    >
      {time !== null && (
        <AppText bold tone={isOff ? 'off' : 'gold'} style={styles.time}>
          {time}
        </AppText>
      )}
      <View style={!isCompact && styles.text}>
        <AppText variant="label">{title}</AppText>
        {detail !== null && <AppText tone="muted">{detail}</AppText>}
        {note !== null && (
          <AppText variant="caption" tone="muted">
            “{note}”
          </AppText>
        )}
        {isOverlapping && (
          <AppText variant="caption" tone="gold" bold>
            Overlaps another off period. The shared time counts once.
          </AppText>
        )}
      </View>
      {!isCompact && (
        <Icon
          name={isSkipped ? 'remove-circle-outline' : ENTRY_KINDS[entity].icon}
          size={22}
          color={isOff ? palette.off : palette.muted}
        />
      )}
    </Tappable>
  );
}

/** One diary event. Tapping it opens its edit screen. */
export const EventRow = memo(
  EventRowContent,
  (previous, next) =>
    previous.entry.record === next.entry.record && previous.isOverlapping === next.isOverlapping,
);

const styles = StyleSheet.create({
  container: { padding: SPACE.md, borderRadius: RADIUS.control, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  skipped: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  time: { flexShrink: 0 },
  text: { flex: 1 },
});
