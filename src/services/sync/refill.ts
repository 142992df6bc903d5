import {
  EVENT_ENTITIES,
  isMonthPartition,
  REFERENCE_ENTITIES,
  type PartitionName,
} from '../../data/partition';
import { MAX_OFFSET_MINUTES } from '../../domain/records/limits';
import {
  addMonths,
  DAY_MS,
  MINUTE_MS,
  toEpochDay,
  type MonthKey,
} from '../../domain/time/calendar';
import type { Position } from '../../types/remote';
import { INITIAL_CURSOR, saveCursor } from './cursor';
import { pullChanges } from './pull';
import { restoreEventPage } from './restore';
import type { SyncContext } from './syncContext';

const MAX_OFFSET_MS = MAX_OFFSET_MINUTES * MINUTE_MS;
/** Sorts before every other valid record ID. */
const LOWEST_ID = '-';

async function refillMonth(context: SyncContext, month: MonthKey): Promise<void> {
  const earliestInstant = toEpochDay(`${month}-01`) * DAY_MS - MAX_OFFSET_MS;
  const endInstant = toEpochDay(`${addMonths(month, 1)}-01`) * DAY_MS + MAX_OFFSET_MS;
  for (const entity of EVENT_ENTITIES) {
    let after: Position | null = { value: endInstant, id: LOWEST_ID };
    while (after && after.value >= earliestInstant) {
      after = (await restoreEventPage(context, entity, after)).next;
    }
  }
}

/** Fetches the records of a damaged partition from the server again. */
export async function refillPartition(context: SyncContext, name: PartitionName): Promise<void> {
  const referenceEntity = REFERENCE_ENTITIES.find((entity) => entity === name);
  if (referenceEntity) {
    await saveCursor(context, referenceEntity, INITIAL_CURSOR);
    await pullChanges(context, [referenceEntity]);
  } else if (isMonthPartition(name)) {
    await refillMonth(context, name);
  }
  await context.deviceCopy.markRefilled(name);
}
