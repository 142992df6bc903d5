import { useTheme } from '../../contexts/ThemeContext';
import { drawDayGrid } from '../../domain/summary/charts/dayGrid';
import { buildDayGridLegend } from '../../domain/summary/charts/legends';
import type { SummaryDay } from '../../domain/summary/days';
import { describeDayGrid } from '../../domain/summary/descriptions';
import type { DayKey } from '../../domain/time/calendar';
import { DrawingView } from './DrawingView';
import { Legend } from './Legend';
import { useChartMetrics } from './useChartMetrics';

const DATE_COLUMN_WIDTH_EM = 4.2;
const TOTAL_COLUMN_WIDTH_EM = 2.9;

interface DayGridChartProps {
  days: readonly SummaryDay[];
  changeDays: ReadonlySet<DayKey>;
}

export function DayGridChart({ days, changeDays }: DayGridChartProps) {
  const { isCompact } = useTheme();
  const { width, fontSize } = useChartMetrics();
  const symbolRadius = fontSize / 4;
  const edgeInset = symbolRadius * 1.5;
  const drawing = drawDayGrid(days, changeDays, {
    width,
    fontSize,
    plotLeft: isCompact ? edgeInset : fontSize * DATE_COLUMN_WIDTH_EM,
    plotRight: width - (isCompact ? edgeInset : fontSize * TOTAL_COLUMN_WIDTH_EM),
    trackHeight: fontSize * 2.1,
    rowGap: 4,
    symbolRadius,
    dayStyle: isCompact ? 'weekday' : 'short',
    hasLabelsAbove: isCompact,
    hasDoseLane: true,
  });
  return (
    <>
      <DrawingView drawing={drawing} description={describeDayGrid(days)} />
      <Legend entries={buildDayGridLegend(days, changeDays)} />
    </>
  );
}
