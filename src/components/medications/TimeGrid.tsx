import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { ClockTime } from '../../domain/time/calendar';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';

interface TimeGridProps {
  times: readonly ClockTime[];
  onSelect: (time: ClockTime) => void;
}

export function TimeGrid({ times, onSelect }: TimeGridProps) {
  const { palette, isCompact } = useTheme();
  const surface = { backgroundColor: palette.goldTint, borderColor: palette.gold };
  return (
    <View style={styles.grid}>
      {times.map((time) => (
        <View key={time} style={[styles.cell, isCompact && styles.wideCell]}>
          <Tappable
            aria-label={`Change ${time}`}
            onPress={() => onSelect(time)}
            style={[styles.button, surface]}
          >
            <AppText variant="heading" centered>
              {time}
            </AppText>
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
  wideCell: { width: '50%' },
  button: {
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
