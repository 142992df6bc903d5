import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { EntityRecord } from '../../src/domain/records/entities';
import type { DiaryState } from '../../src/types/diary';
import { isVisibleRecord, listServerRecords } from '../support/diarySnapshot';
import type { Phone } from './phone';
import type { SaveAttempt, World } from './world';

function getPath({ entity, record }: EntityRecord): string {
  return `${record.userId}/${entity}/${record.id}`;
}

function hasSameContent(first: EntityRecord, second: EntityRecord): boolean {
  if (first.record.id !== second.record.id) return false;
  return isDeepStrictEqual({ ...first.record, updatedAt: 0 }, { ...second.record, updatedAt: 0 });
}

function listAttempts(world: World, change: EntityRecord): SaveAttempt[] {
  return world.saveAttempts.filter((attempt) => getPath(attempt.change) === getPath(change));
}

/** After a launch, before any sync: each confirmed save is still there, or has been superseded. */
export function assertSavesSurvived(phone: Phone, shownRecords: EntityRecord[]): void {
  const { world } = phone;
  for (const { phoneIndex, change, replacedUpdatedAt, isConfirmed } of world.saveAttempts) {
    if (!isConfirmed || phoneIndex !== phone.index || change.record.userId !== phone.userId)
      continue;
    const path = getPath(change);
    const versions = shownRecords.filter((shown) => getPath(shown) === path);
    const wasDeleted = listAttempts(world, change).some((other) => other.change.record.deleted);
    assert(versions.length <= 1, `${path} is shown twice after a launch`);
    assert(
      versions[0] ? versions[0].record.updatedAt > replacedUpdatedAt : wasDeleted,
      `Confirmed save of ${path} is lost after a launch`,
    );
  }
}

/** The server has evaluated each confirmed save, or a later save of that record on that phone. */
export function assertSavesReachedServer(world: World): void {
  for (const attempt of world.saveAttempts.filter(({ isConfirmed }) => isConfirmed)) {
    const phoneAttempts = listAttempts(world, attempt.change).filter(
      ({ phoneIndex }) => phoneIndex === attempt.phoneIndex,
    );
    const candidates = phoneAttempts.slice(phoneAttempts.indexOf(attempt));
    const wasReceived = world.receivedWrites.some(
      (write) =>
        write.record.updatedAt > attempt.replacedUpdatedAt &&
        candidates.some(({ change }) => hasSameContent(write, change)),
    );
    assert(wasReceived, `Confirmed save of ${getPath(attempt.change)} never reached the server`);
  }
}

/** A deleted record is shown only if another save is stamped at least as late as the deletion. */
export function assertDeletionsHold(world: World, shownRecords: EntityRecord[]): void {
  for (const tombstone of world.receivedWrites.filter(({ record }) => record.deleted)) {
    const shown = shownRecords.find((change) => getPath(change) === getPath(tombstone));
    assert(
      !shown || shown.record.updatedAt >= tombstone.record.updatedAt,
      `Deleted record ${getPath(tombstone)} is shown again`,
    );
  }
}

/** Once the faults end, a running app with a valid sign-in empties its outbox by itself. */
export function assertRecoveredUnaided(phone: Phone): void {
  const state = phone.getApp()?.account.sync.store.getState();
  if (!state || state.blocker === 'sign-in-required') return;
  const { pendingCount, blocker } = state;
  assert.deepEqual({ pendingCount, blocker }, { pendingCount: 0, blocker: null });
}

export function assertOwnedBy(userId: string, records: EntityRecord[]): void {
  const foreignPaths = records.filter(({ record }) => record.userId !== userId).map(getPath);
  assert.deepEqual(foreignPaths, [], `Account ${userId} holds another account's records`);
}

export function assertConverged(
  phone: Phone,
  shownRecords: EntityRecord[],
  state: DiaryState,
): void {
  const expected = listServerRecords(phone.world.server, phone.userId).filter(isVisibleRecord);
  assert.deepEqual(shownRecords, expected);

  const expectedOpenIds = expected
    .filter(({ entity, record }) => entity === 'offPeriods' && record.endAt === null)
    .map(({ record }) => record.id);
  assert.deepEqual(state.openOffPeriods.map(({ id }) => id).sort(), expectedOpenIds);
}
