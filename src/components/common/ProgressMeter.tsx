import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

interface ProgressMeterProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressMeter({ label, fraction }: ProgressMeterProps) {
  const { palette } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.divider }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.gold }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, borderRadius: 6, overflow: 'hidden' },
  fill: { height: '100%' },
});
