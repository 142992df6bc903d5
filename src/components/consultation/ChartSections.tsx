import {
  buildDailyBarsTable,
  buildDayGridTable,
  buildTypicalDayTable,
} from '../../domain/summary/charts/chartTables';
import { TYPICAL_DAY_CAPTION } from '../../domain/summary/charts/typicalDayChart';
import { describeScheduledTimes, formatDaysRange } from '../../domain/summary/descriptions';
import { createPeriodAverage } from '../../domain/summary/figures';
import { SECTION_TITLES } from '../../domain/summary/wording';
import { DailyBarChart } from '../charts/DailyBarChart';
import { DataTable } from '../charts/DataTable';
import { DayGridChart } from '../charts/DayGridChart';
import { TypicalDayChart } from '../charts/TypicalDayChart';
import { Caption } from './Caption';
import { ChartCard } from './ChartCard';
import { Paginated } from './Paginated';
import type { SectionProps } from './sectionProps';

/** The longest three months. */
const BARS_PAGE_SIZE = 92;
const GRID_PAGE_SIZE = 14;

export function DailyBarsSection({ summary }: SectionProps) {
  const { days, changeDays } = summary;
  const { scope, value, unit, basis } = createPeriodAverage(summary);
  return (
    <ChartCard title={SECTION_TITLES.dailyBars} note={`${scope}: ${value} ${unit} ${basis}.`}>
      {(isTable) => (
        <Paginated
          items={[...days].reverse()}
          pageSize={BARS_PAGE_SIZE}
          subject="daily totals"
          formatLabel={formatDaysRange}
        >
          {(pageDays) =>
            isTable ? (
              <DataTable table={buildDailyBarsTable(pageDays, changeDays)} />
            ) : (
              <DailyBarChart days={[...pageDays].reverse()} changeDays={changeDays} />
            )
          }
        </Paginated>
      )}
    </ChartCard>
  );
}

export function DayGridSection({ summary: { days, changeDays } }: SectionProps) {
  return (
    <ChartCard title={SECTION_TITLES.dayGrid}>
      {(isTable) => (
        <Paginated
          items={[...days].reverse()}
          pageSize={GRID_PAGE_SIZE}
          subject="days"
          formatLabel={formatDaysRange}
        >
          {(pageDays) =>
            isTable ? (
              <DataTable table={buildDayGridTable(pageDays, changeDays)} />
            ) : (
              <DayGridChart days={pageDays} changeDays={changeDays} />
            )
          }
        </Paginated>
      )}
    </ChartCard>
  );
}

export function TypicalDaySection({ summary }: SectionProps) {
  return (
    <ChartCard title={SECTION_TITLES.typicalDay} note={describeScheduledTimes(summary)}>
      {(isTable) => (
        <>
          <Caption text={TYPICAL_DAY_CAPTION} />
          {isTable ? (
            <DataTable table={buildTypicalDayTable(summary.typicalDay)} />
          ) : (
            <TypicalDayChart summary={summary} />
          )}
        </>
      )}
    </ChartCard>
  );
}
