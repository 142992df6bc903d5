import { pickChangedFields } from '../../domain/input/changedFields';
import {
  getEventInstant,
  type DiaryEvent,
  type DiaryEvents,
  type EventEntity,
} from '../../domain/records/events';
import type { Refusal } from '../../domain/refusal';
import {
  addDays,
  getDayKey,
  getMonthKey,
  listMonths,
  type Instant,
} from '../../domain/time/calendar';
import { loadEvents } from '../loadEvents';
import { createRecordFields, type CommandContext } from './command';

/** Covers the longest off period (24 hours) plus the largest UTC offset (18 hours). */
const SEARCH_MARGIN_DAYS = 2;

export const EVENT_NOT_FOUND: Refusal = {
  code: 'not-found',
  message: 'This record has been deleted, so it cannot be changed.',
};

/** Returns the fields that every new event at `instant` starts with. */
export function createEventFields(context: CommandContext, instant: Instant) {
  const offsetMinutes = context.clock.getOffsetMinutes(instant);
  const originMonth = getMonthKey(instant, offsetMinutes);
  return { ...createRecordFields(context), offsetMinutes, originMonth };
}

/** Loads every month that can hold an event touching the time from `from` to `to`. */
export function loadEventsAround(
  { repository }: CommandContext,
  from: Instant,
  to: Instant = from,
): Promise<DiaryEvents> {
  const months = listMonths({
    from: addDays(getDayKey(from, 0), -SEARCH_MARGIN_DAYS),
    to: addDays(getDayKey(to, 0), SEARCH_MARGIN_DAYS),
  });
  return loadEvents(repository, months);
}

/** Returns the stored version of `event`, or `undefined` if it has been deleted. */
export async function findStoredEvent<Entity extends EventEntity>(
  context: CommandContext,
  entity: Entity,
  event: DiaryEvent,
): Promise<DiaryEvents[Entity][number] | undefined> {
  await loadEventsAround(context, getEventInstant(event));
  // An edit on another device may have moved the event to a different month.
  for (const month of Object.values(context.repository.store.getState().months)) {
    const stored = month?.[entity].find(({ id }) => id === event.id);
    if (stored) return stored;
  }
  return undefined;
}

/**
 * Applies to `stored` only the fields of `edited` that differ from `original`, the copy that the
 * form opened with. A change that arrived from another device in the meantime is kept.
 */
export function mergeEdit<Event extends DiaryEvent>(
  stored: Event,
  original: Event,
  edited: Partial<Event>,
): Event {
  return { ...stored, ...pickChangedFields<Partial<Event>>(original, edited) };
}
