import { checkDuplicateDose } from '../../domain/doses/checkDose';
import { bindNumbersToUnits } from '../../domain/labels';
import type { DoseLog } from '../../domain/records/events';
import { createFailure, createSuccess, type Refusal, type Result } from '../../domain/refusal';
import { getLocalDay } from '../../domain/time/calendar';
import { checkEventTime, formatEventTime } from '../../domain/time/eventTime';
import type { CommandContext } from './command';
import { loadEventsAround } from './eventRecords';
import { saveNewEvents, type LogReceipt } from './logReceipt';

interface DoseCheckOptions {
  /** The stored version of an edited log. */
  stored?: DoseLog;
  /** True once the user has answered yes to the duplicate question. */
  allowDuplicate?: boolean;
}

/** Checks only what differs from `stored`, so that editing a note raises no question again. */
async function findDoseRefusal(
  context: CommandContext,
  log: DoseLog,
  { stored, allowDuplicate }: DoseCheckOptions,
): Promise<Refusal | null> {
  const timeRefusal = checkEventTime(log.takenAt, context.clock.now(), 'takenAt', stored?.takenAt);
  if (timeRefusal) return timeRefusal;

  const isSameDose =
    log.takenAt === stored?.takenAt &&
    log.medicationId === stored.medicationId &&
    log.status === stored.status;
  if (allowDuplicate || isSameDose) return null;
  const { doseLogs } = await loadEventsAround(context, log.takenAt);
  return checkDuplicateDose(log, doseLogs);
}

export async function writeDoseLog(
  context: CommandContext,
  record: DoseLog,
  options: DoseCheckOptions,
): Promise<Result> {
  const refusal = await findDoseRefusal(context, record, options);
  if (refusal) return createFailure(refusal);
  await context.repository.save([{ entity: 'doseLogs', record }]);
  return createSuccess(undefined);
}

/** Saves new `logs`, which share one time and status, or none if one of them is refused. */
export async function writeNewDoseLogs(
  context: CommandContext,
  logs: readonly DoseLog[],
  options: DoseCheckOptions,
): Promise<Result<LogReceipt>> {
  const [firstLog] = logs;
  if (!firstLog) return createSuccess({ message: 'Nothing is left to log for that time' });
  for (const log of logs) {
    const refusal = await findDoseRefusal(context, log, options);
    if (refusal) return createFailure(refusal);
  }

  const today = getLocalDay(context.clock.now(), context.clock);
  const time = formatEventTime(firstLog.takenAt, firstLog.offsetMinutes, today);
  const subject =
    logs.length === 1 ? bindNumbersToUnits(firstLog.medicationName) : `${logs.length} medications`;
  const outcome = firstLog.status === 'skipped' ? 'as skipped' : `at ${time}`;
  const events = logs.map((record) => ({ entity: 'doseLogs' as const, record }));
  return saveNewEvents(context, events, `${subject} logged ${outcome}`);
}
