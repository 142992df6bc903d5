import { getMatchingRange } from '../domain/adherence/matchDoses';
import { getRoundsRange, listRounds, type Round } from '../domain/adherence/rounds';
import { listMonths, type DayKey } from '../domain/time/calendar';
import type { CommandContext } from './commands/command';
import { loadEvents } from './loadEvents';

/** Lists the rounds of `day` and its adjacent days, from the stored records. */
export async function loadRounds(
  { repository, clock }: CommandContext,
  day: DayKey,
): Promise<Round[]> {
  const range = getRoundsRange(day);
  const events = await loadEvents(repository, listMonths(getMatchingRange(range)));
  const { medications } = repository.store.getState();
  return listRounds({ medications, events, range, now: clock.now(), zone: clock });
}
