import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ListRow } from '../common/ListRow';
import { usePendingGuard } from '../common/usePendingGuard';

const SEVERITY_LABELS = ['Slight', 'Mild', 'Moderate', 'Severe', 'Very severe'];

function SeverityMeter({ severity }: { severity: number }) {
  const { palette } = useTheme();
  return (
    <View style={styles.meter}>
      {SEVERITY_LABELS.map((label, index) => (
        <View
          key={label}
          style={[
            styles.dot,
            { borderColor: palette.gold },
            index < severity && { backgroundColor: palette.gold },
          ]}
        />
      ))}
    </View>
  );
}

export function SeverityButtons({ onChoose }: { onChoose: (severity: number) => unknown }) {
  const runUnlessPending = usePendingGuard();
  return (
    <View style={styles.list}>
      {SEVERITY_LABELS.map((label, index) => (
        <ListRow
          key={label}
          title={`${index + 1} – ${label}`}
          trailing={<SeverityMeter severity={index + 1} />}
          onPress={() => runUnlessPending(() => onChoose(index + 1))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, marginBottom: SPACE.sm },
  meter: { flexDirection: 'row', gap: SPACE.xs },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
});
