import type { MemoryServer } from '../../dev/memory/memoryServer';
import { listEntityRecords } from '../../src/data/partition';
import { ENTITY_NAMES, type EntityRecord } from '../../src/domain/records/entities';
import type { DiaryRepository, DiaryState } from '../../src/types/diary';

function sortRecords(changes: readonly EntityRecord[]): EntityRecord[] {
  return [...changes].sort((first, second) => (first.record.id < second.record.id ? -1 : 1));
}

/** A deleted medication stays visible to the app, for past figures. */
export function isVisibleRecord({ entity, record }: EntityRecord): boolean {
  return !record.deleted || entity === 'medications';
}

/** Lists the records that `state` holds in memory. */
export function listStateRecords(state: DiaryState): EntityRecord[] {
  const referenceData = {
    ...state,
    profile: state.profile ? [state.profile] : [],
    emergencyCard: state.emergencyCard ? [state.emergencyCard] : [],
  };
  return [referenceData, ...Object.values(state.months)].flatMap((partition) =>
    listEntityRecords(partition ?? {}),
  );
}

/** Reads every record that the screens can show, ascending by ID. */
export async function readAllRecords(repository: DiaryRepository): Promise<EntityRecord[]> {
  const state = repository.store.getState();
  const months = { ...state.months };
  for (const month of await repository.listStoredMonths()) {
    months[month] ??= await repository.readMonth(month);
  }
  return sortRecords(listStateRecords({ ...state, months }));
}

/** Lists the server's records, tombstones included, ascending by ID. */
export function listServerRecords(server: MemoryServer, userId: string): EntityRecord[] {
  return sortRecords(
    ENTITY_NAMES.flatMap((entity) =>
      server.listRecords(userId, entity).map((record) => ({ entity, record }) as EntityRecord),
    ),
  );
}
