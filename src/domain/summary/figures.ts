// The summary's single figures, worded once for the screen and the report.

import { MATCH_WINDOW_MINUTES } from '../adherence/matchMinutes';
import { formatCount } from '../labels';
import { formatMonth } from '../time/format';
import { MIN_TIMING_OBSERVATIONS, type TimingMedian } from './doseTiming';
import type { CalendarAverage } from './offAverages';
import type { Summary } from './summary';
import { formatAverage, formatDenominator, formatPercentage, NO_VALUE } from './wording';

export interface Figure {
  id: string;
  label: string;
  /** What the figure covers, such as its month. */
  scope: string;
  value: string;
  unit: string;
  /** The count behind the value. */
  basis: string;
}

function createAverageFigure(label: string, scope: string, average: CalendarAverage): Figure {
  const unit = average.minutesPerDay === null ? '' : 'per day';
  return {
    id: `average-${average.key}`,
    label,
    scope,
    value: formatAverage(average),
    unit,
    basis: formatDenominator(average),
  };
}

function listAverageFigures({ monthlyAverages, yearlyAverages }: Summary) {
  return {
    months: monthlyAverages.map((average) =>
      createAverageFigure('Monthly average', formatMonth(average.key), average),
    ),
    years: yearlyAverages.map((average) =>
      createAverageFigure('Yearly average', average.key, average),
    ),
  };
}

/** Lists the off time averages of the month and the year in which the period ends. */
export function listLatestAverages(summary: Summary): Figure[] {
  const { months, years } = listAverageFigures(summary);
  return [...months.slice(0, 1), ...years.slice(0, 1)];
}

/** Lists the averages of every other month and year that the period touches, latest first. */
export function listEarlierAverages(summary: Summary): Figure[] {
  const { months, years } = listAverageFigures(summary);
  return [...months.slice(1), ...years.slice(1)];
}

export function createPeriodAverage({ offAverage }: Summary): Figure {
  return createAverageFigure('Average', 'This period', { ...offAverage, key: 'period' });
}

export function listLoggingFigures({ adherence, offAverage, days }: Summary): Figure[] {
  const { matchedCount, scheduledCount } = adherence.total;
  return [
    {
      id: 'adherence',
      label: 'Dose adherence',
      scope: `Within ${MATCH_WINDOW_MINUTES} min`,
      value: formatPercentage(matchedCount, scheduledCount),
      unit: '',
      basis:
        scheduledCount === 0
          ? 'no scheduled doses'
          : `${matchedCount} of ${formatCount(scheduledCount, 'dose')}`,
    },
    {
      id: 'days-logged',
      label: 'Days logged',
      scope: 'In this period',
      value: String(offAverage.loggedDayCount),
      unit: '',
      basis: `of ${formatCount(days.length, 'day')}`,
    },
  ];
}

function createTimingFigure(id: string, label: string, median: TimingMedian): Figure {
  const figure = { id, label, scope: 'Median' };
  const basis = formatCount(median.observationCount, 'off period');
  return median.minutes === null
    ? { ...figure, value: NO_VALUE, unit: '', basis: `${basis}; needs ${MIN_TIMING_OBSERVATIONS}` }
    : { ...figure, value: String(median.minutes), unit: 'min', basis };
}

export function listTimingFigures({ doseTiming }: Summary): Figure[] {
  return [
    createTimingFigure(
      'dose-to-off-start',
      'From last dose to off start',
      doseTiming.doseToOffStart,
    ),
    createTimingFigure(
      'dose-to-off-end',
      'From dose while off to off end',
      doseTiming.doseToOffEnd,
    ),
  ];
}

export function describeFigure({ label, scope, value, unit, basis }: Figure): string {
  const spokenValue = value === NO_VALUE ? 'no figure' : `${value} ${unit}`.trim();
  return `${label}, ${scope}: ${spokenValue}, ${basis}`;
}
