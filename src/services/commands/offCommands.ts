import { z } from 'zod';

import { createOptionalTextInput, parseDraft } from '../../domain/input/draft';
import type { OffPeriod } from '../../domain/records/events';
import { TEXT_LIMITS } from '../../domain/records/limits';
import { createFailure, type Refusal } from '../../domain/refusal';
import { getClockTime, getElapsedMinutes, type Instant } from '../../domain/time/calendar';
import { getEventZone } from '../../domain/time/eventTime';
import { formatDuration } from '../../domain/time/format';
import { defineCommand, type CommandContext } from './command';
import { createEventFields, EVENT_NOT_FOUND, findStoredEvent, mergeEdit } from './eventRecords';
import type { SaveResult } from './logReceipt';
import { applyOffPeriodChanges, writeNewOffPeriod, writeOffPeriods } from './offPeriodWrites';

interface OffPeriodDraft {
  /** The copy that the form opened with. Omitted for a new period. */
  existing?: OffPeriod;
  startAt: Instant;
  /** `null` leaves the period open. */
  endAt: Instant | null;
  note: string;
}

const noteDraftSchema = z.object({ note: createOptionalTextInput(TEXT_LIMITS.note) });

const NO_OPEN_PERIOD: Refusal = { code: 'not-found', message: 'No off period is running.' };

function createOffPeriod(
  context: CommandContext,
  { startAt, endAt, note }: Pick<OffPeriod, 'startAt' | 'endAt' | 'note'>,
): OffPeriod {
  const endOffsetMinutes = endAt === null ? null : context.clock.getOffsetMinutes(endAt);
  return { ...createEventFields(context, startAt), startAt, endAt, endOffsetMinutes, note };
}

export const startOffPeriod = defineCommand(async (context) => {
  const record = createOffPeriod(context, {
    startAt: context.clock.now(),
    endAt: null,
    note: null,
  });
  const message = `Off period started at ${getClockTime(record.startAt, record.offsetMinutes)}`;
  return writeNewOffPeriod(context, record, message);
});

/**
 * Ends the earliest open period at `chosenEndAt` (now by default), together with any other open
 * period that had started by then. One that started later is a separate period and stays open.
 */
export const endOffPeriod = defineCommand(async (context, chosenEndAt?: Instant) => {
  const [earliest, ...others] = context.repository.store.getState().openOffPeriods;
  if (!earliest) return createFailure(NO_OPEN_PERIOD);

  const endAt = chosenEndAt ?? context.clock.now();
  const endOffsetMinutes = context.clock.getOffsetMinutes(endAt);
  const periods = [earliest, ...others.filter((period) => period.startAt < endAt)];
  const changes = periods.map((before) => ({
    before,
    after: { ...before, endAt, endOffsetMinutes },
  }));
  const minutes = getElapsedMinutes(earliest.startAt, endAt);
  const duration = minutes === 0 ? 'under a minute' : formatDuration(minutes);
  return applyOffPeriodChanges(context, changes, `Off period ended after ${duration}`);
});

/** Moves the start of the running off period to `startAt`. */
export const moveOffStart = defineCommand(async (context, startAt: Instant) => {
  const [before] = context.repository.store.getState().openOffPeriods;
  if (!before) return createFailure(NO_OPEN_PERIOD);

  const offsetMinutes = getEventZone(before, context.clock).getOffsetMinutes(startAt);
  const after = { ...before, startAt, offsetMinutes };
  const message = `Start moved to ${getClockTime(startAt, offsetMinutes)}`;
  return applyOffPeriodChanges(context, [{ before, after }], message);
});

export const saveOffPeriod = defineCommand(
  async (context, draft: OffPeriodDraft): Promise<SaveResult> => {
    const parsed = parseDraft(noteDraftSchema, draft);
    if (!parsed.ok) return parsed;
    const fields = { startAt: draft.startAt, endAt: draft.endAt, note: parsed.value.note };
    if (!draft.existing) {
      return writeNewOffPeriod(context, createOffPeriod(context, fields), 'Off period saved');
    }

    const stored = await findStoredEvent(context, 'offPeriods', draft.existing);
    if (!stored) return createFailure(EVENT_NOT_FOUND);
    const edited = mergeEdit(stored, draft.existing, fields);
    const zone = getEventZone(stored, context.clock);
    const offsetMinutes = zone.getOffsetMinutes(edited.startAt);
    const endOffsetMinutes = edited.endAt === null ? null : zone.getOffsetMinutes(edited.endAt);
    return writeOffPeriods(context, [{ ...edited, offsetMinutes, endOffsetMinutes }]);
  },
);
