import { buildTypicalDayLegend } from '../../domain/summary/charts/legends';
import { drawTypicalDay } from '../../domain/summary/charts/typicalDayChart';
import { describeTypicalDay } from '../../domain/summary/descriptions';
import type { Summary } from '../../domain/summary/summary';
import { DrawingView } from './DrawingView';
import { Legend } from './Legend';
import { useChartMetrics } from './useChartMetrics';

const HEIGHT_EM = 11;
const VALUE_AXIS_WIDTH_EM = 1.9;

interface TypicalDayChartProps {
  summary: Summary;
}

export function TypicalDayChart({ summary }: TypicalDayChartProps) {
  const { width, fontSize } = useChartMetrics();
  const drawing = drawTypicalDay(summary.typicalDay, {
    width,
    height: fontSize * HEIGHT_EM,
    fontSize,
    plotLeft: fontSize * VALUE_AXIS_WIDTH_EM,
    plotRight: width - fontSize * 0.7,
  });
  return (
    <>
      <DrawingView drawing={drawing} description={describeTypicalDay(summary)} />
      <Legend entries={buildTypicalDayLegend(summary.typicalDay)} />
    </>
  );
}
