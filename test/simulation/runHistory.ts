import assert from 'node:assert/strict';

import { MINUTE_MS } from '../../src/domain/time/calendar';
import { readAllRecords } from '../support/diarySnapshot';
import type { History } from './history';
import { Phone } from './phone';
import {
  assertConverged,
  assertDeletionsHold,
  assertOwnedBy,
  assertRecoveredUnaided,
  assertSavesReachedServer,
  assertSavesSurvived,
} from './properties';
import { runStep } from './runStep';
import { createWorld } from './world';

/** Covers a request that is still hanging, and then the longest retry delay. */
const RECOVERY_MS = 15 * MINUTE_MS;

async function launchAndCheck(phone: Phone): Promise<void> {
  await phone.launch();
  const account = phone.getApp()?.account;
  if (!account) return;
  if (!phone.hasDamagedValue) {
    const shownRecords = await phone.waitFor(readAllRecords(account.repository));
    if (shownRecords) assertSavesSurvived(phone, shownRecords);
  }
  account.sync.start();
}

function removeFaults(phone: Phone): void {
  phone.storageFaults.mode = 'healthy';
  phone.storageFaults.writesUntilKill = Infinity;
  phone.networkFaults.mode = 'healthy';
}

async function syncAccount(phone: Phone, userId: string) {
  if (phone.userId !== userId) phone.kill();
  phone.userId = userId;
  phone.networkFaults.signedInUserId = userId;
  if (!phone.getApp()) await phone.launch();
  const { repository, sync } = phone.getApp()!.account;
  // Damage is found when its month is read.
  if (phone.hasDamagedValue) await phone.waitFor(readAllRecords(repository));
  await phone.waitFor(sync.syncNow());
  return { repository, sync };
}

async function syncAndCheck(phone: Phone, userId: string): Promise<void> {
  const { repository, sync } = await syncAccount(phone, userId);
  const { pendingCount, blocker, restore, damagedMonths } = sync.store.getState();
  assert.deepEqual(
    { pendingCount, blocker, restore, damagedMonths },
    { pendingCount: 0, blocker: null, restore: null, damagedMonths: [] },
  );
  const shownRecords = (await phone.waitFor(readAllRecords(repository)))!;
  assertOwnedBy(userId, shownRecords);
  assertDeletionsHold(phone.world, shownRecords);
  assertConverged(phone, shownRecords, repository.store.getState());
}

/** Plays `history`, removes the faults, lets every phone sync twice, and checks the properties. */
export async function runHistory({ seed, phoneCount, steps }: History) {
  const world = createWorld(seed);
  const phones = Array.from({ length: phoneCount }, (_, index) => new Phone(world, index));
  try {
    for (const phone of phones) await launchAndCheck(phone);
    for (const { phoneIndex, step, pauseMs } of steps) {
      const phone = phones[phoneIndex % phoneCount];
      if (!phone.getApp()) await launchAndCheck(phone);
      await runStep(phone, step);
      await world.timers.tickAsync(pauseMs);
    }

    phones.forEach(removeFaults);
    await world.timers.tickAsync(RECOVERY_MS);
    phones.forEach(assertRecoveredUnaided);
    for (const phone of phones) {
      for (const userId of phone.openedUserIds) await syncAccount(phone, userId);
    }
    assertSavesReachedServer(world);
    for (const phone of phones) {
      for (const userId of phone.openedUserIds) await syncAndCheck(phone, userId);
    }
    return world;
  } finally {
    world.timers.uninstall();
  }
}
