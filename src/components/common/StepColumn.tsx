import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepColumnProps {
  /** The field's label, which prefixes each button's accessible name. */
  fieldLabel: string;
  /** The size of one step, such as "1 hour". */
  stepLabel: string;
  unit: string;
  value: string;
  onStep: (direction: 1 | -1) => void;
}

/** One part of a date or time, between its plus and minus buttons. */
export function StepColumn({ fieldLabel, stepLabel, unit, value, onStep }: StepColumnProps) {
  return (
    <View style={styles.column}>
      <IconButton
        variant="step"
        icon="add"
        label={`${fieldLabel}: ${stepLabel} later`}
        onPress={() => onStep(1)}
      />
      <View accessible>
        <AppText variant="title" maxScale={1.4} centered>
          {value}
        </AppText>
        <AppText variant="caption" tone="muted" maxScale={1.4} centered>
          {unit}
        </AppText>
      </View>
      <IconButton
        variant="step"
        icon="remove"
        label={`${fieldLabel}: ${stepLabel} earlier`}
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: SPACE.xs } });
