import { sortOffPeriods } from '../off/offTime';
import type { OffPeriod } from '../records/events';
import { getEpochDay, toEpochDay, toEpochMinute, type DayRange } from '../time/calendar';

/** Continuous off time, in epoch minutes. */
export interface OffEpisode {
  /** The local day of the start. */
  epochDay: number;
  startMinute: number;
  /** `Infinity` while the episode is open. */
  endMinute: number;
}

/**
 * Joins periods that touch or overlap, because their shared boundary is neither an onset nor a
 * recovery. An open period absorbs no later closed period, since its end is unknown.
 */
export function listOffEpisodes(periods: readonly OffPeriod[]): OffEpisode[] {
  const episodes: OffEpisode[] = [];
  for (const { startAt, endAt, offsetMinutes } of sortOffPeriods(periods)) {
    const startMinute = toEpochMinute(startAt);
    const endMinute = endAt === null ? Infinity : toEpochMinute(endAt);
    const previous = episodes.at(-1);
    const followsOpenEpisode = previous?.endMinute === Infinity && endAt !== null;
    if (previous && startMinute <= previous.endMinute && !followsOpenEpisode) {
      previous.endMinute = Math.max(previous.endMinute, endMinute);
    } else {
      episodes.push({ epochDay: getEpochDay(startAt, offsetMinutes), startMinute, endMinute });
    }
  }
  return episodes;
}

/** Selects the episodes that start within `range`. */
export function selectOffEpisodes(episodes: readonly OffEpisode[], range: DayRange): OffEpisode[] {
  const firstDay = toEpochDay(range.from);
  const lastDay = toEpochDay(range.to);
  return episodes.filter(({ epochDay }) => epochDay >= firstDay && epochDay <= lastDay);
}
