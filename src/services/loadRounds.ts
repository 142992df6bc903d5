import { getMatchingRange } from '../domain/adherence/matchDoses';
import { getRoundsRange, listRounds, type Round } from '../domain/adherence/rounds';
import { listMonths, type DayKey } from '../domain/time/calendar';
import type { CommandContext } from './commands/command';
import { loadEvents } from './loadEvents';

/** Lists the stored rounds of `day` and its adjacent days, for `medicationIds` or for all. */
export async function loadRounds(
  { repository, clock }: CommandContext,
  day: DayKey,
  medicationIds?: readonly string[],
): Promise<Round[]> {
  const range = getRoundsRange(day);
  const events = await loadEvents(repository, listMonths(getMatchingRange(range)));
  const diary = repository.store.getState();
  const medications = diary.medications.filter(({ id }) => medicationIds?.includes(id) ?? true);
  return listRounds({ medications, events, range, now: clock.now(), zone: clock });
}
