import { buildSummary, type Summary } from '../../domain/summary/summary';
import { listSummaryMonths } from '../../domain/summary/summaryMonths';
import type { DayRange } from '../../domain/time/calendar';
import type { CommandContext } from '../commands/command';
import { loadEvents } from '../loadEvents';

/** Summarises a fully restored diary, with one storage call. Rejects if the read fails. */
export async function loadSummary(
  { repository, clock }: Pick<CommandContext, 'repository' | 'clock'>,
  range: DayRange,
): Promise<Summary> {
  const events = await loadEvents(repository, listSummaryMonths(range));
  const diary = repository.store.getState();
  return buildSummary({
    ...diary,
    events,
    isIncomplete: false,
    range,
    now: clock.now(),
    zone: clock,
  });
}
