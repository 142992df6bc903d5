import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { BRAND_GOLD_GRADIENT, BRAND_NAVY_GRADIENT } from '../../constants/brand';
import { RADIUS, SPACE } from '../../constants/layout';
import { PALETTES } from '../../constants/palette';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';

const [LIGHT_NAVY, DARK_NAVY] = BRAND_NAVY_GRADIENT;
const [LIGHT_GOLD, DARK_GOLD] = BRAND_GOLD_GRADIENT;

const SUN_CENTER = { cx: 180, cy: 124 };
const HALO_RADII = [70, 94, 120];

/** Back to front. */
const WAVES = [
  { crest: 'M0 132C60 112 110 158 180 142S300 116 360 140', fill: '#222D6E', opacity: 1 },
  { crest: 'M0 172C70 190 120 158 190 168S300 190 360 166', fill: '#1A2255', opacity: 0.55 },
  { crest: 'M0 204C60 188 130 216 200 206S310 190 360 208', fill: '#141A40', opacity: 0.25 },
];

function Sunrise() {
  return (
    <View aria-hidden style={styles.sunrise}>
      <Svg width="100%" height="100%" viewBox="0 0 360 232" preserveAspectRatio="xMidYMax slice">
        {HALO_RADII.map((radius) => (
          <Circle key={radius} {...SUN_CENTER} r={radius} fill={LIGHT_GOLD} opacity={0.07} />
        ))}
        <Circle {...SUN_CENTER} r={48} fill={PALETTES.dark.gold} />
        {WAVES.map(({ crest, fill, opacity }) => (
          <Path
            key={crest}
            d={`${crest}h4V240H-4V132Z`}
            fill={fill}
            stroke={DARK_GOLD}
            strokeWidth={2}
            strokeOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Uses the brand's navy and gold in both themes. */
export function WelcomeHero() {
  const { isCompact } = useTheme();
  return (
    <View style={styles.hero}>
      <LinearGradient colors={[DARK_NAVY, LIGHT_NAVY]} style={StyleSheet.absoluteFill} />
      {!isCompact && <Sunrise />}
      <View style={[styles.heading, !isCompact && styles.aboveSun]}>
        <AppText variant="display" role="heading" color={PALETTES.dark.gold}>
          Daytide
        </AppText>
        <AppText color={PALETTES.dark.text} maxScale={1.3} centered style={styles.tagline}>
          Your diary and emergency card for life with Parkinson’s
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.sheet, backgroundColor: DARK_NAVY },
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xl,
  },
  aboveSun: { marginBottom: '46%' },
  tagline: { maxWidth: 270 },
  sunrise: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 360 / 232 },
});
