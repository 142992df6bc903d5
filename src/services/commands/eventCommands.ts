import { createTombstone } from '../../domain/records/entities';
import { createSuccess } from '../../domain/refusal';
import type { TimelineEntry } from '../../domain/timeline';
import { defineCommand } from './command';

export const deleteEvents = defineCommand(
  async ({ repository }, entries: readonly TimelineEntry[]) => {
    await repository.save(entries.map(createTombstone));
    return createSuccess(undefined);
  },
);
