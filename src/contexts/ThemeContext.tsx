import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { PALETTES, type Palette } from '../constants/palette';
import { TEXT_SCALE_RANGE } from '../domain/records/limits';
import type { ThemePreference } from '../domain/records/profile';
import { createRequiredContext } from './createRequiredContext';

/** Below this window width per unit of text scale, two columns of text no longer fit. */
const MIN_TWO_COLUMN_WIDTH = 290;

interface Theme {
  colorScheme: 'light' | 'dark';
  palette: Palette;
  /** The app's text size multiplied by the system's, limited to 1.0–2.0. */
  textScale: number;
  /** True when the text is so large for the window that rows must stack vertically. */
  isCompact: boolean;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

interface AppearanceProviderProps {
  theme: ThemePreference;
  textScale: number;
  children: ReactNode;
}

export function AppearanceProvider({
  theme,
  textScale: appScale,
  children,
}: AppearanceProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale, width } = useWindowDimensions();
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const textScale = Math.min(TEXT_SCALE_RANGE.max, appScale * Math.max(1, fontScale));
  const isCompact = width / textScale < MIN_TWO_COLUMN_WIDTH;

  const value = useMemo<Theme>(
    () => ({ colorScheme, palette: PALETTES[colorScheme], textScale, isCompact }),
    [colorScheme, textScale, isCompact],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}
