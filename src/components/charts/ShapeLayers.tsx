import { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { mergeLayers, type Shape } from '../../domain/summary/charts/drawing';

interface ShapeLayersProps {
  shapes: readonly Shape[];
}

/** Renders any number of shapes as one path per layer, inside an SVG. */
export function ShapeLayers({ shapes }: ShapeLayersProps) {
  const { palette } = useTheme();
  return mergeLayers(shapes, palette).map((path, index) => <Path key={index} {...path} />);
}
