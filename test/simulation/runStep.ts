import type { Result } from '../../src/domain/refusal';
import { DAY_MS } from '../../src/domain/time/calendar';
import type { LogReceipt } from '../../src/services/commands/logReceipt';
import { MAX_COMMIT_DELAY_MS } from './faultyRemote';
import type { Step } from './history';
import type { Phone } from './phone';
import { USER_ACTIONS } from './userActions';
import { USER_IDS } from './world';

/** Enough records for a pull to count its overlap instead of reading it again. */
const BURST_SIZE = 12;

async function runAction(phone: Phone, action: keyof typeof USER_ACTIONS, choice: number) {
  const app = phone.getApp();
  if (!app) return;
  const task = USER_ACTIONS[action](app.context, choice) as Promise<Result<LogReceipt | undefined>>;
  const result = await phone.waitFor(task);
  if (result?.ok) app.undo = result.value?.undo;
}

/** Truncates one value per phone: a partition, an outbox segment or the pull state. */
function damageValue(phone: Phone, choice: number): void {
  const { values } = phone.storage;
  const keys = [...values.keys()].filter((key) => !/\/(journal|format)$/.test(key));
  if (keys.length === 0 || phone.hasDamagedValue) return;
  phone.hasDamagedValue = true;
  phone.kill();
  const key = keys[choice % keys.length];
  values.set(key, values.get(key)!.slice(0, -5));
}

export async function runStep(phone: Phone, step: Step): Promise<void> {
  const app = phone.getApp();
  const otherUserId = USER_IDS.find((userId) => userId !== phone.userId)!;
  switch (step.type) {
    case 'act':
      return runAction(phone, step.action, step.choice);
    case 'undo':
      if (app?.undo) await phone.waitFor(app.undo());
      return;
    case 'logBurst':
      for (let index = 0; index < BURST_SIZE; index++) await runAction(phone, 'logSymptom', index);
      return;
    case 'sync':
      void app?.account.sync.syncNow();
      return;
    case 'setNetwork':
      phone.networkFaults.mode = step.mode;
      return;
    case 'setStorage':
      phone.storageFaults.mode = step.mode;
      return;
    case 'kill':
      return phone.kill();
    case 'killAfterWrites':
      phone.storageFaults.writesUntilKill = step.writeCount;
      return;
    case 'damageValue':
      return damageValue(phone, step.choice);
    case 'setClockError':
      // The user leaves the app to set the clock, for longer than a write takes to commit.
      phone.kill();
      await phone.world.timers.tickAsync(MAX_COMMIT_DELAY_MS);
      phone.clockErrorMs = step.dayCount * DAY_MS;
      return;
    case 'expireSignIn':
      phone.networkFaults.signedInUserId = null;
      return;
    case 'signInAsOtherUser':
      phone.networkFaults.signedInUserId = otherUserId;
      return;
    case 'signInAgain':
      phone.networkFaults.signedInUserId = phone.userId;
      return app?.account.sync.start();
    case 'switchAccount':
      if (app) await phone.waitFor(app.account.close());
      phone.kill();
      phone.userId = otherUserId;
      phone.networkFaults.signedInUserId = otherUserId;
  }
}
