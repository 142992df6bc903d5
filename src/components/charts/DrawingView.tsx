import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { FONT_FAMILY } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { getLabelBaseline, type Drawing } from '../../domain/summary/charts/drawing';
import { ShapeLayers } from './ShapeLayers';

interface DrawingViewProps {
  drawing: Drawing;
  /** Read by screen readers in place of the drawing. */
  description: string;
}

export function DrawingView({ drawing, description }: DrawingViewProps) {
  const { palette } = useTheme();
  const { width, height, fontSize, shapes, labels } = drawing;
  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={width} height={height}>
        <ShapeLayers shapes={shapes} />
        {labels.map((label, index) => (
          <Text
            key={index}
            x={label.x}
            y={getLabelBaseline(label, fontSize)}
            textAnchor={label.anchor}
            fontSize={fontSize}
            fontFamily={label.isStrong ? FONT_FAMILY.bold : FONT_FAMILY.regular}
            fill={label.isStrong ? palette.text : palette.muted}
          >
            {label.text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
