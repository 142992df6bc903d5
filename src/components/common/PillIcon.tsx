import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CAPSULE_PATH = 'M4.5 12.5l8-8a4.95 4.95 0 0 1 7 7l-8 8a4.95 4.95 0 0 1-7-7zM8.5 8.5l7 7';

/** Ionicons has no pill, and its medical symbol suggests an emergency. */
export const PillIcon = memo(function PillIcon({ size, color }: { size: number; color: string }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={CAPSULE_PATH} fill="none" stroke={color} strokeWidth={1.6} />
      </Svg>
    </View>
  );
});
