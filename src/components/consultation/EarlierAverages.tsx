import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { describeFigure, type Figure } from '../../domain/summary/figures';
import { AppText } from '../common/AppText';
import { Caption } from './Caption';
import { Paginated } from './Paginated';

const PAGE_SIZE = 6;

interface EarlierAveragesProps {
  averages: readonly Figure[];
}

export function EarlierAverages({ averages }: EarlierAveragesProps) {
  const { palette, isCompact } = useTheme();

  function renderAverage(average: Figure) {
    return (
      <View
        key={average.id}
        testID={average.id}
        accessible
        role="group"
        aria-label={describeFigure(average)}
        style={[styles.average, !isCompact && styles.row, { borderColor: palette.divider }]}
      >
        <View>
          <AppText>{average.scope}</AppText>
          <Caption text={average.basis} />
        </View>
        <View style={styles.value}>
          <AppText variant="heading" tone="off">
            {average.value}
          </AppText>
          <AppText variant="caption">{average.unit}</AppText>
        </View>
      </View>
    );
  }

  if (averages.length === 0) return null;
  return (
    <View style={styles.list}>
      <Paginated items={averages} pageSize={PAGE_SIZE} subject="averages">
        {(pageAverages) => pageAverages.map(renderAverage)}
      </Paginated>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
  average: { paddingTop: SPACE.xs, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
