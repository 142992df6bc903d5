import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import {
  BRAND_BANDS_PATH,
  BRAND_GOLD_GRADIENT,
  BRAND_NAVY_GRADIENT,
  BRAND_TILE_SIZE,
} from '../../constants/brand';

const TILE_ORIGIN = (100 - BRAND_TILE_SIZE) / 2;
const TILE_CORNER_RADIUS = BRAND_TILE_SIZE * 0.225;
const VIEW_BOX = `${TILE_ORIGIN} ${TILE_ORIGIN} ${BRAND_TILE_SIZE} ${BRAND_TILE_SIZE}`;

interface BrandMarkProps {
  size: number;
}

/** The app icon. Decorative: the app's name is always written beside it. */
export function BrandMark({ size }: BrandMarkProps) {
  const id = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Defs>
        <LinearGradient id={`${id}navy`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={BRAND_NAVY_GRADIENT[0]} />
          <Stop offset="1" stopColor={BRAND_NAVY_GRADIENT[1]} />
        </LinearGradient>
        <LinearGradient id={`${id}gold`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={BRAND_GOLD_GRADIENT[0]} />
          <Stop offset="1" stopColor={BRAND_GOLD_GRADIENT[1]} />
        </LinearGradient>
        <ClipPath id={`${id}sun`}>
          <Circle cx={50} cy={50} r={50} />
        </ClipPath>
      </Defs>
      <Rect
        x={TILE_ORIGIN}
        y={TILE_ORIGIN}
        width={BRAND_TILE_SIZE}
        height={BRAND_TILE_SIZE}
        rx={TILE_CORNER_RADIUS}
        fill={`url(#${id}navy)`}
      />
      <Path d={BRAND_BANDS_PATH} fill={`url(#${id}gold)`} clipPath={`url(#${id}sun)`} />
    </Svg>
  );
}
