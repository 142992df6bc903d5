import { BarChart } from 'react-native-chart-kit/v2';

import { FONT_FAMILY } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import {
  drawDayBar,
  formatAxisHours,
  getBarHours,
  getMaxHours,
} from '../../domain/summary/charts/dailyBars';
import { buildDailyBarsLegend } from '../../domain/summary/charts/legends';
import type { SummaryDay } from '../../domain/summary/days';
import { describeDailyBars } from '../../domain/summary/descriptions';
import type { DayKey } from '../../domain/time/calendar';
import { formatDay } from '../../domain/time/format';
import { Legend } from './Legend';
import { ShapeLayers } from './ShapeLayers';
import { useChartMetrics } from './useChartMetrics';

const HEIGHT_EM = 14;
const VALUE_AXIS_WIDTH_EM = 4.5;
const DATE_LABEL_WIDTH_EM = 4;

interface DailyBarChartProps {
  /** Ascending. */
  days: readonly SummaryDay[];
  changeDays: ReadonlySet<DayKey>;
}

/**
 * Returns evenly spaced indexes, centred in the period. The library's own choice can
 * label the last bar, where the edge of the chart clips the text.
 */
function listLabelIndexes(dayCount: number, maxLabelCount: number): number[] {
  const interval = Math.ceil(dayCount / maxLabelCount);
  const labelCount = Math.round(dayCount / interval);
  const firstIndex = Math.floor((dayCount - 1 - (labelCount - 1) * interval) / 2);
  return Array.from({ length: labelCount }, (_value, index) => firstIndex + index * interval);
}

export function DailyBarChart({ days, changeDays }: DailyBarChartProps) {
  const { palette } = useTheme();
  const { width, fontSize } = useChartMetrics();
  const maxHours = getMaxHours(days);
  const labelCount = Math.floor((width / fontSize - VALUE_AXIS_WIDTH_EM) / DATE_LABEL_WIDTH_EM);
  const labelIndexes = listLabelIndexes(days.length, labelCount);
  return (
    <>
      <BarChart
        accessibilityLabel={describeDailyBars(days)}
        data={days.map((day) => ({ key: day.day, hours: getBarHours(day, maxHours), day }))}
        xKey="key"
        yKey="hours"
        width={width}
        height={fontSize * HEIGHT_EM}
        yDomain={[0, maxHours]}
        yTickCount={4}
        barWidthRatio={0.82}
        labelStrategy="show"
        formatXLabel={(day, index) =>
          labelIndexes.includes(index) ? formatDay(String(day), 'short') : ''
        }
        formatYLabel={formatAxisHours}
        selectionAnimation={false}
        renderBar={({ bar }) =>
          bar.raw && <ShapeLayers shapes={drawDayBar(bar.raw.day, bar, changeDays)} />
        }
        theme={{
          background: palette.card,
          plotBackground: 'none',
          grid: palette.divider,
          mutedText: palette.muted,
          typography: { fontFamily: FONT_FAMILY.regular, axisLabelSize: fontSize },
        }}
      />
      <Legend entries={buildDailyBarsLegend(days, changeDays)} />
    </>
  );
}
