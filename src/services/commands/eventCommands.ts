import { createTombstone } from '../../domain/records/entities';
import { createSuccess } from '../../domain/refusal';
import type { TimelineEntry } from '../../domain/timeline';
import { defineCommand } from './command';

export const deleteEvent = defineCommand(async ({ repository }, entry: TimelineEntry) => {
  await repository.save([createTombstone(entry)]);
  return createSuccess(undefined);
});
