import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { SWATCH_SIZE, type LegendEntry } from '../../domain/summary/charts/legends';
import { AppText } from '../common/AppText';
import { ShapeLayers } from './ShapeLayers';

interface LegendProps {
  entries: readonly LegendEntry[];
}

/** Hidden from screen readers, which get the chart's description and table instead. */
export function Legend({ entries }: LegendProps) {
  const size = SWATCH_SIZE * useTheme().textScale;
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, shapes }) => (
        <View key={label} style={styles.entry}>
          {shapes.length > 0 && (
            <View>
              <Svg width={size} height={size} viewBox={`0 0 ${SWATCH_SIZE} ${SWATCH_SIZE}`}>
                <ShapeLayers shapes={shapes} />
              </Svg>
            </View>
          )}
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
