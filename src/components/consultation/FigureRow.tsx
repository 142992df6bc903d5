import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { describeFigure, type Figure } from '../../domain/summary/figures';
import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { Caption } from './Caption';

interface FigureRowProps {
  figures: readonly Figure[];
  tone?: 'text' | 'off';
}

export function FigureRow({ figures, tone }: FigureRowProps) {
  return (
    <Columns>
      {figures.map((figure) => (
        <View
          key={figure.id}
          testID={figure.id}
          accessible
          role="group"
          aria-label={describeFigure(figure)}
        >
          <AppText variant="label">{figure.label}</AppText>
          <Caption text={figure.scope} />
          <View style={styles.value}>
            <AppText variant={tone === 'off' ? 'display' : 'title'} tone={tone}>
              {figure.value}
            </AppText>
            {figure.unit !== '' && <AppText variant="caption">{figure.unit}</AppText>}
          </View>
          <Caption text={figure.basis} />
        </View>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
});
