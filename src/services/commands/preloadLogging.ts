import './doseCommands';
import './noOffDayCommands';
import './offCommands';
import './symptomCommands';

import { EVENT_ENTITIES } from '../../data/partition';
import { ENTITIES } from '../../domain/records/entities';

/**
 * Does the one-time work of the first log in advance. Metro loads this module and its imports on
 * the first call, and zod builds each schema's parser on the first parse.
 */
export function preloadLogging(): void {
  for (const entity of EVENT_ENTITIES) ENTITIES[entity].schema.safeParse({});
}
