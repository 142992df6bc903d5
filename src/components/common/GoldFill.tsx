import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { GOLD_GRADIENT } from '../../constants/palette';

/** Fills its parent with the gold gradient. */
export const GoldFill = memo(function GoldFill({ borderRadius }: { borderRadius: number }) {
  return (
    <LinearGradient colors={GOLD_GRADIENT} style={[StyleSheet.absoluteFill, { borderRadius }]} />
  );
});
