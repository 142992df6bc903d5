import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface StepRowProps {
  /** Completes each button's accessible name: "Earlier period". */
  subject: string;
  label: string;
  hasEarlier: boolean;
  hasLater: boolean;
  onStep: (direction: 1 | -1) => void;
}

/** A date range with Earlier and Later buttons, which stay in place when `label` wraps. */
export function StepRow({ subject, label, hasEarlier, hasLater, onStep }: StepRowProps) {
  const { isCompact } = useTheme();
  const { feedback } = usePlatform();
  const shouldAnnounce = useRef(false);

  // iOS ignores `aria-live`, so the label that follows a step is announced explicitly.
  useEffect(() => {
    if (shouldAnnounce.current) feedback.announce(label);
    shouldAnnounce.current = false;
  }, [feedback, label]);

  function stepRange(direction: 1 | -1) {
    shouldAnnounce.current = true;
    onStep(direction);
  }

  const text = (
    <AppText variant="label" centered style={!isCompact && styles.fill}>
      {label}
    </AppText>
  );
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          variant="step"
          icon="chevron-back"
          label={`Earlier ${subject}`}
          disabled={!hasEarlier}
          onPress={() => stepRange(-1)}
          style={isCompact && styles.fill}
        />
        {!isCompact && text}
        <IconButton
          variant="step"
          icon="chevron-forward"
          label={`Later ${subject}`}
          disabled={!hasLater}
          onPress={() => stepRange(1)}
          style={isCompact && styles.fill}
        />
      </View>
      {isCompact && text}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
