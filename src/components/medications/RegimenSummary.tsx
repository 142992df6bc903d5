import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatDoseAmount } from '../../domain/labels';
import { formatRegimen, listRegimenDoses } from '../../domain/medications/regimen';
import type { Medication } from '../../domain/records/medication';
import { AppText } from '../common/AppText';

/** Up to this many times read well as a sentence. */
const MAX_SENTENCE_TIMES = 2;

interface RegimenSummaryProps {
  medication: Medication;
}

/** A medication's times and amounts: a sentence, or one tile per time in clock order. */
export function RegimenSummary({ medication }: RegimenSummaryProps) {
  const { palette, isCompact } = useTheme();
  const doses = listRegimenDoses(medication);
  if (doses.length <= MAX_SENTENCE_TIMES) {
    return <AppText tone="muted">{formatRegimen(medication, medication.form)}</AppText>;
  }
  return (
    <View style={styles.tiles}>
      {doses.map(({ time, amount }) => (
        <View
          key={time}
          style={[styles.tile, isCompact && styles.wideTile, { backgroundColor: palette.raised }]}
        >
          <AppText variant="label">{time}</AppText>
          <AppText variant="caption" tone="muted">
            {formatDoseAmount(amount, medication.form)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.sm },
  tile: {
    minWidth: '32%',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
  },
  wideTile: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
