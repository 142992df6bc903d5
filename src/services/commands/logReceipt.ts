import type { EntityRecord } from '../../domain/records/entities';
import type { EventEntity } from '../../domain/records/events';
import { createSuccess, type Result } from '../../domain/refusal';
import type { CommandContext } from './command';
import { deleteEvents } from './eventCommands';

/** The outcome of a logging command. */
export interface LogReceipt {
  /** The confirmation that the user sees and hears. */
  message: string;
  /** Absent when the command changed nothing. */
  undo?: () => Promise<Result>;
}

/** The outcome of an event form. A new event has a receipt, and an edit has none. */
export type SaveResult = Result<LogReceipt | void>;

/** Saves new `events` from inside a command. The receipt's `undo` deletes them. */
export async function saveNewEvents(
  context: CommandContext,
  events: readonly EntityRecord<EventEntity>[],
  message: string,
): Promise<Result<LogReceipt>> {
  await context.repository.save(events);
  return createSuccess({ message, undo: () => deleteEvents(context, events) });
}
