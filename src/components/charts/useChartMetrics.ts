import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

/** A page's padding plus a card's padding and border. */
const CARD_CONTENT_INSET = SPACE.lg + SPACE.lg + 1;

/** Axis labels grow less than body text, so that the plot keeps most of the width. */
const LABEL_SIZES = { normal: 14, doubled: 20 };

/** Derives the width inside a card from the window, so that a chart draws in the first frame. */
export function useChartMetrics(): { width: number; fontSize: number } {
  const { textScale } = useTheme();
  const { normal, doubled } = LABEL_SIZES;
  return {
    width: Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * CARD_CONTENT_INSET,
    fontSize: Math.round(normal + (doubled - normal) * (textScale - 1)),
  };
}
