import { checkOffPeriod } from '../../domain/off/checkOffPeriod';
import { MAX_OFF_PERIOD_MS, type OffPeriod } from '../../domain/records/events';
import { createFailure, createSuccess, type Refusal, type Result } from '../../domain/refusal';
import { getLocalDay } from '../../domain/time/calendar';
import { defineCommand, type CommandContext } from './command';
import { EVENT_NOT_FOUND, findStoredEvent, loadEventsAround, mergeEdit } from './eventRecords';
import { saveNewEvents, type LogReceipt } from './logReceipt';

interface OffPeriodChange {
  before: OffPeriod;
  after: OffPeriod;
}

/** Checks `period` against the stored periods. */
async function findOffPeriodRefusal(
  context: CommandContext,
  period: OffPeriod,
): Promise<Refusal | null> {
  const { clock, repository } = context;
  const now = clock.now();
  const latestEnd = period.startAt + MAX_OFF_PERIOD_MS;
  const searchEnd = period.endAt === null ? Math.max(now, latestEnd) : latestEnd;
  const { offPeriods } = await loadEventsAround(context, period.startAt, searchEnd);
  const storedPeriods = [...repository.store.getState().openOffPeriods, ...offPeriods];
  return checkOffPeriod({ period, storedPeriods, now, today: getLocalDay(now, clock) });
}

export async function writeNewOffPeriod(
  context: CommandContext,
  record: OffPeriod,
  message: string,
): Promise<Result<LogReceipt>> {
  const refusal = await findOffPeriodRefusal(context, record);
  if (refusal) return createFailure(refusal);
  return saveNewEvents(context, [{ entity: 'offPeriods', record }], message);
}

/** Saves all of `periods`, or none if one of them is refused. */
export async function writeOffPeriods(
  context: CommandContext,
  periods: readonly OffPeriod[],
): Promise<Result> {
  for (const period of periods) {
    const refusal = await findOffPeriodRefusal(context, period);
    if (refusal) return createFailure(refusal);
  }
  await context.repository.save(periods.map((record) => ({ entity: 'offPeriods', record })));
  return createSuccess(undefined);
}

/** The earlier times are checked like any edit, because the diary may have changed since. */
const revertOffPeriodChanges = defineCommand(
  async (context, changes: readonly OffPeriodChange[]) => {
    const periods: OffPeriod[] = [];
    for (const { before, after } of changes) {
      const stored = await findStoredEvent(context, 'offPeriods', after);
      if (!stored) return createFailure(EVENT_NOT_FOUND);
      periods.push(mergeEdit(stored, after, before));
    }
    return writeOffPeriods(context, periods);
  },
);

/** Saves `changes` from inside a command. The receipt's `undo` reverts them. */
export async function applyOffPeriodChanges(
  context: CommandContext,
  changes: readonly OffPeriodChange[],
  message: string,
): Promise<Result<LogReceipt>> {
  const periods = changes.map((change) => change.after);
  const result = await writeOffPeriods(context, periods);
  if (!result.ok) return result;
  return createSuccess({ message, undo: () => revertOffPeriodChanges(context, changes) });
}
