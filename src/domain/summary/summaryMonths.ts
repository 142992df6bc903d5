import { getMatchingRange } from '../adherence/matchDoses';
import { addDays, listMonths, type DayRange, type MonthKey } from '../time/calendar';
import { getYearRange } from './offAverages';
import { shiftRange } from './period';

/** Lists the months that a summary reads: its period, the previous period and its whole years. */
export function listSummaryMonths(range: DayRange): MonthKey[] {
  const periods = getMatchingRange({ from: shiftRange(range, -1).from, to: range.to });
  // An off period that starts on 31 December can add minutes to 1 January.
  const yearsFrom = addDays(getYearRange(range.from).from, -1);
  const yearsTo = getYearRange(range.to).to;
  return listMonths({
    from: periods.from < yearsFrom ? periods.from : yearsFrom,
    to: periods.to > yearsTo ? periods.to : yearsTo,
  });
}
